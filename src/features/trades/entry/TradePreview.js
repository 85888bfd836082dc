import { useTranslation } from 'react-i18next';

import { Badge, FittedText, RowGroup, ValueRow } from '@/components/ui';
import { findNearestLevel } from '@/domain/grid';
import { toMilli } from '@/domain/money';
import { computeTradeAmountCents, getSignedQty } from '@/domain/trades';
import { useFormatters } from '@/i18n/useFormatters';
import { formatMoney, formatNumber, formatPrice, MISSING_VALUE } from '@/lib/numberFormat';

import { useNumberValue } from '../../common/useNumberValue';
import { LevelValueRow } from '../LevelValueRow';

/** The level, amount and resulting holding of the trade being typed. */
export function TradePreview({ control, side, summary: { gridLevels, holdingQty }, editedTrade }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormatters();
  const price = useNumberValue(control, 'price');
  const qty = useNumberValue(control, 'qty');
  const level = price && findNearestLevel(gridLevels, toMilli(price));
  const otherTradesQty = holdingQty - (editedTrade ? getSignedQty(editedTrade) : 0);
  const resultingQty = qty && otherTradesQty + getSignedQty({ side, qty });

  return (
    <RowGroup>
      {level ? (
        <LevelValueRow trade={{ side, price, levelIndex: level.levelIndex }} gridLevels={gridLevels}>
          <Badge tone="primary" label={`${formatLevel(level.levelIndex)} · ${formatPrice(level.priceMilli)}`} />
        </LevelValueRow>
      ) : (
        <ValueRow label={t('fields.level')} value={MISSING_VALUE} />
      )}
      <ValueRow
        label={t('fields.amount')}
        value={price && qty ? formatMoney(computeTradeAmountCents({ price, qty })) : MISSING_VALUE}
      />
      <ValueRow label={t('figures.holding')}>
        <FittedText tone={resultingQty < 0 ? 'error' : 'text'}>
          {qty ? `${formatNumber(holdingQty)} → ${formatNumber(resultingQty)}` : formatNumber(holdingQty)}
        </FittedText>
      </ValueRow>
    </RowGroup>
  );
}

import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, Row, RowGroup, Sheet, ValueRow } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { formatNumber, formatPrice } from '@/lib/numberFormat';
import { SPACING } from '@/theme';

import { openTradeEntry } from '../../common/navigation';

export function LevelSheet({ securityId, levelStat, onShowTrades, onClose }) {
  const { t } = useTranslation();
  const { formatLevel, formatQty } = useFormatters();
  const { levelIndex, priceMilli, triggerCount, buyCount, sellCount, openQty } = levelStat;
  const price = formatPrice(priceMilli);

  function recordTrade(side) {
    onClose();
    openTradeEntry(securityId, { side, priceMilli });
  }

  function showTrades() {
    onClose();
    onShowTrades(levelIndex);
  }

  return (
    <Sheet
      title={`${formatLevel(levelIndex)} · ${price}`}
      subtitle={t('counts.triggers', { count: triggerCount })}
      onClose={onClose}
    >
      {triggerCount > 0 && (
        <RowGroup>
          <ValueRow label={t('grid.buyCount')} value={formatNumber(buyCount)} />
          <ValueRow label={t('grid.sellCount')} value={formatNumber(sellCount)} />
          <ValueRow
            label={t('trade.stillOpen')}
            value={t('counts.shares', { count: openQty, qty: formatQty(openQty) })}
          />
          <ListRow
            leading={<IconTile name="list-outline" />}
            title={t('grid.showLevelTrades')}
            hasChevron
            onPress={showTrades}
          />
        </RowGroup>
      )}
      <Row gap={SPACING.cardGap}>
        <Button tone="buy" label={t('grid.buyAt', { price })} isStretched onPress={() => recordTrade('buy')} />
        <Button tone="sell" label={t('grid.sellAt', { price })} isStretched onPress={() => recordTrade('sell')} />
      </Row>
    </Sheet>
  );
}

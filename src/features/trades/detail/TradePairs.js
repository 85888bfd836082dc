import { useTranslation } from 'react-i18next';

import { FittedText, GroupTitle, IconTile, ListRow, RowGroup, Text } from '@/components/ui';
import { toMilli } from '@/domain/money';
import { findTradePairs } from '@/domain/roundTrips';
import { useFormatters } from '@/i18n/useFormatters';
import { formatPrice } from '@/lib/numberFormat';
import { selectMatching } from '@/store/selectors';

import { openTrade } from '../../common/navigation';
import { PagedRowGroup } from '../../common/PagedRowGroup';
import { ProfitText } from '../../common/ProfitFigures';
import { SideTile } from '../TradeParts';

function PairRow({ pair: { pairedTrade, qty, profitCents } }) {
  const { t } = useTranslation();
  const { formatDate, formatQty } = useFormatters();
  return (
    <ListRow
      leading={<SideTile side={pairedTrade.side} />}
      title={`${formatPrice(toMilli(pairedTrade.price))} × ${formatQty(qty)}`}
      subtitle={formatDate(pairedTrade.tradedAt)}
      trailing={
        <>
          <ProfitText cents={profitCents} weight={600} />
          <Text variant="caption" tone="secondary">
            {t('trade.afterFees')}
          </Text>
        </>
      }
      hasChevron
      onPress={() => openTrade(pairedTrade)}
    />
  );
}

/** The round trips that `trade` is part of, and its quantity that is still open. */
export function TradePairs({ position, trade }) {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const { pairs, openQty } = findTradePairs(selectMatching(position).roundTrips, trade);
  return (
    <>
      {pairs.length > 0 && (
        <>
          <GroupTitle>{t('trade.pairedWith')}</GroupTitle>
          <PagedRowGroup items={pairs} renderRow={(pair) => <PairRow key={pair.pairedTrade.id} pair={pair} />} />
        </>
      )}
      {openQty > 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile name="hourglass-outline" />}
            title={t('trade.stillOpen')}
            subtitle={t('trade.stillOpenHint')}
            trailing={<FittedText>{t('counts.shares', { count: openQty, qty: formatQty(openQty) })}</FittedText>}
          />
        </RowGroup>
      )}
    </>
  );
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedText, GroupTitle, RowFrame, RowGroupItem, Text } from '@/components/ui';
import { getDayStart } from '@/domain/calendar';
import { toCents, toMilli } from '@/domain/money';
import { computeTradeAmountCents } from '@/domain/trades';
import { useFormatters } from '@/i18n/useFormatters';
import { formatPrice } from '@/lib/numberFormat';

import { openTrade } from '../../common/navigation';
import { ProfitText } from '../../common/ProfitFigures';
import { LevelBadges, SideTile } from '../TradeParts';

export const DayTitle = memo(function DayTitle({ dayNumber }) {
  const { formatDate } = useFormatters();
  return <GroupTitle>{formatDate(getDayStart(dayNumber))}</GroupTitle>;
});

/** `closedProfitCents` is undefined if `trade` closed no round trip. */
export const TradeRow = memo(function TradeRow({ trade, gridLevels, closedProfitCents, isFirst, isLast }) {
  const { t } = useTranslation();
  const { formatLevel, formatMoney, formatQty, formatTime } = useFormatters();
  const [noteLine] = trade.note.trim().split(/[\r\n]/);
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <RowFrame style={styles.frame} onPress={() => openTrade(trade)}>
        <SideTile side={trade.side} />
        <View style={styles.description}>
          <FittedText>{`${formatPrice(toMilli(trade.price))} × ${formatQty(trade.qty)}`}</FittedText>
          <View style={styles.captions}>
            <Text
              variant="caption"
              tone="secondary"
            >{`${formatTime(trade.tradedAt)} · ${formatLevel(trade.levelIndex)}`}</Text>
            <LevelBadges trade={trade} gridLevels={gridLevels} variant="inline" />
          </View>
          {noteLine !== '' && (
            <Text variant="caption" numberOfLines={1}>
              {noteLine}
            </Text>
          )}
        </View>
        <View style={styles.amounts}>
          <FittedText>{formatMoney(computeTradeAmountCents(trade))}</FittedText>
          {closedProfitCents === undefined ? (
            <FittedText variant="caption" tone="secondary">
              {t('trades.fee', { amount: formatMoney(toCents(trade.fee)) })}
            </FittedText>
          ) : (
            <ProfitText variant="label" cents={closedProfitCents} />
          )}
        </View>
      </RowFrame>
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({
  frame: { paddingVertical: 11 },
  description: { flex: 1, gap: 1 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4, rowGap: 2 },
  amounts: { maxWidth: '36%', alignItems: 'flex-end', gap: 2 },
});

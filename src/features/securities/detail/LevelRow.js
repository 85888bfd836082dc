import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, FittedText, Icon, Row, RowGroupItem, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { formatNumber, formatPrice } from '@/lib/numberFormat';
import { createThemedStyles, SIZES, SPACING } from '@/theme';

export function LevelTableHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RowGroupItem isFirst>
      <View aria-hidden style={[styles.row, styles.header]}>
        <Text variant="caption" tone="secondary" style={styles.levelColumn}>
          {t('fields.level')}
        </Text>
        <Text variant="caption" tone="secondary" style={styles.priceColumn}>
          {t('grid.price')}
        </Text>
        <Row gap={3} style={styles.activityColumn}>
          <Icon name="ellipse" size={10} tone="buy" />
          <FittedText variant="caption" tone="secondary" style={styles.legend}>
            {t('side.buys')}
          </FittedText>
          <Icon name="ellipse" size={10} tone="sell" />
          <FittedText variant="caption" tone="secondary">
            {t('side.sells')}
          </FittedText>
        </Row>
        <Text variant="caption" tone="secondary">
          {t('grid.triggers')}
        </Text>
      </View>
    </RowGroupItem>
  );
}

function TriggerBar({ levelStat: { buyCount, sellCount, triggerCount }, maxTriggerCount }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { width: `${(triggerCount / maxTriggerCount) * 100}%` }]}>
      {buyCount > 0 && <View style={[styles.barSegment, styles.buySegment, { flex: buyCount }]} />}
      {sellCount > 0 && <View style={[styles.barSegment, styles.sellSegment, { flex: sellCount }]} />}
    </View>
  );
}

/** `lastPriceMilli` is null unless this is the level nearest the last price. */
export const LevelRow = memo(function LevelRow({ levelStat, maxTriggerCount, lastPriceMilli, isLast, onPress }) {
  const { t } = useTranslation();
  const { formatLevel, formatQty } = useFormatters();
  const styles = useStyles();
  const { levelIndex, priceMilli, triggerCount, openQty } = levelStat;
  const isStart = levelIndex === 0;
  const isNearest = lastPriceMilli !== null;
  const openQtyText = openQty > 0 && t('grid.openQty', { qty: formatQty(openQty) });
  const lastPriceText = isNearest && t('grid.lastPrice', { price: formatPrice(lastPriceMilli) });
  const labelParts = [
    formatLevel(levelIndex),
    formatPrice(priceMilli),
    t('counts.triggers', { count: triggerCount }),
    openQtyText,
    lastPriceText,
  ];
  const defaultTone = isStart ? 'text' : 'secondary';
  const lastPriceBadge = isNearest && (
    <View style={styles.lastPrice}>
      <Badge variant="filled" tone="primary" label={lastPriceText} />
    </View>
  );

  return (
    <RowGroupItem isLast={isLast}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-selected={isNearest}
        style={[styles.row, isStart && styles.startRow, isNearest && styles.nearestRow]}
        onPress={() => onPress(levelStat)}
      >
        {isNearest && <View style={styles.nearestEdge} />}
        <FittedText
          variant="body"
          weight={isStart || isNearest ? 600 : 400}
          tone={isNearest ? 'primary' : defaultTone}
          style={styles.levelColumn}
        >
          {formatLevel(levelIndex)}
        </FittedText>
        <FittedText style={styles.priceColumn}>{formatPrice(priceMilli)}</FittedText>
        <View style={styles.activityColumn}>
          <View style={styles.barLine}>
            {triggerCount > 0 && <TriggerBar levelStat={levelStat} maxTriggerCount={maxTriggerCount} />}
            {!openQtyText && lastPriceBadge}
          </View>
          {openQtyText && (
            <View style={styles.barLine}>
              <FittedText variant="caption" tone="secondary">
                {openQtyText}
              </FittedText>
              {lastPriceBadge}
            </View>
          )}
        </View>
        <FittedText align="right" style={styles.triggerColumn}>
          {formatNumber(triggerCount)}
        </FittedText>
      </Touchable>
    </RowGroupItem>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  header: { minHeight: 32 },
  startRow: { backgroundColor: colors.background },
  nearestRow: { backgroundColor: colors.primaryTint },
  nearestEdge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3, backgroundColor: colors.primary },
  levelColumn: { width: 62, flexShrink: 0 },
  priceColumn: { width: 54, flexShrink: 0 },
  activityColumn: { flex: 1, rowGap: 3 },
  triggerColumn: { width: 30, flexShrink: 0 },
  legend: { marginRight: 3 },
  lastPrice: { marginLeft: 'auto', maxWidth: '100%' },
  barLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  bar: { minWidth: 14, flexDirection: 'row', gap: 2 },
  barSegment: { minWidth: 6, height: 6, borderRadius: 3 },
  buySegment: { backgroundColor: colors.buy },
  sellSegment: { backgroundColor: colors.sell },
}));

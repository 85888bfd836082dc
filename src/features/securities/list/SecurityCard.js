import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GridPositionBar } from '@/components/charts/GridPositionBar';
import { Sparkline } from '@/components/charts/Sparkline';
import { FittedText, Row, Text } from '@/components/ui';
import { isOutOfGrid } from '@/domain/grid';
import { getSecurityTitle } from '@/domain/position';
import { useFormatters } from '@/i18n/useFormatters';
import { formatPrice } from '@/lib/numberFormat';
import { selectProfitSeries, selectSummary } from '@/store/selectors';
import { SPACING, useIsCompact } from '@/theme';

import { ProfitText, ReturnBadge } from '../../common/ProfitFigures';

function PriceCaption({ summary: { gridLevels, valuationPriceMilli, valuationLevelIndex } }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormatters();

  function formatCaption() {
    if (valuationPriceMilli === null) return t('trades.emptyTitle');
    const levelText = isOutOfGrid(gridLevels, valuationPriceMilli)
      ? t('level.outOfGrid')
      : formatLevel(valuationLevelIndex);
    return `${formatPrice(valuationPriceMilli)} · ${levelText}`;
  }

  return (
    <FittedText variant="caption" tone="secondary" align="right" style={styles.priceCaption}>
      {formatCaption()}
    </FittedText>
  );
}

/** The content of a row of the Securities list. */
export function SecurityCard({ position }) {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const isCompact = useIsCompact();
  const summary = selectSummary(position);
  const { security, holdingQty } = summary;
  const sparkline = <Sparkline series={selectProfitSeries(position)} />;
  return (
    <View style={styles.content}>
      <Row>
        <View style={styles.identity}>
          <Text variant="subheading">{getSecurityTitle(security)}</Text>
          <Text variant="caption" tone="secondary">
            {`${security.code} · ${t('counts.shares', { count: holdingQty, qty: formatQty(holdingQty) })}`}
          </Text>
        </View>
        {!isCompact && sparkline}
        <View style={styles.profit}>
          <ProfitText cents={summary.profitCents} weight={600} />
          <ReturnBadge basisPoints={summary.returnBasisPoints} />
        </View>
      </Row>
      <Row>
        {isCompact && sparkline}
        <GridPositionBar gridLevels={summary.gridLevels} markedLevelIndex={summary.valuationLevelIndex} />
        <PriceCaption summary={summary} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.cardPadding, paddingVertical: 12, gap: 8 },
  identity: { flex: 1, gap: 2 },
  profit: { minWidth: 88, maxWidth: '40%', alignItems: 'flex-end', gap: 1 },
  priceCaption: { minWidth: 100, maxWidth: '45%', flexShrink: 0 },
});

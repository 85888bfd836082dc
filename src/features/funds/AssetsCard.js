import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DonutChart } from '@/components/charts/DonutChart';
import { Card, CardTitle, FittedText, Notice, Text, Touchable } from '@/components/ui';
import { getSecurityTitle } from '@/domain/position';
import { useFormatters } from '@/i18n/useFormatters';
import { formatShare } from '@/lib/numberFormat';
import { createThemedStyles, SIZES, useColors, useIsCompact } from '@/theme';

import { getSliceColor } from './sliceColors';

const DIMMED_ALPHA_HEX = '4D';

function LegendRow({ entry, isSelected, onPress }) {
  const isCompact = useIsCompact();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${entry.name}, ${entry.shareText}, ${entry.amountText}`}
      aria-selected={isSelected}
      style={[styles.legendRow, isCompact && styles.fullHeightLegendRow, isSelected && styles.selectedLegendRow]}
      onPress={onPress}
    >
      <View style={[styles.swatch, { backgroundColor: entry.color }]} />
      <Text numberOfLines={1} style={styles.legendName}>
        {entry.name}
      </Text>
      <Text weight={500}>{entry.shareText}</Text>
    </Touchable>
  );
}

function AllocationChart({ allocation: { slices, holdingSharePermille } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useIsCompact();
  const [selectedKey, setSelectedKey] = useState(null);

  const entries = slices.map((slice) => ({
    key: `${slice.kind}:${slice.security?.id}`,
    name: slice.security ? getSecurityTitle(slice.security) : t(`assets.${slice.kind}`),
    color: getSliceColor(slices, slice, colors),
    value: slice.valueCents,
    shareText: formatShare(slice.sharePermille),
    amountText: formatMoney(slice.valueCents),
  }));
  const selectedEntry = entries.find((entry) => entry.key === selectedKey);
  const toggleEntry = (entry) => setSelectedKey(entry === selectedEntry ? null : entry.key);
  const chartSlices = entries.map((entry) => ({
    value: entry.value,
    color: selectedEntry && entry !== selectedEntry ? entry.color + DIMMED_ALPHA_HEX : entry.color,
  }));

  return (
    <View style={[styles.allocation, !isCompact && styles.wideAllocation]}>
      <DonutChart
        slices={chartSlices}
        summary={t('assets.summary', { shares: entries.map((entry) => `${entry.name} ${entry.shareText}`).join(', ') })}
        onPressSlice={(index) => toggleEntry(entries[index])}
      >
        <FittedText variant="heading">{selectedEntry?.amountText ?? formatShare(holdingSharePermille)}</FittedText>
        <Text variant="caption" tone="secondary" align="center" numberOfLines={1} style={styles.centerCaption}>
          {selectedEntry?.name ?? t('assets.inHoldings')}
        </Text>
      </DonutChart>
      <View style={[styles.legend, !isCompact && styles.wideLegend]}>
        {entries.map((entry) => (
          <LegendRow
            key={entry.key}
            entry={entry}
            isSelected={entry === selectedEntry}
            onPress={() => toggleEntry(entry)}
          />
        ))}
      </View>
    </View>
  );
}

export function AssetsCard({ allocation, totals }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasSlices = allocation.slices.length > 0;
  return (
    <Card>
      <CardTitle>{t('assets.title')}</CardTitle>
      {hasSlices && <AllocationChart allocation={allocation} />}
      {!hasSlices && !totals.isCashNegative && <Notice>{t('assets.empty')}</Notice>}
      {totals.isCashNegative && (
        <Notice tone="warning">{t('assets.negativeCash', { amount: formatMoney(totals.cashCents) })}</Notice>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  allocation: { alignItems: 'center', gap: 12 },
  wideAllocation: { flexDirection: 'row' },
  centerCaption: { alignSelf: 'stretch' },
  legend: { alignSelf: 'stretch', justifyContent: 'center', marginRight: -6 },
  wideLegend: { flex: 1 },
  legendRow: {
    flexGrow: 1,
    minHeight: 26,
    maxHeight: SIZES.touchTarget,
    paddingHorizontal: 6,
    borderRadius: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  fullHeightLegendRow: { minHeight: SIZES.touchTarget },
  selectedLegendRow: { backgroundColor: colors.primaryTint },
  swatch: { width: 8, height: 8, borderRadius: 3 },
  legendName: { flex: 1 },
}));

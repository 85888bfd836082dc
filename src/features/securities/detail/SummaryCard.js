import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureCells, getVerticalHitSlop, Notice, RowGroup, Text, Touchable, useHasLongFigure } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { SPACING } from '@/theme';

import { FormulaSheet } from '../../common/FormulaSheet';
import { ProfitText, ReturnBadge } from '../../common/ProfitFigures';
import { buildSecurityFormulas } from './buildSecurityFormulas';
import { LastPriceField } from './LastPriceField';

const CELL_ROWS = [
  ['holding', 'holdingValue', 'averageCost'],
  ['totalBought', 'totalSold', 'dilutedCost'],
];
const RETURN_HIT_SLOP = getVerticalHitSlop(24);

/** The security's figures. Each one opens the sheet with its formula. */
export function SummaryCard({ summary, onLayout }) {
  const { t } = useTranslation();
  const formulas = buildSecurityFormulas(summary, t, useFormatters());
  const isStacked = useHasLongFigure([formulas.profit.result]);
  const [openFigureName, setOpenFigureName] = useState(null);

  function buildCell(name) {
    return { label: formulas[name].title, value: formulas[name].result, onPress: () => setOpenFigureName(name) };
  }

  function getFigureProps(name) {
    const { label, value, onPress } = buildCell(name);
    return { 'aria-label': `${label}, ${value}`, onPress };
  }

  return (
    <View style={styles.container} onLayout={onLayout}>
      {summary.security.archived && <Notice tone="warning">{t('detail.archivedNotice')}</Notice>}
      <RowGroup>
        <View style={[styles.headline, !isStacked && styles.headlineColumns]}>
          <View style={!isStacked && styles.profitColumn}>
            <Touchable style={styles.profitFigure} {...getFigureProps('profit')}>
              <Text variant="caption" tone="secondary">
                {formulas.profit.title}
              </Text>
              <ProfitText variant="headline" cents={summary.profitCents} />
            </Touchable>
            <Touchable hitSlop={RETURN_HIT_SLOP} style={styles.returnFigure} {...getFigureProps('return')}>
              <Text variant="caption" tone="secondary">
                {formulas.return.title}
              </Text>
              <ReturnBadge basisPoints={summary.returnBasisPoints} />
            </Touchable>
          </View>
          <View style={!isStacked && styles.lastPriceColumn}>
            <LastPriceField key={summary.security.id} summary={summary} />
          </View>
        </View>
        {CELL_ROWS.map((names) => (
          <FigureCells key={names[0]} cells={names.map(buildCell)} />
        ))}
      </RowGroup>
      {openFigureName && <FormulaSheet formula={formulas[openFigureName]} onClose={() => setOpenFigureName(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.cardGap },
  headline: { padding: SPACING.cardPadding, gap: SPACING.cardGap },
  headlineColumns: { flexDirection: 'row' },
  profitColumn: { flex: 1 },
  profitFigure: { gap: 4, paddingBottom: 4 },
  returnFigure: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 6 },
  lastPriceColumn: { width: 128 },
});

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureCells, RowGroup } from '@/components/ui';
import { formatSignedMoney, formatSignedPercent } from '@/lib/numberFormat';
import { selectFundsTotals } from '@/store/selectors';
import { getProfitTone, SPACING } from '@/theme';

import { useDecimalMark } from '../../common/useDecimalMark';
import { previewFundsTotals } from './priceEntries';

/** The total profit and return that saving the form would give. */
export function ProfitPreview({ control, positions }) {
  const { t } = useTranslation();
  const entryTexts = useWatch({ control, name: 'entries' });
  const { profitCents, returnBasisPoints } = previewFundsTotals(positions, entryTexts, useDecimalMark());
  const changeCents = profitCents - selectFundsTotals(positions).profitCents;
  const cells = [
    { label: t('figures.totalProfit'), value: formatSignedMoney(profitCents), tone: getProfitTone(profitCents) },
    { label: t('prices.change'), value: formatSignedMoney(changeCents), tone: getProfitTone(changeCents) },
    {
      label: t('figures.overallReturn'),
      value: formatSignedPercent(returnBasisPoints),
      tone: getProfitTone(returnBasisPoints),
    },
  ];
  return (
    <View style={styles.preview}>
      <RowGroup>
        <FigureCells cells={cells} valueVariant="heading" />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller } from '@/components/ui';
import { findNearestLevel, getLevel } from '@/domain/grid';
import { toMilli } from '@/domain/money';
import { useFormatters } from '@/i18n/useFormatters';
import { formatPrice, formatPriceInput } from '@/lib/numberFormat';
import { SPACING } from '@/theme';

import { useFieldErrorFormatter } from '../../common/FormField';
import { useNumberValue } from '../../common/useNumberValue';
import { REVALIDATE_QUANTITY } from './QuantityField';
import { StepperField } from './StepperField';

/** The price, with chips for the last price and for the three levels nearest the typed price. */
export function PriceField({ control, summary: { gridLevels, valuationPriceMilli }, autoFocus }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormatters();
  const formatFieldError = useFieldErrorFormatter();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'price', rules: REVALIDATE_QUANTITY });
  const price = useNumberValue(control, 'price');
  const typedPriceMilli = price && toMilli(price);
  const referencePriceMilli = typedPriceMilli ?? valuationPriceMilli ?? getLevel(gridLevels, 0).priceMilli;
  const setPriceMilli = (priceMilli) => onChange(formatPriceInput(Math.max(priceMilli, 1)));

  const nearestLevelIndex = findNearestLevel(gridLevels, referencePriceMilli).levelIndex;
  const suggestions = gridLevels
    .filter(({ levelIndex }) => Math.abs(levelIndex - nearestLevelIndex) <= 1)
    .map(({ levelIndex, priceMilli }) => ({ name: formatLevel(levelIndex), priceMilli }))
    .concat(
      valuationPriceMilli === null ? [] : { name: t('tradeEntry.lastPriceChip'), priceMilli: valuationPriceMilli },
    )
    .sort((left, right) => left.priceMilli - right.priceMilli);

  return (
    <View style={styles.field}>
      <StepperField
        ref={ref}
        name="price"
        autoFocus={autoFocus}
        value={value}
        errorMessage={formatFieldError('price', fieldState.error?.message)}
        onChangeText={onChange}
        onStep={(direction) => setPriceMilli(referencePriceMilli + direction)}
      />
      <ChipScroller inset={SPACING.cardPadding}>
        {suggestions.map(({ name, priceMilli }) => (
          <Chip
            key={name}
            label={`${name} · ${formatPrice(priceMilli)}`}
            isSelected={priceMilli === typedPriceMilli}
            onPress={() => setPriceMilli(priceMilli)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2, marginBottom: -4 },
});

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, FieldError, Row, Text } from '@/components/ui';
import { formatNumber } from '@/lib/numberFormat';

import { useFieldErrorFormatter } from '../../common/FormField';
import { useNumberValue } from '../../common/useNumberValue';
import { StepperField } from './StepperField';

const QTY_STEP = 100;

/** The controller rules of each field that the quantity's validity depends on. */
export const REVALIDATE_QUANTITY = { deps: ['qty'] };

/** `sellableQty` is null for a buy. */
export function QuantityField({ control, sellableQty }) {
  const { t } = useTranslation();
  const formatFieldError = useFieldErrorFormatter();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'qty' });
  const qty = useNumberValue(control, 'qty') ?? 0;
  const errorMessage = formatFieldError('qty', fieldState.error?.message, { sellableQty });
  const isSell = sellableQty !== null;

  function stepQty(direction) {
    const nextQty = qty + direction * QTY_STEP;
    if (nextQty > 0) onChange(String(nextQty));
  }

  return (
    <View style={styles.field}>
      <StepperField
        ref={ref}
        name="qty"
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onStep={stepQty}
      />
      {(errorMessage || isSell) && (
        <Row isSpread>
          {errorMessage ? (
            <FieldError message={errorMessage} />
          ) : (
            <Text variant="caption" tone="secondary" style={styles.hint}>
              {t('tradeEntry.sellable', { qty: formatNumber(sellableQty) })}
            </Text>
          )}
          {sellableQty > 0 && (
            <Chip
              label={t('tradeEntry.sellAll')}
              isSelected={qty === sellableQty}
              onPress={() => onChange(String(sellableQty))}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  hint: { flexShrink: 1 },
});

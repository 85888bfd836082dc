import { Children } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui';
import { createFieldError } from '@/domain/input/fieldParsers';
import { FIELD_RULES } from '@/domain/limits';
import { useFormatters } from '@/i18n/useFormatters';
import { SPACING, useIsCompact } from '@/theme';

/** Returns a function from a field name and an error code, if any, to the message for the user. */
export function useFieldErrorFormatter() {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return (fieldName, code, extraValues) => {
    if (!code) return undefined;
    const { values } = createFieldError(fieldName, code);
    return formatError({ code, values: { ...values, ...extraValues, field: t(`fields.${fieldName}`) } });
  };
}

export function getInputMode(fieldName) {
  const { decimals } = FIELD_RULES[fieldName];
  if (decimals === undefined) return 'text';
  return decimals === 0 ? 'numeric' : 'decimal';
}

/** A text field for the form value at `path`. `name` selects its label, keypad and limits. */
export function FormField({ control, name, path = name, ...textFieldProps }) {
  const { t } = useTranslation();
  const formatFieldError = useFieldErrorFormatter();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: path });
  return (
    <TextField
      ref={ref}
      label={t(`fields.${name}`)}
      inputMode={getInputMode(name)}
      value={value}
      errorMessage={formatFieldError(name, fieldState.error?.message)}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}

/** Fields in equal columns. `isStackedWhenCompact` puts them one above the other in a narrow window. */
export function FieldColumns({ isStackedWhenCompact = false, children }) {
  const isStacked = useIsCompact() && isStackedWhenCompact;
  if (isStacked) return children;
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.cardGap },
  column: { flex: 1 },
});

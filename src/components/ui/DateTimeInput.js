import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MIN_TRADE_YEAR } from '@/domain/limits';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/ServicesContext';

import { Button } from './Button';
import { FieldError, FieldLabel, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { FittedText } from './Text';
import { Touchable } from './Touchable';

/** A field that opens the platform's picker for the Date `value`. `mode` is "date" or "datetime". */
export function DateTimeInput({ label, mode, value, errorMessage, onChange }) {
  const { t } = useTranslation();
  const { formatDate, formatRecentDateTime } = useFormatters();
  const { DateTimePicker } = useServices();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' ? formatDate(value) : formatRecentDateTime(value);
  const closePicker = () => setIsOpen(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date) {
    closePicker();
    onChange(date);
  }

  function renderSheet(picker, selectedDate) {
    return (
      <Sheet title={label} isContentDraggable={false} onClose={closePicker}>
        <View style={styles.picker}>{picker}</View>
        <Button label={t('common.done')} onPress={() => confirmDate(selectedDate)} />
      </Sheet>
    );
  }

  return (
    <View style={fieldStyles.field}>
      <FieldLabel>{label}</FieldLabel>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        style={[fieldStyles.box, errorMessage && fieldStyles.invalidBox]}
        onPress={openPicker}
      >
        <FittedText style={[fieldStyles.content, styles.value]}>{valueText}</FittedText>
        <View style={fieldStyles.suffix}>
          <Icon name="calendar-outline" size={16} tone="secondary" />
        </View>
      </Touchable>
      <FieldError message={errorMessage} />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          minimumDate={new Date(MIN_TRADE_YEAR, 0, 1)}
          maximumDate={endOfDay(new Date())}
          renderSheet={renderSheet}
          onConfirm={confirmDate}
          onDismiss={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  value: { paddingRight: 4 },
});

import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ColorSchemeContext } from '@/theme';

// Both locales use the 24-hour clock and the date order of the app's own text.
const IOS_PICKER_LOCALES = { en: 'en-GB', zh: 'zh-Hans-CN' };

/** Resolves to the chosen Date, or to null if the dialog is dismissed or cannot open. */
function openAndroidDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined mode, so a time dialog follows the date dialog. */
export function AndroidDateTimePicker({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const openDialogs = useEffectEvent(async () => {
    let date = await openAndroidDialog({ mode: 'date', value, minimumDate, maximumDate });
    if (date && mode === 'datetime') date = await openAndroidDialog({ mode: 'time', value: date, is24Hour: true });
    if (date) onConfirm(date);
    else onDismiss();
  });
  useEffect(() => {
    openDialogs();
  }, []);
  return null;
}

export function IosDateTimePicker({ mode, value, minimumDate, maximumDate, renderSheet }) {
  const { i18n } = useTranslation();
  const colorScheme = useContext(ColorSchemeContext);
  const [selectedDate, setSelectedDate] = useState(value);
  const picker = (
    <NativeDateTimePicker
      mode={mode}
      display="spinner"
      value={selectedDate}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={IOS_PICKER_LOCALES[i18n.language]}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => setSelectedDate(date)}
    />
  );
  return renderSheet(picker, selectedDate);
}

/**
 * Open while mounted. `mode` is "date" or "datetime". A dialog reports through `onConfirm(date)` or `onDismiss()`.
 * An inline picker is passed to `renderSheet(picker, selectedDate)`, which supplies the buttons.
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

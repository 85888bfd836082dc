import { useLocales } from 'expo-localization';

/** Returns the decimal mark on the device's number pad: "," or ".". */
export function useDecimalMark() {
  const [locale] = useLocales();
  return locale.decimalSeparator === ',' ? ',' : '.';
}

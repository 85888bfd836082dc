import { useWatch } from 'react-hook-form';

import { parseNumber } from '@/domain/input/parseNumber';
import { FIELD_RULES } from '@/domain/limits';

import { useDecimalMark } from './useDecimalMark';

/** Returns the number in the form field `name` as it is typed, or undefined while the text is invalid. */
export function useNumberValue(control, name) {
  const text = useWatch({ control, name });
  return parseNumber(text, FIELD_RULES[name], useDecimalMark()).value;
}

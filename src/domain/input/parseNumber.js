import { toHalfWidth } from './toHalfWidth';

const PLAIN_NUMBER = /^(?:\d+\.?\d*|\.\d+)$/;
const SIGN_AND_CURRENCY = /^(?:[¥￥]\s*([+-]?)|([+-]?)[¥￥]?)\s*(.*?)\s*[¥￥]?$/s;
const SINGLE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_WITH_POINT = /^[1-9]\d{0,2}([,\s'’])\d{3}(?:\1\d{3})*(?:\.\d*)?$/;
const GROUPED_WITH_COMMA = /^[1-9]\d{0,2}([.\s'’])\d{3}(?:\1\d{3})*(?:,\d*)?$/;

/** Returns whether the only separator in `digits` can be read as a decimal mark and as a thousands separator. */
function isAmbiguous(digits, kind, decimalMark) {
  const separator = SINGLE_GROUP.exec(digits)?.[1];
  if (!separator) return false;
  return decimalMark === ',' ? kind === 'quantity' || kind === 'money' : kind === 'price' && separator === ',';
}

/** Returns `digits` with no thousands separators and "." as the decimal mark, or null if it is not a number. */
function normalizeSeparators(digits, decimalMark) {
  const ungroupedDigits = digits.replace(decimalMark, '.');
  if (PLAIN_NUMBER.test(ungroupedDigits)) return ungroupedDigits;
  if (GROUPED_WITH_POINT.test(digits)) return digits.replace(/[^\d.]/g, '');
  if (decimalMark === ',' && GROUPED_WITH_COMMA.test(digits)) return digits.replace(/[^\d,]/g, '').replace(',', '.');
  return null;
}

/** Returns the number of decimals in `plainText`, trailing zeros excluded. */
function countDecimals(plainText) {
  const pointIndex = plainText.indexOf('.');
  if (pointIndex === -1) return 0;
  let lastIndex = plainText.length - 1;
  while (plainText[lastIndex] === '0') lastIndex -= 1;
  return lastIndex - pointIndex;
}

function checkNumber(value, decimalCount, rule) {
  if (rule.isPositive && value <= 0) return { errorCode: 'notPositive' };
  if (rule.isPositive && value > rule.max) return { errorCode: 'tooLarge' };
  if (value < rule.min || value > rule.max) return { errorCode: 'outOfRange' };
  if (decimalCount > rule.decimals) return { errorCode: rule.decimals === 0 ? 'notInteger' : 'tooManyDecimals' };
  return { value };
}

/**
 * Parses `text` against `rule`, an entry of FIELD_RULES, and returns `{ value }` or `{ errorCode }`.
 * "." is always a decimal mark; "," is one only if `decimalMark` is ",".
 */
export function parseNumber(text, rule, decimalMark) {
  if (decimalMark === '.' && PLAIN_NUMBER.test(text)) return checkNumber(Number(text), countDecimals(text), rule);

  const normalizedText = toHalfWidth(text).trim();
  if (normalizedText === '') return 'emptyValue' in rule ? { value: rule.emptyValue } : { errorCode: 'required' };

  const [, signAfterCurrency, leadingSign, digits] = SIGN_AND_CURRENCY.exec(normalizedText);
  if (isAmbiguous(digits, rule.kind, decimalMark)) return { errorCode: 'ambiguousNumber' };
  const plainText = normalizeSeparators(digits, decimalMark);
  if (plainText === null) return { errorCode: /^\d+,\d+$/.test(digits) ? 'decimalComma' : 'notNumber' };

  const isNegative = (signAfterCurrency ?? leadingSign) === '-';
  return checkNumber(isNegative ? 0 - Number(plainText) : Number(plainText), countDecimals(plainText), rule);
}

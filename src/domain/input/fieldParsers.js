// The validation rules for forms and CSV rows. A field parser maps text to `{ value }` or `{ errorCode }`.

import { getDayNumber, getDayStart } from '../calendar';
import { FIELD_RULES, MAX_TRADE_AMOUNT, MIN_TRADE_YEAR } from '../limits';
import { toCents } from '../money';
import { computeTradeAmountCents } from '../trades';
import { parseDateTime } from './parseDateTime';
import { parseNumber } from './parseNumber';
import { toHalfWidth } from './toHalfWidth';

const SIDES = new Map([
  ['buy', 'buy'],
  ['sell', 'sell'],
  ['买入', 'buy'],
  ['卖出', 'sell'],
]);

function parseSide(text) {
  // The exact text is tried first, because Hermes normalizes UTF-16 strings slowly.
  const value = SIDES.get(text) ?? SIDES.get(toHalfWidth(text).toLowerCase());
  return value ? { value } : { errorCode: 'invalidSide' };
}

function createTextParser({ isRequired, isTrimmed, maxLength }) {
  return (text) => {
    const value = isTrimmed ? text.trim() : text;
    if (isRequired && value === '') return { errorCode: 'required' };
    return value.length > maxLength && [...value].length > maxLength ? { errorCode: 'tooLong' } : { value };
  };
}

function createNumberParsers(fieldNames, decimalMark) {
  return Object.fromEntries(
    fieldNames.map((fieldName) => [fieldName, (text) => parseNumber(text, FIELD_RULES[fieldName], decimalMark)]),
  );
}

function createTimestampParser() {
  const minTime = new Date(MIN_TRADE_YEAR, 0, 1).getTime();
  const endOfTomorrowTime = getDayStart(getDayNumber(new Date()) + 2).getTime();
  return (text) => {
    const date = parseDateTime(text);
    if (!date) return { errorCode: text.trim() === '' ? 'required' : 'invalidDate' };
    const isInRange = date.getTime() >= minTime && date.getTime() < endOfTomorrowTime;
    return isInRange ? { value: date.toISOString() } : { errorCode: 'dateOutOfRange' };
  };
}

export function createSecurityParsers(decimalMark) {
  const numberFields = ['startPrice', 'stepPct', 'sharesPerLevel', 'levels', 'capital', 'feeRate', 'minFee'];
  return {
    code: createTextParser(FIELD_RULES.code),
    name: createTextParser(FIELD_RULES.name),
    ...createNumberParsers(numberFields, decimalMark),
  };
}

/** An empty `fee` parses to null, which stands for the default fee. */
export function createTradeParsers(decimalMark) {
  return {
    side: parseSide,
    ...createNumberParsers(['price', 'qty', 'fee'], decimalMark),
    tradedAt: createTimestampParser(),
    note: createTextParser(FIELD_RULES.note),
  };
}

export function createLastPriceRowParsers(decimalMark) {
  return { ...createNumberParsers(['price'], decimalMark), tradedAt: createTimestampParser() };
}

export function createPriceEntryParsers(decimalMark) {
  return createNumberParsers(['lastPrice', 'capital'], decimalMark);
}

/** The rule across a trade's parsed fields, with the field on which its error is shown. */
export const TRADE_AMOUNT_CHECK = {
  isSatisfied: (values) => computeTradeAmountCents(values) <= toCents(MAX_TRADE_AMOUNT),
  fieldName: 'qty',
  errorCode: 'amountTooLarge',
};

/** Returns the `{ code, values }` error for `code` on `fieldName`, with the limits that its message may name. */
export function createFieldError(fieldName, code) {
  return { code, values: { ...FIELD_RULES[fieldName], maxAmount: MAX_TRADE_AMOUNT, minYear: String(MIN_TRADE_YEAR) } };
}

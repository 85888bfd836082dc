// The validation rules for forms and CSV rows. Every input is a string, and each issue's message is an error code.

import { z } from 'zod';

import { getDayNumber, getDayStart } from '../calendar';
import { FIELD_RULES, MAX_TRADE_AMOUNT, MIN_TRADE_YEAR } from '../limits';
import { toCents } from '../money';
import { computeTradeAmountCents } from '../trades';
import { parseDateTime } from './parseDateTime';
import { parseNumber } from './parseNumber';

const SIDES = new Map([
  ['buy', 'buy'],
  ['sell', 'sell'],
  ['买入', 'buy'],
  ['卖出', 'sell'],
]);

function parseText(text, { isRequired, isTrimmed, maxLength }) {
  const value = isTrimmed ? text.trim() : text;
  if (isRequired && value === '') return { errorCode: 'required' };
  return value.length > maxLength && [...value].length > maxLength ? { errorCode: 'tooLong' } : { value };
}

function parseSide(text) {
  const value = SIDES.get(text.trim().toLowerCase());
  return value ? { value } : { errorCode: 'invalidSide' };
}

/** Wraps `parseField`, which returns `{ value }` or `{ errorCode }`, as a schema. */
function createFieldSchema(parseField) {
  return z.transform((text, context) => {
    const { value, errorCode } = parseField(text);
    if (errorCode) context.issues.push({ code: 'custom', message: errorCode, input: text });
    return value;
  });
}

function createTextSchema(fieldName) {
  return createFieldSchema((text) => parseText(text, FIELD_RULES[fieldName]));
}

function createNumberSchema(fieldName, decimalMark) {
  return createFieldSchema((text) => parseNumber(text, FIELD_RULES[fieldName], decimalMark));
}

function createTimestampSchema() {
  const minTime = new Date(MIN_TRADE_YEAR, 0, 1).getTime();
  const endOfTomorrowTime = getDayStart(getDayNumber(new Date()) + 2).getTime();
  return createFieldSchema((text) => {
    const date = parseDateTime(text);
    if (!date) return { errorCode: text.trim() === '' ? 'required' : 'invalidDate' };
    const time = date.getTime();
    return time < minTime || time >= endOfTomorrowTime
      ? { errorCode: 'dateOutOfRange' }
      : { value: date.toISOString() };
  });
}

export function createSecuritySchema(decimalMark) {
  return z.object({
    code: createTextSchema('code'),
    name: createTextSchema('name'),
    startPrice: createNumberSchema('startPrice', decimalMark),
    stepPct: createNumberSchema('stepPct', decimalMark),
    sharesPerLevel: createNumberSchema('sharesPerLevel', decimalMark),
    levels: createNumberSchema('levels', decimalMark),
    capital: createNumberSchema('capital', decimalMark),
    feeRate: createNumberSchema('feeRate', decimalMark),
    minFee: createNumberSchema('minFee', decimalMark),
  });
}

/** The output's `fee` is null for an empty input, which stands for the default fee. */
export function createTradeSchema(decimalMark) {
  return z
    .object({
      side: createFieldSchema(parseSide),
      price: createNumberSchema('price', decimalMark),
      qty: createNumberSchema('qty', decimalMark),
      fee: createNumberSchema('fee', decimalMark),
      tradedAt: createTimestampSchema(),
      note: createTextSchema('note'),
    })
    .refine((values) => computeTradeAmountCents(values) <= toCents(MAX_TRADE_AMOUNT), {
      path: ['qty'],
      message: 'amountTooLarge',
    });
}

export function createLastPriceRowSchema(decimalMark) {
  return z.object({ price: createNumberSchema('price', decimalMark), tradedAt: createTimestampSchema() });
}

export function createPriceUpdateSchema(decimalMark) {
  const entrySchema = z.object({
    lastPrice: createNumberSchema('lastPrice', decimalMark),
    capital: createNumberSchema('capital', decimalMark),
  });
  return z.object({ entries: z.array(entrySchema) });
}

/** Returns the `{ code, values }` error for an issue with message `code` on `fieldName`. */
export function createFieldError(fieldName, code) {
  return { code, values: { ...FIELD_RULES[fieldName], maxAmount: MAX_TRADE_AMOUNT, minYear: String(MIN_TRADE_YEAR) } };
}

// The field parsers as zod schemas for forms. Each issue's message is an error code.
// The CSV reader calls the parsers directly, because a schema doubles the validation time on Hermes.

import { z } from 'zod';

import { createPriceEntryParsers, createSecurityParsers, createTradeParsers, TRADE_AMOUNT_CHECK } from './fieldParsers';

function createFieldSchema(parseField) {
  return z.string().transform((text, context) => {
    const { value, errorCode } = parseField(text);
    if (errorCode) context.issues.push({ code: 'custom', message: errorCode, input: text });
    return value;
  });
}

function createObjectSchema(fieldParsers) {
  const entries = Object.entries(fieldParsers).map(([name, parseField]) => [name, createFieldSchema(parseField)]);
  return z.object(Object.fromEntries(entries));
}

export function createSecuritySchema(decimalMark) {
  return createObjectSchema(createSecurityParsers(decimalMark));
}

export function createTradeSchema(decimalMark) {
  const { isSatisfied, fieldName, errorCode } = TRADE_AMOUNT_CHECK;
  return createObjectSchema(createTradeParsers(decimalMark)).refine(isSatisfied, {
    path: [fieldName],
    message: errorCode,
  });
}

export function createPriceUpdateSchema(decimalMark) {
  return z.object({ entries: z.array(createObjectSchema(createPriceEntryParsers(decimalMark))) });
}

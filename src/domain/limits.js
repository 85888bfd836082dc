export const MAX_SECURITY_COUNT = 500;
export const MAX_TRADE_COUNT = 200_000;
export const MAX_FILE_MEGABYTES = 64;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_TRADE_AMOUNT = 100_000_000;
export const MIN_TRADE_YEAR = 1990;

const PRICE_RULE = { kind: 'price', decimals: 3, isPositive: true, max: 99_999.999 };
const QUANTITY_RULE = { kind: 'quantity', decimals: 0, isPositive: true, max: 100_000_000 };
const FEE_RULE = { kind: 'money', decimals: 2, min: 0, max: MAX_TRADE_AMOUNT };

/** The limits of each input field, for forms and CSV alike. A number with no `emptyValue` is required. */
export const FIELD_RULES = {
  code: { isRequired: true, isTrimmed: true, maxLength: 12 },
  name: { isTrimmed: true, maxLength: 30 },
  startPrice: PRICE_RULE,
  stepPct: { kind: 'percent', decimals: 2, min: 0.1, max: 50 },
  sharesPerLevel: { ...QUANTITY_RULE, emptyValue: 100 },
  levels: { kind: 'quantity', decimals: 0, min: 1, max: 30, emptyValue: 10 },
  capital: { kind: 'money', decimals: 2, min: 0, max: 10_000_000_000, emptyValue: 0 },
  feeRate: { kind: 'percent', decimals: 6, min: 0, max: 1, emptyValue: 0 },
  minFee: { ...FEE_RULE, emptyValue: 0 },
  lastPrice: { ...PRICE_RULE, emptyValue: null },
  price: PRICE_RULE,
  qty: QUANTITY_RULE,
  fee: { ...FEE_RULE, emptyValue: null },
  note: { maxLength: 200 },
};

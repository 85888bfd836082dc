import { createFieldError } from '@/domain/input/fieldParsers';

/** The CSV column of each record field, in file order. */
export const COLUMN_NAMES = {
  recordType: 'record_type',
  securityId: 'security_id',
  code: 'code',
  name: 'name',
  startPrice: 'start_price',
  stepPct: 'step_pct',
  sharesPerLevel: 'shares_per_level',
  levels: 'levels',
  capital: 'capital',
  feeRate: 'fee_rate',
  minFee: 'min_fee',
  tradeId: 'trade_id',
  side: 'side',
  price: 'price',
  qty: 'qty',
  fee: 'fee',
  tradedAt: 'traded_at',
  note: 'note',
};

/** Returns the `{ code, values }` error for `cellText` in the column of `fieldName`. */
export function createCellError(code, fieldName, cellText) {
  const { values } = createFieldError(fieldName, code);
  return { code, values: { ...values, field: COLUMN_NAMES[fieldName], cellText } };
}

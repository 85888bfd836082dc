import * as fc from 'fast-check';

import { buildPosition } from './ledgerBuilders';

const START_TIME = Date.UTC(2025, 11, 30);
const MS_PER_MINUTE = 60_000;

const createDecimalArbitrary = (min, max, scale) => fc.integer({ min, max }).map((value) => value / scale);

const NOTE_FRAGMENTS = [
  '"',
  ',',
  ';',
  '\n',
  '\r\n',
  '\t',
  ' ',
  "'",
  '=1+1',
  '="007"',
  '-',
  '@',
  '007',
  '😀',
  '建仓',
  'a',
];
const createTextArbitrary = (maxLength) => fc.string({ unit: fc.constantFrom(...NOTE_FRAGMENTS), maxLength });

const priceArbitrary = createDecimalArbitrary(1, 30_000, 1000);

export const gridArbitrary = fc.record({
  startPrice: priceArbitrary,
  stepPct: createDecimalArbitrary(10, 5000, 100),
  levels: fc.integer({ min: 1, max: 30 }),
});

/** Times come from a small set, so that equal times and shared days are common. */
const timestampArbitrary = fc
  .tuple(fc.constantFrom(0, 1, 2, 3, 35, 70), fc.constantFrom(90, 91, 300, 970))
  .map(([dayOffset, minute]) => new Date(START_TIME + (dayOffset * 1440 + minute) * MS_PER_MINUTE).toISOString());

export const tradeValuesArbitrary = fc.record({
  side: fc.constantFrom('buy', 'sell'),
  price: priceArbitrary,
  qty: fc.oneof(fc.constantFrom(100, 200), fc.integer({ min: 1, max: 3_000_000 })),
  fee: createDecimalArbitrary(0, 5000, 100),
  tradedAt: timestampArbitrary,
  note: createTextArbitrary(8),
});

/** Sorts `tradeValuesList` by time, and limits each sell to the holding. A sell with no holding becomes a buy. */
function buildValidHistory(tradeValuesList) {
  let holdingQty = 0;
  return tradeValuesList
    .toSorted((left, right) => left.tradedAt.localeCompare(right.tradedAt))
    .map((values) => {
      const isSell = values.side === 'sell' && holdingQty > 0;
      const qty = isSell ? Math.min(values.qty, holdingQty) : values.qty;
      holdingQty += isSell ? -qty : qty;
      return { ...values, side: isSell ? 'sell' : 'buy', qty };
    });
}

const positionOptionsArbitrary = fc
  .tuple(
    gridArbitrary,
    fc.option(fc.record({ lastPrice: priceArbitrary, lastPriceAt: timestampArbitrary }), { freq: 2 }),
    fc.record({
      code: fc.constantFrom('000001', '510300', '=A1', "'X"),
      name: createTextArbitrary(4).map((text) => text.trim()),
      capital: fc.oneof(fc.constant(0), createDecimalArbitrary(0, 2_000_000_000, 100)),
      feeRate: createDecimalArbitrary(0, 1_000_000, 1_000_000),
      minFee: createDecimalArbitrary(0, 500, 100),
      archived: fc.boolean(),
      trades: fc.array(tradeValuesArbitrary, { maxLength: 25, size: 'max' }).map(buildValidHistory),
    }),
  )
  .map((parts) => Object.assign({}, ...parts));

export const positionArbitrary = positionOptionsArbitrary.map(buildPosition);

/** Ids depend only on indexes, so two generated ledgers share ids. */
export const ledgerArbitrary = fc
  .array(positionOptionsArbitrary, { minLength: 1, maxLength: 4 })
  .map((optionsList) => optionsList.map((options, index) => buildPosition({ ...options, id: `security-${index}` })));

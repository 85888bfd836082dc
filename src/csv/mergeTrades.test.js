import * as fc from 'fast-check';

import { findHoldingError } from '@/domain/holding';

import { ledgerArbitrary } from '../../test/arbitraries';
import { buildCsv, buildTradeRow, listSkippedRows, planCsvImport } from '../../test/csvHelpers';
import { buildBuy, buildPosition, buildSell } from '../../test/ledgerBuilders';
import { serializeLedger } from './serializeLedger';

/** Merges one trade row per element of `rowOverrides` into a security that holds `storedTrades`. */
function mergeRows(rowOverrides, storedTrades = []) {
  return planCsvImport(buildCsv(rowOverrides.map(buildTradeRow)), [buildPosition({ minFee: 5, trades: storedTrades })]);
}

const listTradeIds = (positions) => positions.flatMap((position) => position.trades.map((trade) => trade.id));

test('counts added, updated and unchanged trades', () => {
  const storedTrades = [buildBuy(1, 100, { id: 'same' }), buildBuy(1, 100, { id: 'changed' })];

  const plan = mergeRows([{ tradeId: 'same' }, { tradeId: 'changed', qty: 300 }, { tradeId: 'new' }], storedTrades);

  expect(plan).toMatchObject({ addedTradeCount: 1, updatedTradeCount: 1, unchangedTradeCount: 1 });
});

test('gives an empty fee the default fee', () => {
  expect(mergeRows([{ fee: '' }]).positions[0].trades[0].fee).toBe(5);
});

test('skips a repeated trade id', () => {
  expect(listSkippedRows(mergeRows([{ tradeId: 'a' }, { tradeId: 'a' }]))).toEqual([
    'row 3: trade_id is already used by an earlier row (found a)',
  ]);
});

describe('rows with no trade_id', () => {
  test('import two identical fills as two trades', () => {
    expect(mergeRows([{}, {}]).addedTradeCount).toBe(2);
  });

  test('add nothing on a second import', () => {
    const { positions } = mergeRows([{}, {}]);

    expect(planCsvImport(buildCsv([buildTradeRow(), buildTradeRow()]), positions).addedTradeCount).toBe(0);
  });

  test('get an id that is the same in every release', () => {
    expect(listTradeIds(mergeRows([{}]).positions)).toEqual(['ad5028da-0ec4-57b2-baf3-d7705541c56b']);
  });

  test('do not collide with an exported row for an identical fill', () => {
    const [tradeId] = listTradeIds(mergeRows([{}]).positions);

    expect(new Set(listTradeIds(mergeRows([{ tradeId }, {}]).positions)).size).toBe(2);
  });
});

describe('equal times', () => {
  test('keep file order, after stored trades', () => {
    const plan = mergeRows(
      [{ tradeId: 'second', side: 'sell' }, { tradeId: 'third' }],
      [buildBuy(1, 100, { id: 'first' })],
    );

    expect(listTradeIds(plan.positions)).toEqual(['first', 'second', 'third']);
  });

  test('move an uncovered sell after the buys', () => {
    const plan = mergeRows([{ tradeId: 'sell', side: 'sell' }, { tradeId: 'buy-1' }, { tradeId: 'buy-2' }]);

    expect(listTradeIds(plan.positions)).toEqual(['buy-1', 'buy-2', 'sell']);
  });
});

describe('holding checks', () => {
  const storedTrades = [buildBuy(1, 300, { id: 'buy' }), buildSell(1.1, 200, { id: 'sell', at: '2026-03-09' })];

  test('accept a file of only new sells that the stored buys cover', () => {
    const plan = mergeRows(
      [
        { side: 'sell', qty: 60, tradedAt: '2026-03-10' },
        { side: 'sell', qty: 40, tradedAt: '2026-03-11' },
      ],
      storedTrades,
    );

    expect(plan).toMatchObject({ addedTradeCount: 2, skippedRows: [], error: null });
  });

  test('skip only the sell that exceeds the holding', () => {
    const plan = mergeRows(
      [
        { side: 'sell', qty: 500, tradedAt: '2026-03-10' },
        { side: 'sell', tradedAt: '2026-03-11' },
      ],
      storedTrades,
    );

    expect(listSkippedRows(plan)).toEqual(['row 2: Sell exceeds holding (100 shares)']);
  });

  test.each([
    ['a smaller buy', { tradeId: 'buy', qty: 100 }],
    ['a buy moved after the sell', { tradeId: 'buy', qty: 300, tradedAt: '2026-03-20' }],
    ['a backdated sell', { side: 'sell', qty: 200, tradedAt: '2026-03-05' }],
  ])('skip %s that would leave a stored sell uncovered', (_description, overrides) => {
    const plan = mergeRows([overrides], storedTrades);

    expect(listSkippedRows(plan)).toEqual([
      'row 2: the sell on 9 Mar 2026, 10:00 on this phone would exceed the holding',
    ]);
  });

  test('accept a smaller buy together with a smaller sell', () => {
    const plan = mergeRows(
      [{ tradeId: 'buy' }, { tradeId: 'sell', side: 'sell', tradedAt: '2026-03-09' }],
      storedTrades,
    );

    expect(plan).toMatchObject({ updatedTradeCount: 2, skippedRows: [] });
  });
});

test('moves a trade whose row names another security', () => {
  const storedPositions = [buildPosition(), buildPosition({ id: 'beta', code: '159915', trades: [buildBuy(1, 100)] })];

  const plan = planCsvImport(buildCsv([buildTradeRow({ tradeId: 'beta-0' })]), storedPositions);

  expect(plan.positions.map((position) => position.trades.length)).toEqual([1, 0]);
});

describe('for any ledger and any exported file', () => {
  const assertForMerges = (predicate) =>
    fc.assert(
      fc.property(
        ledgerArbitrary,
        ledgerArbitrary.map((positions) => serializeLedger(positions)),
        predicate,
      ),
    );

  test('Merge leaves no holding negative', () => {
    assertForMerges((storedPositions, text) => {
      const { positions } = planCsvImport(text, storedPositions);

      expect(positions.filter((position) => findHoldingError(position.trades))).toEqual([]);
    });
  });

  test('Merge removes no trade', () => {
    assertForMerges((storedPositions, text) => {
      const { positions } = planCsvImport(text, storedPositions);

      expect(listTradeIds(positions)).toEqual(expect.arrayContaining(listTradeIds(storedPositions)));
    });
  });

  test('a second Merge changes nothing', () => {
    assertForMerges((storedPositions, text) => {
      const { positions } = planCsvImport(text, storedPositions);

      expect(planCsvImport(text, positions).positions).toEqual(positions);
    });
  });
});

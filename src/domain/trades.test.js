import * as fc from 'fast-check';

import { tradeValuesArbitrary } from '../../test/arbitraries';
import { buildBuy, buildPosition } from '../../test/ledgerBuilders';
import { groupTradesByDay, sortTradesByTime } from './trades';

test('sorts like a stable sort by time', () => {
  fc.assert(
    fc.property(fc.array(tradeValuesArbitrary, { maxLength: 40, size: 'max' }), (trades) => {
      const expectedTrades = [...trades].sort((left, right) => left.tradedAt.localeCompare(right.tradedAt));

      expect(sortTradesByTime(trades)).toEqual(expectedTrades);
    }),
  );
});

test('groups by the local day, not the UTC date', () => {
  const times = ['2026-03-02 23:59', '2026-03-03 00:00', '2026-03-03 20:00'];

  const tradingDays = groupTradesByDay(times.map((at) => buildBuy(1, 100, { at })));

  expect(tradingDays.map((day) => day.trades.length)).toEqual([1, 2]);
});

test('gives a trade with a null fee the default fee', () => {
  const { trades } = buildPosition({ minFee: 5, trades: [buildBuy(1, 100, { fee: null })] });

  expect(trades[0].fee).toBe(5);
});

import { buildBuy, buildPosition, buildSell } from '../../test/ledgerBuilders';
import { findTradePairs, matchRoundTrips } from './roundTrips';
import { groupTradesByDay } from './trades';

function matchTrades(tradeValuesList) {
  const { trades } = buildPosition({ trades: tradeValuesList });
  return { trades, ...matchRoundTrips(groupTradesByDay(trades)) };
}

test('pairs a sell with the most recent open lot', () => {
  const { trades, roundTrips } = matchTrades([
    buildBuy(1, 1000),
    buildBuy(0.95, 1000),
    buildBuy(0.9, 1000),
    buildSell(0.95, 1000),
  ]);

  expect(roundTrips).toEqual([{ openingTrade: trades[2], closingTrade: trades[3], qty: 1000, profitCents: 5000 }]);
});

test('counts a buy and a sell on one day as a T trade', () => {
  const matching = matchTrades([
    buildBuy(1, 100, { at: '2026-03-02 09:30' }),
    buildSell(1.1, 100, { at: '2026-03-02 14:00' }),
  ]);

  expect(matching).toMatchObject({ intradayProfitCents: 1000, gridProfitCents: 0 });
});

test('pairs a sell with a later buy of the same day before any open lot', () => {
  const matching = matchTrades([
    buildBuy(10, 1000, { at: '2026-03-02' }),
    buildSell(8.2, 500, { at: '2026-03-03 10:00' }),
    buildBuy(8, 300, { at: '2026-03-03 14:10' }),
  ]);

  expect(matching).toMatchObject({ intradayProfitCents: 6000, gridProfitCents: -36_000 });
});

test('charges a partly paired trade its share of the fee', () => {
  const matching = matchTrades([buildBuy(1, 300, { fee: 1 }), buildSell(1.1, 100, { fee: 1 })]);

  expect(matching.gridProfitCents).toBe(10_900 - 10_033);
});

test('assigns profit to the month in which a round trip closes', () => {
  const matching = matchTrades([
    buildBuy(1, 100, { at: '2026-01-05' }),
    buildSell(1.1, 100, { at: '2026-03-01 00:30' }),
  ]);

  expect([...matching.monthlyProfitCents]).toEqual([[2026 * 12 + 2, 1000]]);
});

test('reports the unpaired quantity of a buy', () => {
  const { trades, roundTrips } = matchTrades([buildBuy(1, 300), buildSell(1.1, 100)]);

  expect(findTradePairs(roundTrips, trades[0]).openQty).toBe(200);
});

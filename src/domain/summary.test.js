import { buildBuy, buildPosition, buildSell, toTimestamp } from '../../test/ledgerBuilders';
import { isLastPriceStale, summarizeSecurity, sumTrades } from './summary';

function buildSummary(options) {
  const { security, trades } = buildPosition(options);
  return summarizeSecurity(security, sumTrades(trades));
}

test('profit is sells less buys and fees, plus the holding value', () => {
  const trades = [buildBuy(0.948, 200, { fee: 1 }), buildSell(1.052, 100, { fee: 2 })];

  expect(buildSummary({ trades }).profitCents).toBe(10_520 - 18_960 - 300 + 10_520);
});

describe('valuation price', () => {
  test('is the typed last price', () => {
    expect(buildSummary({ lastPrice: 1.02, trades: [buildBuy(0.9, 100)] }).valuationPriceMilli).toBe(1020);
  });

  test('is otherwise the price of the latest trade by time', () => {
    const trades = [buildBuy(0.9, 100, { at: '2026-03-05' }), buildBuy(1, 100, { at: '2026-03-02' })];

    expect(buildSummary({ trades }).valuationPriceMilli).toBe(900);
  });

  test('is null with neither price', () => {
    expect(buildSummary()).toMatchObject({ valuationPriceMilli: null, valuationLevelIndex: null });
  });
});

describe('average cost', () => {
  test('weights buys by quantity and includes their fees', () => {
    expect(buildSummary({ trades: [buildBuy(1, 900), buildBuy(2, 100, { fee: 5 })] }).averageCostMilli).toBe(1105);
  });

  test('is unchanged by a sell', () => {
    expect(buildSummary({ trades: [buildBuy(1, 200), buildSell(1.5, 100, { fee: 5 })] }).averageCostMilli).toBe(1000);
  });

  test('is null with no holding', () => {
    expect(buildSummary({ trades: [buildBuy(1, 100), buildSell(1.5, 100)] }).averageCostMilli).toBeNull();
  });
});

describe('diluted cost', () => {
  test('can be negative after a profitable sell', () => {
    expect(buildSummary({ trades: [buildBuy(1, 200), buildSell(3, 100)] }).dilutedCostMilli).toBe(-1000);
  });

  test('restarts when the holding reaches 0', () => {
    const trades = [buildBuy(1, 100), buildSell(1.5, 100), buildBuy(2, 200)];

    expect(buildSummary({ trades }).dilutedCostMilli).toBe(2000);
  });
});

describe('return', () => {
  const trades = [buildBuy(1, 100), buildSell(1.5, 100)];

  test('divides by the capital', () => {
    expect(buildSummary({ capital: 1000, trades }).returnBasisPoints).toBe(500);
  });

  test('divides by the peak outlay if the capital is 0', () => {
    expect(buildSummary({ trades }).returnBasisPoints).toBe(5000);
  });

  test('is null if both are 0', () => {
    expect(buildSummary().returnBasisPoints).toBeNull();
  });
});

test.each([
  ['2026-03-03 23:59', false],
  ['2026-03-04 00:00', true],
])('a price typed on 3 March is stale for a trade at %s: %s', (tradeTime, expected) => {
  const security = { lastPrice: 1, lastPriceAt: toTimestamp('2026-03-03 00:30') };

  expect(isLastPriceStale(security, toTimestamp(tradeTime))).toBe(expected);
});

import { buildBuy, buildPosition, buildSell } from '../../test/ledgerBuilders';
import { computeHoldingAfter, computeSellableQty, findHoldingError } from './holding';

describe('computeSellableQty', () => {
  test('does not count the sell against itself', () => {
    const { trades } = buildPosition({ trades: [buildBuy(1, 300), buildSell(1, 200)] });

    expect(computeSellableQty(trades, trades[1])).toBe(300);
  });

  test('reserves the shares that a later sell needs', () => {
    const { trades } = buildPosition({
      trades: [buildBuy(1, 300), buildSell(1, 1), buildSell(1, 200), buildBuy(1, 900)],
    });

    expect(computeSellableQty(trades, trades[1])).toBe(100);
  });

  test('is 0 before the first buy', () => {
    const { trades } = buildPosition({ trades: [buildSell(1, 100), buildBuy(1, 300)] });

    expect(computeSellableQty(trades, trades[0])).toBe(0);
  });
});

describe('findHoldingError', () => {
  test('accepts a sell of the whole holding', () => {
    const { trades } = buildPosition({ trades: [buildBuy(1, 100), buildSell(1, 100)] });

    expect(findHoldingError(trades, trades[1])).toBeNull();
  });

  test('reports the sellable quantity for an oversized sell', () => {
    const { trades } = buildPosition({ trades: [buildBuy(1, 100), buildSell(1, 200)] });

    expect(findHoldingError(trades, trades[1])).toMatchObject({
      code: 'sellExceedsHolding',
      values: { sellableQty: 100 },
    });
  });

  test('names the sell that a changed buy leaves uncovered', () => {
    const { trades } = buildPosition({ trades: [buildBuy(1, 100), buildSell(1, 200), buildBuy(1, 500)] });

    expect(findHoldingError(trades, trades[0])).toMatchObject({
      code: 'negativeHolding',
      values: { tradedAt: trades[1].tradedAt },
    });
  });
});

test('computes the holding directly after a trade', () => {
  const { trades } = buildPosition({ trades: [buildBuy(1, 300), buildSell(1, 200), buildBuy(1, 900)] });

  expect(computeHoldingAfter(trades, trades[1])).toBe(100);
});

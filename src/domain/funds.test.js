import { computeAssetAllocation, computeCapitalUsagePercent, computeShortfallCents } from './funds';

function allocateAssets(holdingValues, cashCents) {
  const summaries = holdingValues.map((holdingValueCents, index) => ({ security: { id: index }, holdingValueCents }));
  return computeAssetAllocation(summaries, {
    cashCents,
    holdingValueCents: holdingValues.reduce((sum, value) => sum + value),
  });
}

describe('computeAssetAllocation', () => {
  test('groups the holdings beyond the five largest as other', () => {
    const { slices } = allocateAssets([1, 70, 60, 2, 50, 40, 30], 0);

    expect(slices.map((slice) => `${slice.kind} ${slice.valueCents}`)).toEqual([
      'holding 70',
      'holding 60',
      'holding 50',
      'holding 40',
      'holding 30',
      'other 3',
    ]);
  });

  test('gives negative cash no slice', () => {
    expect(allocateAssets([300, 100], -50).slices.map((slice) => slice.sharePermille)).toEqual([750, 250]);
  });

  test('has no slice if there are no assets', () => {
    expect(allocateAssets([0], 0)).toEqual({ slices: [], holdingSharePermille: 0 });
  });
});

test.each([
  [500, 800, 0],
  [500, 200, 300],
  [500, -100, 600],
  [0, -100, 0],
])('the shortfall for %i cents required and %i in cash is %i', (requiredCashCents, cashCents, expectedCents) => {
  expect(computeShortfallCents({ requiredCashCents, cashCents })).toBe(expectedCents);
});

test('capital usage is 0% once sells have returned more than buys cost', () => {
  expect(computeCapitalUsagePercent({ outlayCents: -500, capitalCents: 1000 })).toBe(0);
});

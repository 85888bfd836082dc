import * as fc from 'fast-check';

import { gridArbitrary } from '../../test/arbitraries';
import { SECURITY_VALUES } from '../../test/ledgerBuilders';
import {
  buildGridLevels,
  computeCashRequirement,
  findNearestLevel,
  getLevel,
  isOppositeSide,
  isOutOfGrid,
} from './grid';

const GRID_LEVELS = buildGridLevels({ startPrice: 1, stepPct: 5, levels: 3 });

describe('buildGridLevels', () => {
  test('lists prices from the highest sell level to the lowest buy level', () => {
    expect(GRID_LEVELS.map((level) => level.priceMilli)).toEqual([1150, 1100, 1050, 1000, 950, 900, 850]);
  });

  test('rounds 1.010 less 5% up to 0.960', () => {
    const gridLevels = buildGridLevels({ startPrice: 1.01, stepPct: 5, levels: 1 });

    expect(getLevel(gridLevels, -1).priceMilli).toBe(960);
  });

  test('omits buy levels whose price is not above 0', () => {
    const gridLevels = buildGridLevels({ startPrice: 1, stepPct: 25, levels: 6 });

    expect(gridLevels.at(-1)).toEqual({ levelIndex: -3, priceMilli: 250 });
  });
});

describe('findNearestLevel', () => {
  test.each([
    [925, -1],
    [975, 0],
    [1075, 1],
  ])('assigns the midpoint %i to level %i, nearer the starting price', (priceMilli, expectedLevelIndex) => {
    expect(findNearestLevel(GRID_LEVELS, priceMilli).levelIndex).toBe(expectedLevelIndex);
  });

  test('assigns a price outside the grid to the outermost level', () => {
    expect(findNearestLevel(GRID_LEVELS, 10).levelIndex).toBe(-3);
  });

  test('chooses the innermost of several levels with one price', () => {
    const gridLevels = buildGridLevels({ startPrice: 0.1, stepPct: 0.1, levels: 12 });

    expect(findNearestLevel(gridLevels, 99).levelIndex).toBe(-6);
  });

  test('agrees with an exhaustive search', () => {
    fc.assert(
      fc.property(gridArbitrary, fc.integer({ min: 1, max: 40_000 }), (grid, priceMilli) => {
        const gridLevels = buildGridLevels(grid);
        const getDistance = (level) => Math.abs(level.priceMilli - priceMilli);
        const [expectedLevel] = [...gridLevels].sort(
          (left, right) =>
            getDistance(left) - getDistance(right) || Math.abs(left.levelIndex) - Math.abs(right.levelIndex),
        );

        expect(findNearestLevel(gridLevels, priceMilli)).toBe(expectedLevel);
      }),
    );
  });
});

test.each([
  [849, true],
  [850, false],
  [1150, false],
  [1151, true],
])('isOutOfGrid(%i) is %s for a grid from 850 to 1150', (priceMilli, expected) => {
  expect(isOutOfGrid(GRID_LEVELS, priceMilli)).toBe(expected);
});

test.each([
  ['buy', 1, true],
  ['buy', 0, false],
  ['buy', -1, false],
  ['sell', 1, false],
  ['sell', 0, false],
  ['sell', -1, true],
])('isOppositeSide of a %s on level %i is %s', (side, levelIndex, expected) => {
  expect(isOppositeSide({ side, levelIndex })).toBe(expected);
});

describe('computeCashRequirement', () => {
  test('sums the amount and default fee of each lower level', () => {
    const requirement = computeCashRequirement({ ...SECURITY_VALUES, minFee: 5 }, -1);

    expect(requirement).toEqual({ requiredCashCents: 9000 + 500 + 8500 + 500, lowerLevelCount: 2 });
  });

  test('is 0 at the lowest level', () => {
    expect(computeCashRequirement(SECURITY_VALUES, -3).requiredCashCents).toBe(0);
  });
});

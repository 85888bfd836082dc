import * as fc from 'fast-check';

import { sumBy } from '@/lib/collections';

import { ledgerArbitrary, positionArbitrary } from '../../test/arbitraries';
import { selectFunds, selectLevelStats, selectProfitSeries, selectProfitSources, selectSummary } from './selectors';

const assertForPositions = (predicate) => fc.assert(fc.property(positionArbitrary, predicate));
const assertForFunds = (predicate) => fc.assert(fc.property(ledgerArbitrary.map(selectFunds), predicate));

describe('for any security', () => {
  test('the three profit sources sum to the cumulative profit', () => {
    assertForPositions((position) => {
      const { gridProfitCents, intradayProfitCents, openLotProfitCents } = selectProfitSources(position);

      expect(gridProfitCents + intradayProfitCents + openLotProfitCents).toBe(selectSummary(position).profitCents);
    });
  });

  test('the profit series ends at the cumulative profit', () => {
    assertForPositions((position) => {
      expect(selectProfitSeries(position).at(-1)?.profitCents ?? 0).toBe(selectSummary(position).profitCents);
    });
  });

  test('the trigger counts sum to the trade count', () => {
    assertForPositions((position) => {
      expect(sumBy(selectLevelStats(position), (levelStat) => levelStat.triggerCount)).toBe(position.trades.length);
    });
  });

  test('the open lots sum to the holding', () => {
    assertForPositions((position) => {
      expect(sumBy(selectLevelStats(position), (levelStat) => levelStat.openQty)).toBe(
        selectSummary(position).holdingQty,
      );
    });
  });
});

describe('for any ledger', () => {
  test('total profit is total assets less total invested', () => {
    assertForFunds(({ totals }) => {
      expect(totals.profitCents).toBe(totals.assetsCents - totals.capitalCents);
    });
  });

  test.each(['assetsCents', 'profitCents', 'cashCents'])("the securities' %s sum to the total", (fieldName) => {
    assertForFunds(({ summaries, totals }) => {
      expect(sumBy(summaries, (summary) => summary[fieldName])).toBe(totals[fieldName]);
    });
  });

  test('the profit series ends at the total profit', () => {
    assertForFunds(({ profitSeries, totals }) => {
      expect(profitSeries.at(-1)?.profitCents ?? 0).toBe(totals.profitCents);
    });
  });

  test('the months sum to the closed profit', () => {
    assertForFunds(({ monthlyProfit, profitSources }) => {
      const closedProfitCents = profitSources.gridProfitCents + profitSources.intradayProfitCents;

      expect(sumBy(monthlyProfit, (month) => month.profitCents)).toBe(closedProfitCents);
    });
  });

  test('archived securities change only the archived count', () => {
    fc.assert(
      fc.property(ledgerArbitrary, (positions) => {
        const activeFunds = selectFunds(positions.filter((position) => !position.security.archived));

        expect({ ...selectFunds(positions), archivedCount: 0 }).toEqual(activeFunds);
      }),
    );
  });
});

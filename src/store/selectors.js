// Derived figures, memoized by reference. Passes over trades are keyed by the trades array, so a change to one
// security, or to a price or capital, repeats no pass over other trades.

import { computeAssetAllocation, sumFunds, sumMonthlyProfit, sumProfitSources } from '@/domain/funds';
import { computeLevelStats } from '@/domain/grid';
import { applyLastPrice, buildTradeProfitSeries, sumProfitSeries } from '@/domain/profitSeries';
import { computeProfitSources, matchRoundTrips, sumClosedProfitByTrade } from '@/domain/roundTrips';
import { summarizeSecurity, sumTrades } from '@/domain/summary';
import { groupTradesByDay } from '@/domain/trades';
import { memoizeByReference } from '@/lib/memoize';

const getTradeTotals = memoizeByReference(sumTrades);
const getTradingDays = memoizeByReference(groupTradesByDay);
const getTradeSeries = memoizeByReference((trades) => buildTradeProfitSeries(getTradingDays(trades)));
const getMatching = memoizeByReference((trades) => matchRoundTrips(getTradingDays(trades)));
const getClosedProfits = memoizeByReference(sumClosedProfitByTrade);

export const selectTradeTotals = (position) => getTradeTotals(position.trades);

export const selectMatching = (position) => getMatching(position.trades);

export const selectClosedProfits = (position) => getClosedProfits(selectMatching(position).roundTrips);

export const selectSummary = memoizeByReference((position) =>
  summarizeSecurity(position.security, selectTradeTotals(position)),
);

export const selectProfitSeries = memoizeByReference((position) =>
  applyLastPrice(getTradeSeries(position.trades), selectSummary(position)),
);

export const selectProfitSources = (position) =>
  computeProfitSources(selectSummary(position), selectMatching(position));

export const selectLevelStats = memoizeByReference((position) =>
  computeLevelStats(selectSummary(position).gridLevels, position.trades, selectMatching(position).openLots),
);

export const selectActivePositions = memoizeByReference((positions) =>
  positions.filter((position) => !position.security.archived),
);

export const selectArchivedPositions = memoizeByReference((positions) =>
  positions.filter((position) => position.security.archived),
);

export const selectFundsTotals = memoizeByReference((positions) =>
  sumFunds(selectActivePositions(positions).map(selectSummary)),
);

/** Returns everything that the funds panel shows. Archived securities are excluded. */
export const selectFunds = memoizeByReference((positions) => {
  const activePositions = selectActivePositions(positions);
  const summaries = activePositions.map(selectSummary);
  const totals = selectFundsTotals(positions);
  return {
    summaries,
    totals,
    allocation: computeAssetAllocation(summaries, totals),
    profitSeries: sumProfitSeries(activePositions.map(selectProfitSeries)),
    profitSources: sumProfitSources(activePositions.map(selectProfitSources)),
    monthlyProfit: sumMonthlyProfit(activePositions.map((position) => selectMatching(position).monthlyProfitCents)),
    archivedCount: positions.length - activePositions.length,
  };
});

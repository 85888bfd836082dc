import { sumBy, sumFields } from '@/lib/collections';

import { multiplyDivide } from './money';
import { computeBalances } from './summary';

const MAX_NAMED_HOLDING_COUNT = 5;

/** Returns the totals over `summaries`. `capitalCents` is the total invested. */
export function sumFunds(summaries) {
  const totals = sumFields(summaries, [
    'capitalCents',
    'totalBuyCents',
    'totalSellCents',
    'totalFeeCents',
    'outlayCents',
    'peakOutlayCents',
    'holdingValueCents',
    'requiredCashCents',
  ]);
  return { ...totals, ...computeBalances(totals) };
}

export function sumProfitSources(profitSourcesList) {
  return sumFields(profitSourcesList, ['gridProfitCents', 'intradayProfitCents', 'openLotProfitCents']);
}

/** Sums Maps of month number to cents into `{ monthNumber, profitCents }` entries in month order. */
export function sumMonthlyProfit(monthlyProfitMaps) {
  const totalCentsByMonth = new Map();
  for (const monthlyProfitCents of monthlyProfitMaps) {
    monthlyProfitCents.forEach((profitCents, monthNumber) => {
      totalCentsByMonth.set(monthNumber, (totalCentsByMonth.get(monthNumber) ?? 0) + profitCents);
    });
  }
  return [...totalCentsByMonth]
    .map(([monthNumber, profitCents]) => ({ monthNumber, profitCents }))
    .sort((left, right) => left.monthNumber - right.monthNumber);
}

/** Returns the cash to add before every lower level can be bought. It is 0 when no lower level is left. */
export function computeShortfallCents({ requiredCashCents, cashCents }) {
  return requiredCashCents === 0 ? 0 : Math.max(requiredCashCents - cashCents, 0);
}

/** Returns the outlay as a whole percentage of the capital, or null if the capital is 0. */
export function computeCapitalUsagePercent({ outlayCents, capitalCents }) {
  return capitalCents === 0 ? null : multiplyDivide(Math.max(outlayCents, 0), 100, capitalCents);
}

/**
 * Returns the pie's slices: the largest holdings in list order, the rest as `other`, then `cash` if it is positive.
 * Shares are in thousandths of the slices' total.
 */
export function computeAssetAllocation(summaries, { cashCents, holdingValueCents }) {
  const largestSummaries = [...summaries]
    .sort((left, right) => right.holdingValueCents - left.holdingValueCents)
    .slice(0, MAX_NAMED_HOLDING_COUNT);
  const holdingSlices = summaries
    .filter((summary) => largestSummaries.includes(summary))
    .map((summary) => ({ kind: 'holding', security: summary.security, valueCents: summary.holdingValueCents }));
  const slices = [
    ...holdingSlices,
    { kind: 'other', valueCents: holdingValueCents - sumBy(holdingSlices, (slice) => slice.valueCents) },
    { kind: 'cash', valueCents: cashCents },
  ].filter((slice) => slice.valueCents > 0);

  const totalCents = sumBy(slices, (slice) => slice.valueCents);
  return {
    slices: slices.map((slice) => ({ ...slice, sharePermille: multiplyDivide(slice.valueCents, 1000, totalCents) })),
    holdingSharePermille: totalCents === 0 ? 0 : multiplyDivide(holdingValueCents, 1000, totalCents),
  };
}

import { formatPrice, formatSignedPercent } from '@/lib/numberFormat';
import { getProfitTone } from '@/theme';

import { createFormulaBuilders } from '../common/createFormulaBuilders';

/**
 * Returns the FormulaSheet content of each funds figure, by figure name. `describePart(summary)` returns one
 * security's part of the figure as `{ value, tone, detail }`.
 */
export function buildFundsFormulas(totals, t, formatters) {
  const { formatMoney, formatSignedMoney, formatQty } = formatters;
  const { buildMoneyTerm, describeFigure, describeReturn } = createFormulaBuilders(t, formatters);

  return {
    totalAssets: {
      ...describeFigure('totalAssets'),
      terms: [
        buildMoneyTerm('', 'cash', totals.cashCents),
        buildMoneyTerm('+', 'holdingValue', totals.holdingValueCents),
      ],
      result: formatMoney(totals.assetsCents),
      describePart: (summary) => ({ value: formatMoney(summary.assetsCents) }),
    },
    totalProfit: {
      ...describeFigure('totalProfit'),
      terms: [
        buildMoneyTerm('', 'totalAssets', totals.assetsCents),
        buildMoneyTerm('−', 'totalInvested', totals.capitalCents),
      ],
      result: formatSignedMoney(totals.profitCents),
      resultTone: getProfitTone(totals.profitCents),
      describePart: ({ profitCents }) => ({ value: formatSignedMoney(profitCents), tone: getProfitTone(profitCents) }),
    },
    overallReturn: {
      ...describeFigure('overallReturn'),
      ...describeReturn(totals, { profitName: 'totalProfit', capitalName: 'totalInvested' }),
      describePart: ({ profitCents, returnDivisorCents, returnBasisPoints }) => ({
        value: formatSignedPercent(returnBasisPoints),
        tone: getProfitTone(returnBasisPoints),
        detail: `${formatSignedMoney(profitCents)} ÷ ${formatMoney(returnDivisorCents)}`,
      }),
    },
    totalInvested: {
      ...describeFigure('totalInvested'),
      terms: [buildMoneyTerm('', 'capitalSum', totals.capitalCents)],
      result: formatMoney(totals.capitalCents),
      describePart: (summary) => ({ value: formatMoney(summary.capitalCents) }),
    },
    cash: {
      ...describeFigure('cash'),
      terms: [
        buildMoneyTerm('', 'totalInvested', totals.capitalCents),
        buildMoneyTerm('−', 'totalBought', totals.totalBuyCents),
        buildMoneyTerm('+', 'totalSold', totals.totalSellCents),
        buildMoneyTerm('−', 'fees', totals.totalFeeCents),
      ],
      result: formatMoney(totals.cashCents),
      describePart: (summary) => ({ value: formatMoney(summary.cashCents) }),
    },
    holdingValue: {
      ...describeFigure('holdingValue'),
      terms: [buildMoneyTerm('', 'holdingValueSum', totals.holdingValueCents)],
      result: formatMoney(totals.holdingValueCents),
      describePart: ({ holdingValueCents, holdingQty, valuationPriceMilli }) => ({
        value: formatMoney(holdingValueCents),
        detail: `${formatQty(holdingQty)} × ${formatPrice(valuationPriceMilli)}`,
      }),
    },
  };
}

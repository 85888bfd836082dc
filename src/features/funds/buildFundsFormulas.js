import { formatPrice, formatSignedPercent } from '@/lib/numberFormat';
import { getProfitTone } from '@/theme';

import { createTermBuilders } from '../common/createTermBuilders';

/**
 * Returns the FormulaSheet content of each funds figure, by figure name. `describePart(summary)` returns one
 * security's part of the figure as `{ value, tone, detail }`.
 */
export function buildFundsFormulas(totals, t, { formatMoney, formatSignedMoney, formatQty }) {
  const { buildTerm, buildMoneyTerm, describeFigure } = createTermBuilders(t, formatMoney);
  const hasCapital = totals.capitalCents > 0;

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
      terms: [
        buildTerm('', 'totalProfit', formatSignedMoney(totals.profitCents)),
        buildMoneyTerm('÷', hasCapital ? 'totalInvested' : 'peakOutlay', totals.returnDivisorCents),
      ],
      result: formatSignedPercent(totals.returnBasisPoints),
      resultTone: getProfitTone(totals.returnBasisPoints),
      note: hasCapital ? undefined : t('formulas.peakOutlayNote'),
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

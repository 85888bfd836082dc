import { formatPrice } from '@/lib/numberFormat';
import { getProfitTone } from '@/theme';

import { createFormulaBuilders } from '../../common/createFormulaBuilders';

/** Returns the FormulaSheet content of each summary figure, by figure name. */
export function buildSecurityFormulas(summary, t, formatters) {
  const { formatMoney, formatSignedMoney, formatQty } = formatters;
  const { buildTerm, buildMoneyTerm, describeFigure, describeReturn } = createFormulaBuilders(t, formatters);
  const sellFeeCents = summary.totalFeeCents - summary.buyFeeCents;
  const netBuyCents = summary.totalBuyCents + summary.buyFeeCents;
  const holdingText = formatQty(summary.holdingQty);

  return {
    profit: {
      ...describeFigure('cumulativeProfit'),
      terms: [
        buildMoneyTerm('', 'totalSold', summary.totalSellCents),
        buildMoneyTerm('−', 'totalBought', summary.totalBuyCents),
        buildMoneyTerm('−', 'fees', summary.totalFeeCents),
        buildMoneyTerm('+', 'holdingValue', summary.holdingValueCents),
      ],
      result: formatSignedMoney(summary.profitCents),
      resultTone: getProfitTone(summary.profitCents),
    },
    return: {
      ...describeFigure('return'),
      ...describeReturn(summary, { profitName: 'cumulativeProfit', capitalName: 'capital' }),
    },
    holding: {
      ...describeFigure('holding'),
      terms: [
        buildTerm('', 'boughtQty', formatQty(summary.boughtQty)),
        buildTerm('−', 'soldQty', formatQty(summary.boughtQty - summary.holdingQty)),
      ],
      result: holdingText,
    },
    holdingValue: {
      ...describeFigure('holdingValue'),
      terms: [
        buildTerm('', 'holding', holdingText),
        buildTerm('×', 'lastPrice', formatPrice(summary.valuationPriceMilli)),
      ],
      result: formatMoney(summary.holdingValueCents),
      note: summary.security.lastPrice === null ? t('formulas.tradePriceNote') : undefined,
    },
    averageCost: {
      ...describeFigure('averageCost'),
      terms: [
        buildMoneyTerm('', 'averageCostBasis', summary.averageCostBasisCents),
        buildTerm('÷', 'holding', holdingText),
      ],
      result: formatPrice(summary.averageCostMilli),
      note: t('formulas.averageCostNote'),
    },
    dilutedCost: {
      ...describeFigure('dilutedCost'),
      terms: [
        buildMoneyTerm('', 'dilutedCostBasis', summary.dilutedCostBasisCents),
        buildTerm('÷', 'holding', holdingText),
      ],
      result: formatPrice(summary.dilutedCostMilli),
      note: t('formulas.dilutedCostNote'),
    },
    totalBought: {
      ...describeFigure('totalBought'),
      terms: [buildMoneyTerm('', 'cashPaid', netBuyCents), buildMoneyTerm('−', 'buyFees', summary.buyFeeCents)],
      result: formatMoney(summary.totalBuyCents),
    },
    totalSold: {
      ...describeFigure('totalSold'),
      terms: [
        buildMoneyTerm('', 'cashReceived', summary.totalSellCents - sellFeeCents),
        buildMoneyTerm('+', 'sellFees', sellFeeCents),
      ],
      result: formatMoney(summary.totalSellCents),
    },
  };
}

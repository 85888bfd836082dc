import { formatSignedPercent } from '@/lib/numberFormat';
import { getProfitTone } from '@/theme';

/** Returns the builders of FormulaSheet content. `name` is a key of the `figures` and `formulas` translations. */
export function createFormulaBuilders(t, { formatMoney, formatSignedMoney }) {
  const buildTerm = (operator, name, value) => ({ operator, label: t(`figures.${name}`), value });
  const buildMoneyTerm = (operator, name, cents) => buildTerm(operator, name, formatMoney(cents));
  const describeFigure = (name) => ({ title: t(`figures.${name}`), description: t(`formulas.${name}`) });

  /** `totals` is a security's summary or the funds totals. */
  function describeReturn(totals, { profitName, capitalName }) {
    const hasCapital = totals.capitalCents > 0;
    return {
      terms: [
        buildTerm('', profitName, formatSignedMoney(totals.profitCents)),
        buildMoneyTerm('÷', hasCapital ? capitalName : 'peakOutlay', totals.returnDivisorCents),
      ],
      result: formatSignedPercent(totals.returnBasisPoints),
      resultTone: getProfitTone(totals.returnBasisPoints),
      note: hasCapital ? undefined : t('formulas.peakOutlayNote'),
    };
  }

  return { buildTerm, buildMoneyTerm, describeFigure, describeReturn };
}

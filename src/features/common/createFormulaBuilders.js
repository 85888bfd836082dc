/** Returns the builders of FormulaSheet content. `name` is a key of the `figures` and `formulas` translations. */
export function createTermBuilders(t, formatMoney) {
  const buildTerm = (operator, name, value) => ({ operator, label: t(`figures.${name}`), value });
  return {
    buildTerm,
    buildMoneyTerm: (operator, name, cents) => buildTerm(operator, name, formatMoney(cents)),
    describeFigure: (name) => ({ title: t(`figures.${name}`), description: t(`formulas.${name}`) }),
  };
}

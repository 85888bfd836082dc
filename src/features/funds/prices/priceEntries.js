// An entry is one security's `{ lastPrice, capital }` in the Update prices form.

import { sumFunds } from '@/domain/funds';
import { parseNumber } from '@/domain/input/parseNumber';
import { FIELD_RULES } from '@/domain/limits';
import { toMilli } from '@/domain/money';
import { summarizeSecurity } from '@/domain/summary';
import { formatPriceInput } from '@/lib/numberFormat';
import { selectSummary, selectTradeTotals } from '@/store/selectors';

export function buildEntryTexts(position) {
  const { valuationPriceMilli, security } = selectSummary(position);
  return { lastPrice: formatPriceInput(valuationPriceMilli), capital: String(security.capital || '') };
}

/** Returns the security fields that the parsed entry changes, or null. An undefined value changes nothing. */
export function findEntryChanges(position, { lastPrice, capital }) {
  const { valuationPriceMilli, security } = selectSummary(position);
  const isPriceCleared = lastPrice === null && security.lastPrice !== null;
  const isPriceTyped = typeof lastPrice === 'number' && toMilli(lastPrice) !== valuationPriceMilli;
  const changes = {};
  if (isPriceCleared || isPriceTyped) changes.lastPrice = lastPrice;
  if (capital !== undefined && capital !== security.capital) changes.capital = capital;
  return Object.keys(changes).length > 0 ? changes : null;
}

/** Returns the funds totals with the valid parts of `entryTexts` applied. It makes no pass over trades. */
export function previewFundsTotals(positions, entryTexts, decimalMark) {
  const summaries = positions.map((position, index) => {
    const parseField = (fieldName) =>
      parseNumber(entryTexts[index][fieldName], FIELD_RULES[fieldName], decimalMark).value;
    const changes = findEntryChanges(position, { lastPrice: parseField('lastPrice'), capital: parseField('capital') });
    return changes
      ? summarizeSecurity({ ...position.security, ...changes }, selectTradeTotals(position))
      : selectSummary(position);
  });
  return sumFunds(summaries);
}

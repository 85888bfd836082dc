import { toCents, toMilli } from '@/domain/money';
import { formatPrice } from '@/lib/numberFormat';

/** Returns the sentences that say what Merge adds, updates and leaves. */
export function describeMerge(plan, t, { formatRecordCounts }) {
  function describeCounts(key, securityCount, tradeCount) {
    if (securityCount > 0 && tradeCount > 0)
      return t(key, { records: formatRecordCounts({ securityCount, tradeCount }) });
    if (securityCount > 0) return t(key, { records: t('counts.securities', { count: securityCount }) });
    return tradeCount > 0 && t(key, { records: t('counts.trades', { count: tradeCount }) });
  }

  return [
    describeCounts('backup.mergeAdds', plan.addedSecurityCount, plan.addedTradeCount),
    describeCounts('backup.mergeUpdates', plan.updatedSecurityCount, plan.updatedTradeCount),
    plan.unchangedTradeCount > 0 && t('backup.mergeUnchanged', { count: plan.unchangedTradeCount }),
    t('backup.mergeKeeps'),
  ]
    .filter(Boolean)
    .join(t('common.sentenceSeparator'));
}

/** Returns one line for a changed grid and one for a changed capital, each with the old and the new values. */
export function describeStrategyChange(
  { storedSecurity, security, isGridChanged, isCapitalChanged },
  t,
  { formatMoney },
) {
  const formatGrid = ({ startPrice, stepPct, levels }) =>
    t('backup.grid', { price: formatPrice(toMilli(startPrice)), stepPct, count: levels });
  const formatCapital = ({ capital }) => formatMoney(toCents(capital));
  return [
    isGridChanged && t('backup.gridChange', { before: formatGrid(storedSecurity), after: formatGrid(security) }),
    isCapitalChanged &&
      t('backup.capitalChange', { before: formatCapital(storedSecurity), after: formatCapital(security) }),
  ]
    .filter(Boolean)
    .join('\n');
}

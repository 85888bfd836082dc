import { hasSameGrid } from '@/domain/grid';
import { LedgerError } from '@/domain/LedgerError';
import { createPosition, findCapacityError, findPosition, replaceSecurity } from '@/domain/position';

import { buildTradeChanges } from './buildTradeChanges';
import { mergeSecurities } from './mergeSecurities';
import { mergeTrades } from './mergeTrades';

/**
 * Validates `ledgerFile`, from `parseLedgerFile`, against `storedPositions`; Replace passes an empty array.
 * Returns the resulting `positions` with the figures for a preview. The plan can be applied only if `error` is null.
 */
export function planImport(ledgerFile, storedPositions) {
  const importedAt = new Date().toISOString();
  const storedSecurities = storedPositions.map((position) => position.security);

  const securityMerge = mergeSecurities(storedSecurities, ledgerFile.rowsByType, importedAt);
  const basePositions = securityMerge.securities.map((security, index) =>
    index < storedPositions.length ? replaceSecurity(storedPositions[index], security) : createPosition(security, []),
  );
  const comparison = buildTradeChanges({
    tradeRows: ledgerFile.rowsByType.trade,
    positions: basePositions,
    resolveSecurity: securityMerge.resolveSecurity,
    importedAt,
  });
  const tradeMerge = mergeTrades(basePositions, comparison.changes);

  const { positions, acceptedChanges } = tradeMerge;
  const updatedTradeCount = acceptedChanges.filter((change) => change.storedTrade).length;
  const tradeCount = acceptedChanges.length + comparison.unchangedTradeCount;
  const hasValidRecord = securityMerge.fileSecurityIds.size > 0 || tradeCount > 0;
  return {
    positions,
    error: hasValidRecord ? findCapacityError(positions) : new LedgerError('noValidRecords'),
    securityCount: new Set([...securityMerge.fileSecurityIds, ...comparison.fileSecurityIds]).size,
    tradeCount,
    addedSecurityCount: positions.length - storedPositions.length,
    updatedSecurityCount: storedSecurities.filter((security, index) => security !== positions[index].security).length,
    addedTradeCount: acceptedChanges.length - updatedTradeCount,
    updatedTradeCount,
    unchangedTradeCount: comparison.unchangedTradeCount,
    skippedRows: [ledgerFile, securityMerge, comparison, tradeMerge]
      .flatMap((stage) => stage.skippedRows)
      .sort((left, right) => left.rowNumber - right.rowNumber),
  };
}

/** Returns each security of `storedPositions` whose grid or capital differs in `positions`. */
export function listStrategyChanges(storedPositions, positions) {
  return storedPositions.flatMap(({ security: storedSecurity }) => {
    const security = findPosition(positions, storedSecurity.id)?.security ?? storedSecurity;
    const isGridChanged = !hasSameGrid(storedSecurity, security);
    const isCapitalChanged = storedSecurity.capital !== security.capital;
    return isGridChanged || isCapitalChanged ? { storedSecurity, security, isGridChanged, isCapitalChanged } : [];
  });
}

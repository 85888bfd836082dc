import { buildSecurity } from '@/domain/position';
import { groupItems, hasEqualFields } from '@/lib/collections';

import { createCellError } from './columns';
import { deriveId } from './deriveId';

/** Returns a function from a row to `{ securityId }` or `{ error }`, matching by id and otherwise by code. */
function createSecurityResolver(securitiesById) {
  const securitiesByCode = groupItems(securitiesById.values(), (security) => security.code);

  return ({ securityId, code }) => {
    if (securityId === '') {
      const matches = securitiesByCode.get(code) ?? [];
      if (matches.length === 1) return { securityId: matches[0].id };
      return {
        error: createCellError(matches.length > 1 ? 'ambiguousCode' : 'unknownSecurity', 'code', code),
      };
    }
    const security = securitiesById.get(securityId);
    if (!security) return { error: createCellError('unknownSecurity', 'securityId', securityId) };
    if (security.code !== code && securitiesByCode.has(code)) {
      return { error: createCellError('conflictingCode', 'code', code) };
    }
    return { securityId: security.id };
  };
}

/**
 * Applies the file's `security`, `last_price` and `archived` rows to `storedSecurities`. Returns every security in
 * list order; one that the file leaves unchanged keeps its identity. `fileSecurityIds` are those that the rows name.
 */
export function mergeSecurities(storedSecurities, rowsByType, importedAt) {
  const securitiesById = new Map(storedSecurities.map((security) => [security.id, security]));
  const rowNumbersById = new Map();
  const skippedRows = [];

  function updateSecurity(id, changes) {
    const security = securitiesById.get(id);
    if (hasEqualFields(security, changes, Object.keys(changes))) return;
    securitiesById.set(id, { ...security, ...changes, updatedAt: importedAt });
  }

  function applySecurityRow({ rowNumber, securityId, code, values }) {
    const matches = securityId ? [] : [...securitiesById.values()].filter((security) => security.code === code);
    const id = securityId || (matches[0]?.id ?? deriveId(`security|${code}`));
    if (matches.length > 1 || rowNumbersById.has(id)) {
      const error = securityId
        ? createCellError('repeatedId', 'securityId', securityId)
        : createCellError('ambiguousCode', 'code', code);
      skippedRows.push({ rowNumber, error });
      return;
    }
    rowNumbersById.set(id, rowNumber);
    if (securitiesById.has(id)) updateSecurity(id, values);
    else securitiesById.set(id, buildSecurity(values, { id, createdAt: importedAt }));
  }

  // Rows with an id come first, so that a match by code does not depend on row order.
  rowsByType.security.filter((row) => row.securityId !== '').forEach(applySecurityRow);
  rowsByType.security.filter((row) => row.securityId === '').forEach(applySecurityRow);

  const resolveSecurity = createSecurityResolver(securitiesById);
  const fileSecurityIds = new Set(rowNumbersById.keys());
  for (const row of [...rowsByType.last_price, ...rowsByType.archived]) {
    const { securityId, error } = resolveSecurity(row);
    if (error) {
      skippedRows.push({ rowNumber: row.rowNumber, error });
      continue;
    }
    fileSecurityIds.add(securityId);
    if (row.recordType === 'archived') {
      updateSecurity(securityId, { archived: true });
    } else if (row.values.tradedAt >= (securitiesById.get(securityId).lastPriceAt ?? '')) {
      updateSecurity(securityId, { lastPrice: row.values.price, lastPriceAt: row.values.tradedAt });
    }
  }

  const allSecurities = [...securitiesById.values()];
  const addedSecurities = allSecurities
    .slice(storedSecurities.length)
    .sort((left, right) => rowNumbersById.get(left.id) - rowNumbersById.get(right.id));
  const securities = [...allSecurities.slice(0, storedSecurities.length), ...addedSecurities];
  return { securities, fileSecurityIds, resolveSecurity, skippedRows };
}

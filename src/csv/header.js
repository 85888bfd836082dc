import { toHalfWidth } from '@/domain/input/toHalfWidth';
import { LedgerError } from '@/domain/LedgerError';

import { COLUMN_NAMES } from './columns';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 65_536;
const MIN_KNOWN_COLUMN_COUNT = 2;
const REQUIRED_COLUMNS = Object.values(COLUMN_NAMES);

/** Returns a column name or record type in lower case, with underscores for spaces. */
export function normalizeName(cell) {
  return toHalfWidth(cell).replace(/"/g, '').trim().toLowerCase().replace(/\s+/g, '_');
}

function countKnownColumns(cells) {
  const columnNames = cells.map(normalizeName);
  return REQUIRED_COLUMNS.filter((columnName) => columnNames.includes(columnName)).length;
}

/** Returns the delimiter that yields the most known column names in a line near the start of `text`, and that count. */
export function detectDelimiter(text) {
  let bestMatch = { delimiter: null, knownColumnCount: 0 };
  for (const line of text.slice(0, HEADER_SEARCH_LENGTH).match(/[^\r\n]+/g) ?? []) {
    for (const delimiter of DELIMITERS) {
      const knownColumnCount = countKnownColumns(line.split(delimiter));
      if (knownColumnCount > bestMatch.knownColumnCount) bestMatch = { delimiter, knownColumnCount };
    }
    if (bestMatch.knownColumnCount === REQUIRED_COLUMNS.length) break;
  }
  if (bestMatch.knownColumnCount < MIN_KNOWN_COLUMN_COUNT) throw new LedgerError('missingHeader');
  return bestMatch;
}

/**
 * Finds the first row with `knownColumnCount` known names. Returns its index, its width and each field's cell index.
 * Throws a LedgerError for a missing or repeated column.
 */
export function readHeader(rows, knownColumnCount) {
  const rowIndex = rows.findIndex((cells) => countKnownColumns(cells) >= knownColumnCount);
  if (rowIndex === -1) throw new LedgerError('missingHeader');
  const columnNames = rows[rowIndex].map(normalizeName);

  const missingColumns = REQUIRED_COLUMNS.filter((name) => !columnNames.includes(name));
  if (missingColumns.length > 0) throw new LedgerError('missingColumns', { columns: missingColumns.join(', ') });
  const repeatedColumn = REQUIRED_COLUMNS.find((name) => columnNames.indexOf(name) !== columnNames.lastIndexOf(name));
  if (repeatedColumn) throw new LedgerError('repeatedColumn', { column: repeatedColumn });

  const cellIndexes = Object.fromEntries(
    Object.entries(COLUMN_NAMES).map(([fieldName, columnName]) => [fieldName, columnNames.indexOf(columnName)]),
  );
  return { rowIndex, cellIndexes, columnCount: columnNames.findLastIndex((name) => name !== '') + 1 };
}

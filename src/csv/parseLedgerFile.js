import {
  createFieldError,
  createLastPriceRowSchema,
  createSecuritySchema,
  createTradeSchema,
} from '@/domain/input/schemas';
import { LedgerError } from '@/domain/LedgerError';

import { createCellError } from './columns';
import { detectDelimiter, readHeader } from './header';
import { splitRows } from './splitRows';
import { decodeTextCell } from './textCells';

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new LedgerError('notUtf8');
  }
}

function hasText(cell) {
  return cell.trim() !== '';
}

/** Returns a function from a row's cells to `{ rowNumber, error }` or to the row's identifiers and validated values. */
function createRowParser({ cellIndexes, columnCount }, decimalMark) {
  const describeRecord = (schema) => ({ schema, fieldNames: Object.keys(schema.shape) });
  const recordFormats = new Map([
    ['security', describeRecord(createSecuritySchema(decimalMark))],
    ['trade', describeRecord(createTradeSchema(decimalMark))],
    ['last_price', describeRecord(createLastPriceRowSchema(decimalMark))],
  ]);

  function readCell(cells, fieldName) {
    const cell = cells[cellIndexes[fieldName]] ?? '';
    return decodeTextCell(fieldName === 'note' ? cell : cell.trim());
  }

  return (cells, rowNumber) => {
    const extraCell = cells.length > columnCount && cells.slice(columnCount).find(hasText);
    if (extraCell) return { rowNumber, error: { code: 'extraCells', values: { cellText: extraCell } } };

    const recordTypeText = readCell(cells, 'recordType');
    const row = {
      rowNumber,
      recordType: recordTypeText.toLowerCase().replace(' ', '_'),
      securityId: readCell(cells, 'securityId'),
      code: readCell(cells, 'code'),
      tradeId: readCell(cells, 'tradeId'),
      values: null,
    };
    if (row.recordType === 'archived') return row;

    const recordFormat = recordFormats.get(row.recordType);
    if (!recordFormat) {
      return { rowNumber, error: createCellError({ code: 'invalidRecordType' }, 'recordType', recordTypeText) };
    }
    const input = {};
    for (const fieldName of recordFormat.fieldNames) input[fieldName] = readCell(cells, fieldName);
    const result = recordFormat.schema.safeParse(input);
    if (!result.success) {
      const [{ path, message }] = result.error.issues;
      const [fieldName] = path;
      return { rowNumber, error: createCellError(createFieldError(fieldName, message), fieldName, input[fieldName]) };
    }
    row.values = result.data;
    return row;
  };
}

/**
 * Parses a CSV file and validates each row on its own. Returns the valid rows by record type, and `skippedRows` as
 * `{ rowNumber, error }`. Throws a LedgerError if the file as a whole is unusable.
 */
export function parseLedgerFile(bytes) {
  const text = decodeUtf8(bytes);
  const { delimiter, knownColumnCount } = detectDelimiter(text);
  const cellRows = splitRows(text, delimiter);
  const header = readHeader(cellRows, knownColumnCount);
  const parseRow = createRowParser(header, delimiter === ';' ? ',' : '.');

  const rowsByType = { security: [], trade: [], last_price: [], archived: [] };
  const skippedRows = [];
  for (let rowIndex = header.rowIndex + 1; rowIndex < cellRows.length; rowIndex += 1) {
    if (!cellRows[rowIndex].some(hasText)) continue;
    const row = parseRow(cellRows[rowIndex], rowIndex + 1);
    if (row.error) skippedRows.push(row);
    else rowsByType[row.recordType].push(row);
  }
  return { rowsByType, skippedRows };
}

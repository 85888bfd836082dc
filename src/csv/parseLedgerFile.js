import {
  createLastPriceRowParsers,
  createSecurityParsers,
  createTradeParsers,
  TRADE_AMOUNT_CHECK,
} from '@/domain/input/fieldParsers';
import { LedgerError } from '@/domain/LedgerError';

import { createCellError } from './columns';
import { detectDelimiter, normalizeName, readHeader } from './header';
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
  const listFields = (parsers) => Object.entries(parsers).map(([fieldName, parseField]) => ({ fieldName, parseField }));
  const fieldsByRecordType = new Map([
    ['security', listFields(createSecurityParsers(decimalMark))],
    ['trade', listFields(createTradeParsers(decimalMark))],
    ['last_price', listFields(createLastPriceRowParsers(decimalMark))],
    ['archived', []],
  ]);

  function readCell(cells, fieldName) {
    const cell = cells[cellIndexes[fieldName]] ?? '';
    return decodeTextCell(fieldName === 'note' ? cell : cell.trim());
  }

  function buildError(cells, { fieldName, errorCode }) {
    return createCellError(errorCode, fieldName, readCell(cells, fieldName));
  }

  return (cells, rowNumber) => {
    const extraCell = cells.length > columnCount && cells.slice(columnCount).find(hasText);
    if (extraCell) return { rowNumber, error: { code: 'extraCells', values: { cellText: extraCell } } };

    const recordTypeText = readCell(cells, 'recordType');
    const recordType = fieldsByRecordType.has(recordTypeText) ? recordTypeText : normalizeName(recordTypeText);
    const fields = fieldsByRecordType.get(recordType);
    if (!fields) return { rowNumber, error: createCellError('invalidRecordType', 'recordType', recordTypeText) };

    // An unquoted "100,000" shifts a security's later values right, where each would still be a valid number.
    const tradeId = readCell(cells, 'tradeId');
    if (recordType === 'security' && tradeId !== '') {
      return { rowNumber, error: createCellError('shiftedCells', 'tradeId', tradeId) };
    }

    const values = {};
    for (const { fieldName, parseField } of fields) {
      const { value, errorCode } = parseField(readCell(cells, fieldName));
      if (errorCode) return { rowNumber, error: buildError(cells, { fieldName, errorCode }) };
      values[fieldName] = value;
    }
    if (recordType === 'trade' && !TRADE_AMOUNT_CHECK.isSatisfied(values)) {
      return { rowNumber, error: buildError(cells, TRADE_AMOUNT_CHECK) };
    }
    return {
      rowNumber,
      recordType,
      values,
      securityId: readCell(cells, 'securityId'),
      code: readCell(cells, 'code'),
      tradeId,
    };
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

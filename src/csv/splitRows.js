import { LedgerError } from '@/domain/LedgerError';

function findIndexOrEnd(text, character, startIndex) {
  const index = text.indexOf(character, startIndex);
  return index === -1 ? text.length : index;
}

/** Returns a function that reads the row at `startIndex` cell by cell, honouring RFC 4180 quotes. */
function createQuotedRowReader(text, delimiter) {
  const quotedCellPattern = new RegExp(` *"([^"]*(?:""[^"]*)*)" *(?=[${delimiter}\\r\\n]|$)`, 'y');
  const plainCellPattern = new RegExp(`[^${delimiter}\\r\\n]*`, 'y');

  return (startIndex, rowNumber) => {
    const cells = [];
    let endIndex = startIndex - 1;
    do {
      quotedCellPattern.lastIndex = plainCellPattern.lastIndex = endIndex + 1;
      const plainCell = plainCellPattern.exec(text)[0];
      const quotedMatch = plainCell.includes('"') && quotedCellPattern.exec(text);
      if (quotedMatch) {
        cells.push(quotedMatch[1].replace(/""/g, '"'));
        endIndex = quotedCellPattern.lastIndex;
      } else {
        // Typed text such as `"first" fill` is literal; an opening quote with no partner is not.
        const isUnclosed = plainCell[0] === '"' && plainCell.split('"').length % 2 === 0;
        if (isUnclosed) throw new LedgerError('unclosedQuote', { rowNumber: String(rowNumber) });
        cells.push(plainCell);
        endIndex = plainCellPattern.lastIndex;
      }
    } while (text[endIndex] === delimiter);
    return { cells, endIndex };
  };
}

/**
 * Splits `text` into rows of cells. Rows end with CRLF, LF or CR. Empty rows are kept, so a row's index + 1 is the
 * number that a spreadsheet shows. Throws a LedgerError for an unclosed quote.
 */
export function splitRows(text, delimiter) {
  const readQuotedRow = createQuotedRowReader(text, delimiter);
  const rows = [];
  // Each index is searched again only after the cursor passes it, which keeps the scan linear.
  let lineFeedIndex = -1;
  let carriageReturnIndex = -1;
  let quoteIndex = -1;

  let cursor = 0;
  while (cursor < text.length) {
    if (lineFeedIndex < cursor) lineFeedIndex = findIndexOrEnd(text, '\n', cursor);
    if (carriageReturnIndex < cursor) carriageReturnIndex = findIndexOrEnd(text, '\r', cursor);
    if (quoteIndex < cursor) quoteIndex = findIndexOrEnd(text, '"', cursor);

    const lineEndIndex = Math.min(lineFeedIndex, carriageReturnIndex);
    const { cells, endIndex } =
      quoteIndex < lineEndIndex
        ? readQuotedRow(cursor, rows.length + 1)
        : { cells: text.slice(cursor, lineEndIndex).split(delimiter), endIndex: lineEndIndex };
    rows.push(cells);
    cursor = endIndex + (text[endIndex] === '\r' && text[endIndex + 1] === '\n' ? 2 : 1);
  }
  return rows;
}

// A spreadsheet evaluates such text as a formula or drops its leading zeros, unless an apostrophe precedes it.
const NEEDS_APOSTROPHE = /^(?:[=+\-@\t\r']|0\d+$)/;
const TEXT_FORMULA = /^="([^"]*)"$/;
const NEEDS_QUOTES = /[",;\t\r\n]/;

/** Returns `text` as an RFC 4180 cell that a spreadsheet keeps as text. */
export function encodeTextCell(text) {
  if (text === '') return text;
  const escapedText = NEEDS_APOSTROPHE.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(escapedText) ? `"${escapedText.replace(/"/g, '""')}"` : escapedText;
}

/** Returns the text of an unquoted `cell`, without the apostrophe that export adds or a `="…"` wrapper. */
export function decodeTextCell(cell) {
  if (cell[0] === "'" && NEEDS_APOSTROPHE.test(cell.slice(1))) return cell.slice(1);
  if (cell[0] === '=') return TEXT_FORMULA.exec(cell)?.[1] ?? cell;
  return cell;
}

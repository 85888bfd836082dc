import { Buffer } from 'node:buffer';

import * as fc from 'fast-check';

import { LedgerError } from '@/domain/LedgerError';

import {
  buildCsv,
  buildSecurityRow,
  buildTradeRow,
  formatError,
  getExportedContent,
  listSkippedRows,
  planCsvImport,
} from '../../test/csvHelpers';

const CLEAN_CSV = buildCsv([
  buildSecurityRow({ code: '000001' }),
  buildTradeRow({ code: '000001', tradeId: 'a', price: 0.948, fee: 0.25 }),
  buildTradeRow({ code: '000001', tradeId: 'b', side: 'sell', price: 1.052, tradedAt: '2026-03-03 10:00' }),
]);
const CLEAN_LINES = CLEAN_CSV.trimEnd().split('\r\n');

const mapCells = (transform) => CLEAN_LINES.map((line) => transform(line.split(',')).join(',')).join('\n');

function getRefusalMessage(content) {
  try {
    planCsvImport(content);
    return null;
  } catch (error) {
    if (!(error instanceof LedgerError)) throw error;
    return formatError(error);
  }
}

test.each([
  ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
  ['LF line endings', CLEAN_LINES.join('\n')],
  ['CR line endings', CLEAN_LINES.join('\r')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['title rows', `我的网格账本\ncode, name; price\n\n${CLEAN_CSV}`],
  ['empty rows', CLEAN_LINES.join('\n\n,, ,\n')],
  ['reordered columns', mapCells((cells) => cells.toReversed())],
  ['an extra column', mapCells((cells) => ['broker', ...cells])],
  ['every cell quoted', mapCells((cells) => cells.map((cell) => `"${cell}"`))],
  ['no trailing empty cells', CLEAN_CSV.replace(/,+\r/g, '\r')],
  [
    'headers in another case with spaces',
    CLEAN_CSV.replace(CLEAN_LINES[0], (header) => header.toUpperCase().replaceAll('_', ' ')),
  ],
  ['record types and sides in another case', CLEAN_CSV.replaceAll('\ntrade', '\nTrade').replace('sell', ' SELL ')],
  ['full-width letters', CLEAN_CSV.replaceAll('\ntrade', '\nｔｒａｄｅ').replace('buy', 'ＢＵＹ')],
  ['Chinese sides', CLEAN_CSV.replace('buy', '买入').replace('sell', '卖出')],
  ['rows in reverse order', [CLEAN_LINES[0], ...CLEAN_LINES.slice(1).toReversed()].join('\n')],
  ['codes as text formulas', CLEAN_CSV.replaceAll('000001', '="000001"')],
])('a file with %s gives the same ledger as the clean file', (_description, text) => {
  const expectedContent = getExportedContent(planCsvImport(CLEAN_CSV).positions);

  const plan = planCsvImport(text);

  expect(plan).toMatchObject({ tradeCount: 2, skippedRows: [] });
  expect(getExportedContent(plan.positions)).toEqual(expectedContent);
});

test.each([
  ['GBK text', Buffer.from([0xb8, 0xf1, 0xd5, 0xcb]), 'CSV UTF-8'],
  ['no content', '', 'no header row'],
  ['no header', CLEAN_LINES.slice(1).join('\n'), 'no header row'],
  ['a missing column', CLEAN_CSV.replace('qty', 'amount'), 'no column named qty'],
  ['a repeated column', CLEAN_CSV.replace('note', 'note,price'), 'more than one column named price'],
  ['an unclosed quote in the last row', buildCsv([buildSecurityRow(), buildTradeRow({ note: '"open' })]), 'row 3'],
  [
    'an unclosed quote before a quoted cell',
    buildCsv([buildTradeRow({ note: '"open' }), buildTradeRow({ note: '"a, b"' })]),
    'row 2',
  ],
])('a file with %s is refused', (_description, content, expectedText) => {
  expect(getRefusalMessage(content)).toContain(expectedText);
});

test.each([
  [{ price: -1 }, 'price must be greater than 0 (found -1)'],
  [{ qty: 1.5 }, 'qty must be a whole number (found 1.5)'],
  [{ qty: '' }, 'qty is required'],
  [{ side: 'hold' }, 'side must be buy or sell (found hold)'],
  [{ price: '"1,395"' }, 'price can be read two ways; write it without a thousands separator (found 1,395)'],
  [{ recordType: 'dividend' }, 'record_type must be security, trade, last_price or archived (found dividend)'],
  [{ note: 'first,second' }, 'there is a value beyond the last column (found second)'],
])('a trade row with %j is skipped', (overrides, expectedReason) => {
  const plan = planCsvImport(buildCsv([buildSecurityRow(), buildTradeRow(overrides)]));

  expect(listSkippedRows(plan)).toEqual([`row 3: ${expectedReason}`]);
});

test('skips a security row whose columns are shifted by an unquoted thousands separator', () => {
  const plan = planCsvImport(buildCsv([buildSecurityRow({ capital: '100,000' })]));

  expect(listSkippedRows(plan)).toEqual([expect.stringContaining('row 2: trade_id must be empty in a security row')]);
});

test('numbers rows as a spreadsheet does, across title rows and multi-line cells', () => {
  const text = `Title\n\n${buildCsv([buildSecurityRow(), buildTradeRow({ note: '"a\nb"' }), buildTradeRow({ price: 0 })])}`;

  expect(planCsvImport(text).skippedRows[0].rowNumber).toBe(6);
});

test.each(['"first" fill', '5" screen', "'tis cheap"])('keeps the typed note %s as it is', (note) => {
  const { positions } = planCsvImport(buildCsv([buildSecurityRow(), buildTradeRow({ note })]));

  expect(positions[0].trades[0].note).toBe(note);
});

describe('gives a result or a translated refusal', () => {
  test('for arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 300 }), (bytes) => {
        expect(getRefusalMessage(bytes)).toMatch(/^The file/);
      }),
    );
  });

  test('for a clean file with arbitrary edits', () => {
    const editArbitrary = fc.tuple(
      fc.nat(CLEAN_CSV.length),
      fc.nat(8),
      fc.oneof(fc.constantFrom('"', ',', '\r', '\n', ';', '-', '9'), fc.string({ unit: 'binary' })),
    );
    fc.assert(
      fc.property(fc.array(editArbitrary, { maxLength: 4 }), (edits) => {
        const text = edits.reduce(
          (result, [index, deleteCount, insertion]) =>
            result.slice(0, index) + insertion + result.slice(index + deleteCount),
          CLEAN_CSV,
        );

        expect(getRefusalMessage(text) ?? listSkippedRows(planCsvImport(text)).join()).not.toMatch(/errors\.|{{\w+}}/);
      }),
      { numRuns: 2000 },
    );
  });
});

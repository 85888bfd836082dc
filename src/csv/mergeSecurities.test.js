import { buildCsv, buildSecurityRow, buildTradeRow, listSkippedRows, planCsvImport } from '../../test/csvHelpers';
import { buildBuy, buildPosition, toTimestamp } from '../../test/ledgerBuilders';

const planRows = (rows, storedPositions) => planCsvImport(buildCsv(rows), storedPositions);

describe('a row with no security_id', () => {
  test('belongs to the one security with its code', () => {
    const plan = planRows([buildTradeRow({ securityId: '' })], [buildPosition()]);

    expect(plan.positions[0].trades).toHaveLength(1);
  });

  test('is skipped if two securities have its code', () => {
    const plan = planRows([buildTradeRow({ securityId: '' })], [buildPosition(), buildPosition({ id: 'beta' })]);

    expect(listSkippedRows(plan)).toEqual([
      'row 2: code belongs to more than one security, so security_id is needed (found 510300)',
    ]);
  });

  test('updates the stored security with its code', () => {
    const plan = planRows([buildSecurityRow({ securityId: '', capital: 500 })], [buildPosition()]);

    expect(plan.positions).toMatchObject([{ security: { id: 'alpha', capital: 500 } }]);
  });

  test('adds a security, in file order, if none has its code', () => {
    const plan = planRows([buildSecurityRow({ securityId: '', code: '159915' }), buildSecurityRow()]);

    expect(plan.positions.map((position) => position.security.code)).toEqual(['159915', '510300']);
  });
});

test('skips a repeated security id', () => {
  expect(listSkippedRows(planRows([buildSecurityRow(), buildSecurityRow()]))).toEqual([
    'row 3: security_id is already used by an earlier row (found alpha)',
  ]);
});

test('skips a row whose id and code name different securities', () => {
  const plan = planRows(
    [buildTradeRow({ code: '159915' })],
    [buildPosition(), buildPosition({ id: 'beta', code: '159915' })],
  );

  expect(listSkippedRows(plan)).toEqual(['row 2: code and security_id name different securities (found 159915)']);
});

test('cannot import a file whose only row has no security', () => {
  expect(planRows([buildTradeRow()]).error.code).toBe('noValidRecords');
});

test('reassigns the stored trades when the grid changes', () => {
  const plan = planRows([buildSecurityRow({ stepPct: 10 })], [buildPosition({ trades: [buildBuy(0.9, 100)] })]);

  expect(plan.positions[0].trades[0].levelIndex).toBe(-1);
});

describe('a stored security that is archived and has a last price', () => {
  const storedPosition = buildPosition({ archived: true, lastPrice: 1.1, lastPriceAt: toTimestamp('2026-03-05') });

  test('is unchanged by a file with neither row', () => {
    expect(planRows([buildSecurityRow()], [storedPosition]).positions[0].security).toBe(storedPosition.security);
  });

  test.each([
    ['2026-03-04', 1.1],
    ['2026-03-06', 1.2],
  ])('has the newer price after a last_price row from %s', (tradedAt, expectedPrice) => {
    const plan = planRows([{ recordType: 'last_price', securityId: 'alpha', price: 1.2, tradedAt }], [storedPosition]);

    expect(plan.positions[0].security.lastPrice).toBe(expectedPrice);
  });
});

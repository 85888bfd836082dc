import * as fc from 'fast-check';

import { ledgerArbitrary } from '../../test/arbitraries';
import { getExportedContent, planCsvImport } from '../../test/csvHelpers';
import { buildBuy, buildPosition, toTimestamp } from '../../test/ledgerBuilders';
import { serializeLedger } from './serializeLedger';

test('writes a byte-order mark, the 18 columns and each record type with CRLF', () => {
  const position = buildPosition({
    lastPrice: 0.95,
    lastPriceAt: toTimestamp('2026-03-03 15:05'),
    archived: true,
    trades: [buildBuy(0.9, 100, { fee: 5, note: 'a, "b"' })],
  });

  expect(serializeLedger([position]).split('\r\n')).toEqual([
    '\uFEFFrecord_type,security_id,code,name,start_price,step_pct,shares_per_level,levels,capital,fee_rate,min_fee,trade_id,side,price,qty,fee,traded_at,note',
    'security,alpha,510300,Alpha,1.000,5,100,3,0,0,0,,,,,,,',
    'trade,alpha,510300,Alpha,,,,,,,,alpha-0,buy,0.900,100,5.00,2026-03-02T10:00:00+08:00,"a, ""b"""',
    'last_price,alpha,510300,Alpha,,,,,,,,,,0.950,,,2026-03-03T15:05:00+08:00,',
    'archived,alpha,510300,Alpha,,,,,,,,,,,,,,',
    '',
  ]);
});

test.each(['=1+1', '+1', '-1', '@A1', "'a", '000001'])('keeps the name %s as text with an apostrophe', (name) => {
  expect(serializeLedger([buildPosition({ name })])).toContain(`,'${name},`);
});

test('keeps the milliseconds of an imported time', () => {
  const position = buildPosition({ trades: [buildBuy(1, 100, { at: '2026-03-02 10:00:01.250' })] });

  expect(serializeLedger([position])).toContain('2026-03-02T10:00:01.250+08:00');
});

test('export then Replace reproduces any ledger', () => {
  fc.assert(
    fc.property(ledgerArbitrary, (positions) => {
      const plan = planCsvImport(serializeLedger(positions));

      expect(getExportedContent(plan.positions)).toEqual(getExportedContent(positions));
    }),
  );
});

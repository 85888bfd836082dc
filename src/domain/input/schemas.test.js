import { createSecuritySchema, createTradeSchema } from './schemas';

const SECURITY_INPUT = {
  code: ' 510300 ',
  name: '',
  startPrice: '1',
  stepPct: '5',
  sharesPerLevel: '',
  levels: '',
  capital: '',
  feeRate: '',
  minFee: '',
};
const TRADE_INPUT = { side: 'buy', price: '1', qty: '100', fee: '', tradedAt: '2026-03-02', note: '' };

const parseSecurity = (overrides) => createSecuritySchema('.').safeParse({ ...SECURITY_INPUT, ...overrides });
const parseTrade = (overrides) => createTradeSchema('.').safeParse({ ...TRADE_INPUT, ...overrides });
const listIssues = (result) => result.error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-10T10:00:00+08:00') });
});

test('trims a code', () => {
  expect(parseSecurity().data.code).toBe('510300');
});

test('keeps the spaces around a note', () => {
  expect(parseTrade({ note: ' dip ' }).data.note).toBe(' dip ');
});

test.each([
  [{ code: ' ' }, ['code: required']],
  [{ code: '1234567890123' }, ['code: tooLong']],
  [{ name: '😀'.repeat(30) }, []],
  [{ name: '格'.repeat(31) }, ['name: tooLong']],
])('the security input %j has the issues %j', (overrides, expectedIssues) => {
  expect(listIssues(parseSecurity(overrides))).toEqual(expectedIssues);
});

test.each([
  [{ side: 'hold' }, ['side: invalidSide']],
  [{ price: '100', qty: '1000000' }, []],
  [{ price: '100.001', qty: '1000000' }, ['qty: amountTooLarge']],
  [{ tradedAt: '1989-12-31 23:59' }, ['tradedAt: dateOutOfRange']],
  [{ tradedAt: '2026-03-11 23:59' }, []],
  [{ tradedAt: '2026-03-12 00:00' }, ['tradedAt: dateOutOfRange']],
  [{ tradedAt: '' }, ['tradedAt: required']],
])('the trade input %j has the issues %j on 10 March', (overrides, expectedIssues) => {
  expect(listIssues(parseTrade(overrides))).toEqual(expectedIssues);
});

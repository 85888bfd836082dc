import { buildGridLevels } from '@/domain/grid';
import { buildSecurity, createPosition } from '@/domain/position';
import { buildTrade } from '@/domain/trades';

const CREATED_AT = '2026-03-01T00:00:00.000Z';

/** The security of acceptance check 2: levels from 0.850 to 1.150, no capital and no fees. */
export const SECURITY_VALUES = {
  code: '510300',
  name: 'Alpha',
  startPrice: 1,
  stepPct: 5,
  sharesPerLevel: 100,
  levels: 3,
  capital: 0,
  feeRate: 0,
  minFee: 0,
};

/** Returns the timestamp of `localText`, such as "2026-03-02 09:31", in the tests' time zone, Asia/Shanghai. */
export function toTimestamp(localText) {
  const [date, time = '10:00'] = localText.split(' ');
  return new Date(`${date}T${time}+08:00`).toISOString();
}

function buildTradeValues(side, price, qty, { at, fee = 0, note = '', ...rest } = {}) {
  return { side, price, qty, fee, note, tradedAt: at && toTimestamp(at), ...rest };
}

/** `options` may hold `at`, a local time for `toTimestamp`, and `fee`, `note` and `id`. */
export const buildBuy = (price, qty, options) => buildTradeValues('buy', price, qty, options);
export const buildSell = (price, qty, options) => buildTradeValues('sell', price, qty, options);

/** Trade ids default to "<security id>-<index>", and times to one trade a day from 2 March 2026. */
export function buildPosition({ id = 'alpha', trades = [], ...overrides } = {}) {
  const security = { ...buildSecurity(SECURITY_VALUES, { id, createdAt: CREATED_AT }), ...overrides };
  const gridLevels = buildGridLevels(security);
  const enteredTrades = trades.map((values, index) => {
    const tradedAt = values.tradedAt ?? new Date(Date.UTC(2026, 2, 2 + index, 2)).toISOString();
    return buildTrade(
      { ...values, tradedAt },
      { id: values.id ?? `${id}-${index}`, createdAt: CREATED_AT, security, gridLevels },
    );
  });
  return createPosition(security, enteredTrades);
}

import { COLUMN_NAMES } from './columns';
import { encodeTextCell } from './textCells';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
// The seven columns from start_price to min_fee, or from trade_id to note.
const EMPTY_COLUMN_GROUP = ',,,,,,';

function formatUtcOffset(offsetMinutes) {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Formats `timestamp` as ISO 8601 with the local offset. date-fns is too slow on Hermes to call once per trade. */
function formatLocalTimestamp(timestamp) {
  const date = new Date(timestamp);
  const offsetMinutes = -date.getTimezoneOffset();
  const localText = new Date(date.getTime() + offsetMinutes * 60_000).toISOString();
  const suffix = localText.endsWith('.000Z') ? '.000Z' : 'Z';
  return localText.slice(0, -suffix.length) + formatUtcOffset(offsetMinutes);
}

function formatIdentityColumns({ id, code, name }) {
  return [id, code, name].map(encodeTextCell).join(',');
}

function formatSecurityLine(security, identityColumns) {
  const { startPrice, stepPct, sharesPerLevel, levels, capital, feeRate, minFee } = security;
  const securityColumns = [startPrice.toFixed(3), stepPct, sharesPerLevel, levels, capital, feeRate, minFee].join(',');
  return `security,${identityColumns},${securityColumns},${EMPTY_COLUMN_GROUP}`;
}

function formatTradeLine({ id, side, price, qty, fee, tradedAt, note }, identityColumns) {
  return [
    'trade',
    identityColumns,
    EMPTY_COLUMN_GROUP,
    encodeTextCell(id),
    side,
    price.toFixed(3),
    qty,
    fee.toFixed(2),
    formatLocalTimestamp(tradedAt),
    encodeTextCell(note),
  ].join(',');
}

function formatLastPriceLine({ lastPrice, lastPriceAt }, identityColumns) {
  const priceColumns = `,,${lastPrice.toFixed(3)},,,${formatLocalTimestamp(lastPriceAt)},`;
  return `last_price,${identityColumns},${EMPTY_COLUMN_GROUP},${priceColumns}`;
}

/** Returns the CSV text of `positions`. `orphanTrades` are recovered trades whose security record is unreadable. */
export function serializeLedger(positions, orphanTrades = []) {
  const lines = [BYTE_ORDER_MARK + Object.values(COLUMN_NAMES).join(',')];
  for (const { security, trades } of positions) {
    const identityColumns = formatIdentityColumns(security);
    lines.push(formatSecurityLine(security, identityColumns));
    for (const trade of trades) lines.push(formatTradeLine(trade, identityColumns));
    if (security.lastPrice !== null) lines.push(formatLastPriceLine(security, identityColumns));
    if (security.archived) lines.push(`archived,${identityColumns},${EMPTY_COLUMN_GROUP},${EMPTY_COLUMN_GROUP}`);
  }
  for (const trade of orphanTrades) {
    lines.push(formatTradeLine(trade, formatIdentityColumns({ id: trade.securityId, code: '', name: '' })));
  }
  lines.push('');
  return lines.join(LINE_END);
}

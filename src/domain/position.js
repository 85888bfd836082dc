// A position is one security with its trades: `enteredTrades` in entry order and `trades` in time order.
// Positions are immutable, so derived figures can be memoized by reference.

import { sumBy } from '@/lib/collections';

import { buildGridLevels, getLevel, hasSameGrid, reassignLevels } from './grid';
import { findHoldingError } from './holding';
import { LedgerError } from './LedgerError';
import { MAX_SECURITY_COUNT, MAX_TRADE_COUNT } from './limits';
import { sortTradesByTime } from './trades';

export function buildSecurity(values, { id, createdAt }) {
  return { id, ...values, lastPrice: null, lastPriceAt: null, archived: false, createdAt, updatedAt: createdAt };
}

export function getSecurityTitle(security) {
  return security.name || security.code;
}

export function createPosition(security, enteredTrades) {
  return { security, enteredTrades, trades: sortTradesByTime(enteredTrades) };
}

/** Returns `position` with `security`. The trade arrays keep their identity unless the grid changes. */
export function replaceSecurity(position, security) {
  if (hasSameGrid(position.security, security)) return { ...position, security };
  return createPosition(security, reassignLevels(position.enteredTrades, security));
}

export function appendTrade({ security, enteredTrades, trades }, trade) {
  const isBackdated = trades.length > 0 && trade.tradedAt < trades.at(-1).tradedAt;
  if (isBackdated) return createPosition(security, enteredTrades.concat(trade));
  return { security, enteredTrades: enteredTrades.concat(trade), trades: trades.concat(trade) };
}

/** Replaces the trade that has `trade.id`. It keeps its index in the entry order. */
export function replaceTrade({ security, enteredTrades }, trade) {
  const nextTrades = enteredTrades.map((enteredTrade) => (enteredTrade.id === trade.id ? trade : enteredTrade));
  return createPosition(security, nextTrades);
}

export function removeTrade({ security, enteredTrades }, tradeId) {
  const nextTrades = enteredTrades.filter((trade) => trade.id !== tradeId);
  return createPosition(security, nextTrades);
}

export function findPosition(positions, securityId) {
  return positions.find((position) => position.security.id === securityId);
}

export function findTrade(position, tradeId) {
  return position.trades.findLast((trade) => trade.id === tradeId);
}

/** Like `findPosition`, but throws a LedgerError if there is no match. */
export function getPosition(positions, securityId) {
  const position = findPosition(positions, securityId);
  if (!position) throw new LedgerError('recordNotFound', { securityId });
  return position;
}

/** Like `findTrade`, but throws a LedgerError if there is no match. */
export function getTrade(position, tradeId) {
  const trade = findTrade(position, tradeId);
  if (!trade) throw new LedgerError('recordNotFound', { tradeId });
  return trade;
}

/** Returns whether every trade is on a level of the grid, and the holding is never negative. */
export function isPositionConsistent({ security, trades }) {
  const gridLevels = buildGridLevels(security);
  return trades.every((trade) => getLevel(gridLevels, trade.levelIndex)) && findHoldingError(trades) === null;
}

export function countRecords(positions) {
  return { securityCount: positions.length, tradeCount: sumBy(positions, (position) => position.trades.length) };
}

/** Returns a LedgerError if `positions` exceeds the security or trade limit, otherwise null. */
export function findCapacityError(positions) {
  const { securityCount, tradeCount } = countRecords(positions);
  if (securityCount > MAX_SECURITY_COUNT) return new LedgerError('tooManySecurities', { max: MAX_SECURITY_COUNT });
  if (tradeCount > MAX_TRADE_COUNT) return new LedgerError('tooManyTrades', { max: MAX_TRADE_COUNT });
  return null;
}

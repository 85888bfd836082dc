import { getDayStart } from './calendar';
import { computeTradeAmountCents } from './trades';

/** A null criterion matches every trade. `dayRange` is `{ firstDayNumber, lastDayNumber }`, inclusive. */
export const EMPTY_TRADE_FILTER = { side: null, levelIndex: null, dayRange: null };

export function isFilterActive({ side, levelIndex, dayRange }) {
  return side !== null || levelIndex !== null || dayRange !== null;
}

export function filterTrades(trades, filter) {
  if (!isFilterActive(filter)) return trades;
  const { side, levelIndex, dayRange } = filter;
  const startTime = dayRange && getDayStart(dayRange.firstDayNumber).toISOString();
  const endTime = dayRange && getDayStart(dayRange.lastDayNumber + 1).toISOString();
  return trades.filter(
    (trade) =>
      (side === null || trade.side === side) &&
      (levelIndex === null || trade.levelIndex === levelIndex) &&
      (dayRange === null || (trade.tradedAt >= startTime && trade.tradedAt < endTime)),
  );
}

export function sumAmountsBySide(trades) {
  const amountCentsBySide = { buy: 0, sell: 0 };
  for (const trade of trades) amountCentsBySide[trade.side] += computeTradeAmountCents(trade);
  return amountCentsBySide;
}

import { useMemo } from 'react';

import { filterTrades, isFilterActive } from '@/domain/tradeFilter';
import { groupTradesByDay } from '@/domain/trades';
import { selectClosedProfits, selectSummary } from '@/store/selectors';
import { SPACING } from '@/theme';

import { FilterTotals } from './FilterTotals';
import { NoMatchView, NoTradesView } from './HistoryMessages';
import { TradeFilterBar } from './TradeFilterBar';
import { DayTitle, TradeRow } from './TradeRow';

function buildDayItems(position, trades) {
  const { gridLevels } = selectSummary(position);
  const closedProfits = selectClosedProfits(position);
  return groupTradesByDay([...trades].reverse()).flatMap(({ dayNumber, trades: dayTrades }) => [
    { type: 'day', key: `day:${dayNumber}`, Component: DayTitle, props: { dayNumber }, gap: SPACING.cardGap },
    ...dayTrades.map((trade, index) => {
      const isLast = index === dayTrades.length - 1;
      const props = { trade, gridLevels, closedProfitCents: closedProfits.get(trade), isFirst: index === 0, isLast };
      return { type: 'trade', key: `trade:${trade.id}`, Component: TradeRow, props, gap: isLast ? SPACING.cardGap : 0 };
    }),
  ]);
}

/** Returns `buildItems()`, which lists the Trades tab as DetailList items, newest first, up to `visibleTradeCount`. */
export function useTradeHistoryItems(position, { tradeFilter, visibleTradeCount, updateTradeFilter }) {
  const matchingTrades = useMemo(() => filterTrades(position.trades, tradeFilter), [position.trades, tradeFilter]);

  function buildItems() {
    if (position.trades.length === 0) {
      return [{ type: 'noTrades', Component: NoTradesView, props: { securityId: position.security.id } }];
    }
    const filterItem = {
      type: 'filters',
      Component: TradeFilterBar,
      props: { position, filter: tradeFilter, onChange: updateTradeFilter },
    };
    if (matchingTrades.length === 0) {
      return [filterItem, { type: 'noMatch', Component: NoMatchView, props: { onChangeFilter: updateTradeFilter } }];
    }
    const totalsItem = {
      type: 'totals',
      Component: FilterTotals,
      props: { trades: matchingTrades },
      gap: SPACING.cardGap,
    };
    const dayItems = buildDayItems(position, matchingTrades.slice(-visibleTradeCount));
    return isFilterActive(tradeFilter) ? [filterItem, totalsItem, ...dayItems] : [filterItem, ...dayItems];
  }

  return { buildItems, hasMoreTrades: matchingTrades.length > visibleTradeCount };
}

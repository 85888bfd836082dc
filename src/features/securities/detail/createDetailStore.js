import { createStore } from 'zustand/vanilla';

import { EMPTY_TRADE_FILTER } from '@/domain/tradeFilter';

const TRADE_PAGE_SIZE = 100;

/** Creates the view state of one Security Detail screen. `visibleTradeCount` grows as the Trades tab scrolls. */
export function createDetailStore(securityId) {
  const buildFilterState = (tradeFilter) => ({ tradeFilter, visibleTradeCount: TRADE_PAGE_SIZE });

  return createStore((set) => ({
    selectedSecurityId: securityId,
    selectedTab: 'grid',
    ...buildFilterState(EMPTY_TRADE_FILTER),

    selectSecurity: (selectedSecurityId) => set({ selectedSecurityId, ...buildFilterState(EMPTY_TRADE_FILTER) }),
    selectTab: (selectedTab) => set({ selectedTab }),
    updateTradeFilter: (changes) => set((state) => buildFilterState({ ...state.tradeFilter, ...changes })),
    showLevelTrades: (levelIndex) =>
      set({ selectedTab: 'trades', ...buildFilterState({ ...EMPTY_TRADE_FILTER, levelIndex }) }),
    showMoreTrades: () => set((state) => ({ visibleTradeCount: state.visibleTradeCount + TRADE_PAGE_SIZE })),
  }));
}

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { findPosition } from '@/domain/position';

export const LedgerStoreContext = createContext(null);

export function useLedgerState(selector) {
  return useStore(useContext(LedgerStoreContext), selector);
}

export function useLedgerActions() {
  return useLedgerState((state) => state.actions);
}

export function usePositions() {
  return useLedgerState((state) => state.positions);
}

/** Returns the position of `securityId`, or undefined if there is none. */
export function usePosition(securityId) {
  return useLedgerState((state) => findPosition(state.positions, securityId));
}

export function usePreference(name) {
  return useLedgerState((state) => state.settings[name]);
}

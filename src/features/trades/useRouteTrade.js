import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { findTrade } from '@/domain/position';
import { usePosition } from '@/store/hooks';

/** Returns the position and the trade that the route names. Either is undefined if it does not exist. */
export function useRouteTrade() {
  const { securityId, tradeId } = useLocalSearchParams();
  const position = usePosition(securityId);
  const trade = useMemo(() => position && findTrade(position, tradeId), [position, tradeId]);
  return { position, trade };
}

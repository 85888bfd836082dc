import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { usePositions } from '@/store/hooks';

/**
 * Returns the positions as of the screen's last focus, so that a save elsewhere does not recompute a hidden tab.
 * The navigator's `freezeOnBlur` is unsuitable: with several frozen screens, React 19 can retry them in an endless loop.
 */
export function useFocusedPositions() {
  const positions = usePositions();
  const isFocused = useIsFocused();
  const [focusedPositions, setFocusedPositions] = useState(positions);
  if (isFocused && positions !== focusedPositions) setFocusedPositions(positions);
  return focusedPositions;
}

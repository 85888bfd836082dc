import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PALETTES } from './tokens';

export * from './tokens';

const COMPACT_WIDTH = 360;

/** The value is "light" or "dark". */
export const ColorSchemeContext = createContext('light');

export function useColors() {
  return PALETTES[useContext(ColorSchemeContext)];
}

/** Returns a hook for the style sheet that `buildStyles(colors)` describes in the current colour scheme. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}

/** Returns whether the window is narrow relative to the text size. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}

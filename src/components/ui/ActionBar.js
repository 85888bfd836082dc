import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SIZES, SPACING } from '@/theme';

import { Row } from './Row';

const VERTICAL_PADDING = 10;

/** The bar's height above the keyboard, where no bottom inset applies. */
export const ACTION_BAR_HEIGHT = SIZES.button + 2 * VERTICAL_PADDING;

/** Returns the height that the home indicator adds to the bar. */
export function useActionBarInset() {
  return Math.max(useSafeAreaInsets().bottom - VERTICAL_PADDING, 0);
}

/** A screen's main buttons, pinned above the home indicator. */
export function ActionBar({ isTransparent = false, children }) {
  const styles = useStyles();
  const paddingBottom = VERTICAL_PADDING + useActionBarInset();
  return (
    <Row gap={SPACING.cardGap} style={[styles.bar, !isTransparent && styles.opaque, { paddingBottom }]}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingHorizontal: SPACING.gutter, paddingTop: VERTICAL_PADDING },
  opaque: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));

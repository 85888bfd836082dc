import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '@/theme';

/** The page background, inset below the status bar. */
export function Screen({ hasTopInset = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, hasTopInset && { paddingTop: insets.top }]}>{children}</View>;
}

/** A scrolling column of cards. `hasBottomInset` is for screens with no bar above the home indicator. */
export function ScrollColumn({ hasBottomInset = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.gutter + (hasBottomInset ? insets.bottom : 0);
  return <ScrollView contentContainerStyle={[styles.column, { paddingBottom }]}>{children}</ScrollView>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flexGrow: 1, paddingHorizontal: SPACING.gutter, gap: SPACING.cardGap },
}));

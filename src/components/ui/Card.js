import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from '@/theme';

import { Text } from './Text';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A card with no padding and a divider between its children. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** One row of a RowGroup, for virtualized lists that render each row on its own. */
export function RowGroupItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>{children}</View>;
}

export function CardTitle({ children }) {
  const styles = useStyles();
  return (
    <Text variant="subheading" role="heading" style={styles.cardTitle}>
      {children}
    </Text>
  );
}

export function GroupTitle({ children }) {
  const styles = useStyles();
  return (
    <Text variant="label" tone="secondary" role="heading" style={styles.groupTitle}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.cardPadding, gap: SPACING.cardGap },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  cardTitle: { flexShrink: 1 },
  groupTitle: { paddingTop: 8, paddingHorizontal: 2 },
}));

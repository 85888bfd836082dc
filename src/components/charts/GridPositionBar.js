import { View } from 'react-native';

import { createThemedStyles, useIsCompact } from '@/theme';

const MAX_SPACED_LEVEL_COUNT = 31;

/** One segment per level, lowest price first, with the level at `markedLevelIndex` raised. It is decorative. */
export function GridPositionBar({ gridLevels, markedLevelIndex, isOnTint = false }) {
  const styles = useStyles();
  const isDense = useIsCompact() || gridLevels.length > MAX_SPACED_LEVEL_COUNT;
  return (
    <View aria-hidden style={[styles.bar, isDense && styles.denseBar]}>
      {gridLevels.map(({ levelIndex }) => (
        <View
          key={levelIndex}
          style={[
            styles.segment,
            isOnTint && styles.segmentOnTint,
            levelIndex === 0 && styles.startSegment,
            levelIndex === markedLevelIndex && styles.markedSegment,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexGrow: 1, flexShrink: 1, height: 12, flexDirection: 'row-reverse', alignItems: 'center', gap: 2 },
  denseBar: { gap: 1 },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.border },
  segmentOnTint: { backgroundColor: colors.primaryMuted },
  startSegment: { backgroundColor: colors.chartCash },
  markedSegment: { minWidth: 5, height: 12, backgroundColor: colors.primary },
}));

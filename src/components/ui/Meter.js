import { View } from 'react-native';

import { createThemedStyles, RADII } from '@/theme';

/** A decorative bar filled to `fraction`, which is clamped to the range 0 to 1. */
export function Meter({ fraction, color, height = 6 }) {
  const styles = useStyles();
  const widthPercent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${widthPercent}%`, height, backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexGrow: 1, borderRadius: RADII.pill, backgroundColor: colors.mutedSurface },
  fill: { borderRadius: RADII.pill },
}));

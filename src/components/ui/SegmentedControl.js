import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, MOTION_DURATION_MS, RADII, useColors } from '@/theme';

import { FittedText } from './Text';
import { getExtendedTargetStyle, Touchable } from './Touchable';

const SEGMENT_HEIGHTS = { small: 24, medium: 32, large: 38 };

/** `options` are `{ value, label }`. `fillTone` colours the selected segment; by default it is a raised surface. */
export function SegmentedControl({ options, value, onChange, size = 'medium', fillTone }) {
  const styles = useStyles();
  const colors = useColors();
  const segmentWidthPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedTone = fillTone ? 'onAccent' : 'primary';
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentWidthPercent}%`, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <View style={[styles.track, size === 'small' && styles.smallTrack]}>
      <View role="tablist" style={styles.segments}>
        <Animated.View
          style={[
            styles.indicator,
            { width: `${segmentWidthPercent}%`, backgroundColor: colors[fillTone ?? 'surface'] },
            slideStyle,
          ]}
        />
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={option.value === value}

            style={[styles.segment, getExtendedTargetStyle(SEGMENT_HEIGHTS[size])]}
            onPress={() => onChange(option.value)}
          >
            <FittedText
              variant={size === 'small' ? 'label' : 'body'}
              weight={600}
              tone={option.value === value ? selectedTone : 'secondary'}
            >
              {option.label}
            </FittedText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 3,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
  smallTrack: { minWidth: 166, padding: 2 },
  segments: { flexDirection: 'row' },
  segment: { flex: 1, paddingHorizontal: 2, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADII.control - 3,
    boxShadow: '0 1px 4px rgba(30, 27, 57, 0.14)',
  },
}));

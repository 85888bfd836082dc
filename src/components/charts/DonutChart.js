import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { useColors } from '@/theme';

const RADIUS = 70;
const INNER_RADIUS = 48;

/** `slices` are `{ value, color }` with positive values. `children` are centred in the hole. */
export function DonutChart({ slices, summary, onPressSlice, children }) {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={summary}>
      <PieChart
        donut
        data={slices}
        radius={RADIUS}
        innerRadius={INNER_RADIUS}
        innerCircleColor={colors.surface}
        strokeColor={colors.surface}
        strokeWidth={slices.length > 1 ? 2 : 0}
        onPress={(_slice, index) => onPressSlice(index)}
      />
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: RADIUS - INNER_RADIUS + 10,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

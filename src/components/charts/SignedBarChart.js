import { StyleSheet, View } from 'react-native';

import { getProfitTone, useColors } from '@/theme';

import { FittedText, Touchable } from '../ui';
import { getProfitExtent } from './seriesGeometry';

const PLOT_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;

/** Bars above and below a zero line. `bars` are `{ key, label, description, profitCents }`. */
export function SignedBarChart({ bars, selectedKey, onSelect }) {
  const colors = useColors();
  const { minCents, maxCents } = getProfitExtent(bars);
  const heightPerCent = PLOT_HEIGHT / (maxCents - minCents || 1);
  const zeroY = PLOT_HEIGHT + minCents * heightPerCent;

  return (
    <View style={styles.chart}>
      {bars.map(({ key, label, description, profitCents }) => {
        const isSelected = key === selectedKey;
        const height = Math.max(Math.abs(profitCents) * heightPerCent, MIN_BAR_HEIGHT);
        const barStyle = {
          height,
          top: profitCents < 0 ? zeroY : zeroY - height,
          backgroundColor: colors[getProfitTone(profitCents)],
        };
        return (
          <Touchable
            key={key}
            aria-label={description}
            aria-selected={isSelected}
            style={styles.column}
            onPress={() => onSelect(key)}
          >
            <View style={styles.plot}>
              <View style={[styles.bar, barStyle, !isSelected && styles.unselectedBar]} />
            </View>
            <FittedText
              variant={isSelected ? 'label' : 'caption'}
              tone={isSelected ? 'text' : 'secondary'}
              align="center"
            >
              {label}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -3 },
  column: { flex: 1, gap: 6 },
  plot: { height: PLOT_HEIGHT },
  bar: { position: 'absolute', left: 3, right: 3, borderRadius: 5 },
  unselectedBar: { opacity: 0.32 },
});

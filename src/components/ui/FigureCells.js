import { View } from 'react-native';

import { createThemedStyles, SPACING } from '@/theme';

import { FittedText } from './Text';
import { Touchable } from './Touchable';

/** A row of equal cells, each `{ label, value, tone, onPress }`. */
export function FigureCells({ cells, valueVariant }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {cells.map(({ label, value, tone, onPress }, index) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={label}
            accessible
            aria-label={`${label}, ${value}`}
            style={[styles.cell, index > 0 && styles.dividedCell]}
            onPress={onPress}
          >
            <FittedText variant="caption" tone="secondary">
              {label}
            </FittedText>
            <FittedText variant={valueVariant} tone={tone}>
              {value}
            </FittedText>
          </Cell>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1, paddingLeft: SPACING.cardPadding, paddingRight: 6, paddingVertical: 9, gap: 2 },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));

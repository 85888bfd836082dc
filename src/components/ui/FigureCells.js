import { View } from 'react-native';

import { createThemedStyles, SIZES, SPACING, useIsCompact } from '@/theme';

import { FittedText } from './Text';
import { Touchable } from './Touchable';

const MAX_COLUMN_TEXT_LENGTHS = { compact: 11, regular: 14 };

/** Returns whether any of `figureTexts` would shrink too far to read in a third of the window. */
export function useHasLongFigure(figureTexts) {
  const maxLength = MAX_COLUMN_TEXT_LENGTHS[useIsCompact() ? 'compact' : 'regular'];
  return figureTexts.some((text) => text.length > maxLength);
}

/** Equal columns, each `{ label, value, tone, onPress }`. If a value is long, the columns become rows. */
export function FigureCells({ cells, valueVariant }) {
  const styles = useStyles();
  const isStacked = useHasLongFigure(cells.map((cell) => cell.value));
  const cellStyle = isStacked ? styles.rowCell : styles.columnCell;
  const dividerStyle = isStacked ? styles.topDivider : styles.leftDivider;
  return (
    <View style={!isStacked && styles.columns}>
      {cells.map(({ label, value, tone, onPress }, index) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={label}
            accessible
            aria-label={`${label}, ${value}`}
            style={[cellStyle, index > 0 && dividerStyle]}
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
  columns: { flexDirection: 'row' },
  columnCell: {
    flex: 1,
    paddingLeft: SPACING.cardPadding,
    paddingRight: 6,
    paddingVertical: 9,
    justifyContent: 'space-between',
    gap: 2,
  },
  rowCell: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.cardPadding,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  leftDivider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  topDivider: { borderTopWidth: 1, borderTopColor: colors.border },
}));

import { ScrollView } from 'react-native';

import { createThemedStyles, RADII, SIZES, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { getVerticalHitSlop, Touchable } from './Touchable';

const HIT_SLOP = getVerticalHitSlop(SIZES.chip);

export function Chip({ label, isSelected = false, trailingIcon, ...touchableProps }) {
  const styles = useStyles();
  const tone = isSelected ? 'primary' : 'secondary';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={13} tone={tone} />}
    </Touchable>
  );
}

/** Chips that scroll sideways through the `inset` of their container's padding. Its height includes their hit slop. */
export function ChipScroller({ inset = SPACING.gutter, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.scrollerContent, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: SIZES.chip,
    minWidth: SIZES.touchTarget,
    maxWidth: 220,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0 },
  scrollerContent: { gap: 6, paddingVertical: HIT_SLOP.top },
}));

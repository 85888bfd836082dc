import { View } from 'react-native';

import { createThemedStyles, SIZES, SPACING } from '@/theme';

import { Icon } from './Icon';
import { FittedText, Text } from './Text';
import { Touchable } from './Touchable';

/** The padded frame of a row. With `onPress` it is one button; otherwise screen readers read it as one element. */
export function RowFrame({ onPress, isHighlighted = false, style, ...viewProps }) {
  const styles = useStyles();
  const frameStyle = [styles.frame, isHighlighted && styles.highlighted, style];
  if (onPress) return <Touchable onPress={onPress} style={frameStyle} {...viewProps} />;
  return <View accessible style={frameStyle} {...viewProps} />;
}

export function Chevron() {
  return <Icon name="chevron-forward" size={16} tone="secondary" />;
}

/** A row with a title, an optional subtitle, and optional `leading` and `trailing` elements. */
export function ListRow({
  leading,
  title,

  subtitle,
  trailing,
  hasChevron = false,
  ...frameProps
}) {
  const styles = useStyles();
  return (
    <RowFrame {...frameProps}>
      {leading}
      <View style={styles.titles}>
        <Text weight={leading ? 600 : 500}>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && <Chevron />}
    </RowFrame>
  );
}

/** A row with a label and either the text `value` or `children`. */
export function ValueRow({ label, value, children }) {
  const styles = useStyles();
  return (
    <RowFrame>
      <Text tone="secondary" style={styles.valueLabel}>
        {label}
      </Text>
      <View style={styles.value}>{children ?? <FittedText>{value}</FittedText>}</View>
    </RowFrame>
  );
}

export function RadioRow({ isSelected, ...rowProps }) {
  const icon = (
    <Icon
      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
      size={22}
      tone={isSelected ? 'primary' : 'secondary'}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} isHighlighted={isSelected} leading={icon} {...rowProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  highlighted: { backgroundColor: colors.primaryTint },
  titles: { flex: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', marginLeft: -4 },
  valueLabel: { maxWidth: '55%' },
  value: { flex: 1, alignItems: 'flex-end' },
}));

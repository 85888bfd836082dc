import { StyleSheet, View } from 'react-native';

import { RADII, useColors } from '@/theme';

import { FittedText } from './Text';

/** `variant` is "tinted", "filled", or "inline" for a light badge within a line of caption text. */
export function Badge({ label, tone = 'secondary', variant = 'tinted' }) {
  const colors = useColors();
  const isFilled = variant === 'filled';
  const isInline = variant === 'inline';
  return (
    <View
      style={[styles.badge, isInline && styles.inline, { backgroundColor: colors[isFilled ? tone : `${tone}Tint`] }]}
    >
      <FittedText variant={isInline ? 'caption' : 'label'} tone={isFilled ? 'onAccent' : tone}>
        {label}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
  },
  inline: { minHeight: 16, paddingHorizontal: 6 },
});

import { Pressable, StyleSheet } from 'react-native';

import { SIZES } from '@/theme';

/** Returns the hit slop that extends a control of `height` to the minimum touch target. */
export function getVerticalHitSlop(height) {
  const extension = (SIZES.touchTarget - height) / 2;
  return { top: extension, bottom: extension };
}

/** Returns a style with the same effect, for a control whose parent is no taller; hit slop ends at the parent's edge. */
export function getExtendedTargetStyle(height) {
  const extension = getVerticalHitSlop(height).top;
  return { minHeight: SIZES.touchTarget, marginVertical: -extension, paddingVertical: extension };
}

/** A Pressable that fades while pressed or disabled. */
export function Touchable({ role = 'button', disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});

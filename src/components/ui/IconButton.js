import { createThemedStyles, RADII, SIZES } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_TONES = { surface: 'text', square: 'text', primary: 'onAccent', header: 'onHeader' };

/** `variant` is a key of ICON_TONES. `label` is read by screen readers. */
export function IconButton({ icon, label, variant = 'surface', size = SIZES.iconButton, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      hitSlop={Math.max(SIZES.touchTarget - size, 0) / 2}
      style={[styles.button, styles[variant], { width: size, height: size }]}
      {...touchableProps}
    >
      <Icon name={icon} size={size < SIZES.iconButton ? 16 : 20} tone={ICON_TONES[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { borderRadius: RADII.pill, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  surface: { backgroundColor: colors.surface, borderColor: colors.border },
  square: { backgroundColor: colors.surface, borderColor: colors.border, borderRadius: RADII.control - 2 },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  header: { backgroundColor: colors.headerTile, borderColor: colors.headerTileBorder },
}));

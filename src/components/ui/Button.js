import { ActivityIndicator } from 'react-native';

import { createThemedStyles, RADII, SIZES, useColors } from '@/theme';

import { Icon } from './Icon';
import { FittedText } from './Text';
import { Touchable } from './Touchable';

/** `variant` is "filled", "outlined" or "plain". `isStretched` shares a row's width with the other buttons. */
export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  isBusy = false,
  isStretched = false,
  ...touchableProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const contentTone = variant === 'filled' ? 'onAccent' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors[tone] },
        variant === 'outlined' && styles.outlined,
        isStretched && styles.stretched,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[contentTone]} />}
      {icon && !isBusy && <Icon name={icon} tone={contentTone} />}
      <FittedText variant="subheading" tone={contentTone}>
        {label}
      </FittedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.button,
    paddingHorizontal: 24,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  stretched: { flex: 1, paddingHorizontal: 10 },
}));

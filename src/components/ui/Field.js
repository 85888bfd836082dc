import { View } from 'react-native';

import { createThemedStyles, RADII, SIZES } from '@/theme';

import { Icon } from './Icon';
import { FittedText, Text } from './Text';

export function FieldLabel({ children }) {
  return (
    <FittedText variant="label" tone="secondary" aria-hidden>
      {children}
    </FittedText>
  );
}

export function FieldError({ message }) {
  const styles = useFieldStyles();
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={15} tone="error" />
      <Text variant="label" tone="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 5 },
  box: {
    minHeight: SIZES.field,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    flexDirection: 'row',
    alignItems: 'center',
  },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.error, backgroundColor: colors.surface },
  content: { flex: 1, minWidth: 0, paddingHorizontal: 12, paddingVertical: 10 },
  suffix: { paddingRight: 12 },
  error: { flexShrink: 1, flexDirection: 'row', gap: 4 },
  errorText: { flexShrink: 1 },
}));

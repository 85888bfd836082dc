import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { createThemedStyles, MOTION_DURATION_MS, SPACING } from '@/theme';

import { ACTION_BAR_HEIGHT, useActionBarInset } from './ActionBar';
import { Icon } from './Icon';
import { Text } from './Text';

const CONFIRMATION_DURATION_MS = 2000;
const ERROR_DURATION_MS = 6000;

const ShowToastContext = createContext(null);

/** Returns `showToast({ message, isError })`. */
export function useShowToast() {
  return useContext(ShowToastContext);
}

function Toast({ message, isError }) {
  const styles = useStyles();
  const bottomInset = useActionBarInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.anchor, { bottom: ACTION_BAR_HEIGHT + bottomInset }]}
    >
      <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={styles.animation}>
        <View style={[styles.toast, isError && styles.errorToast]}>
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            size={20}
            tone={isError ? 'onAccent' : 'primaryMuted'}
          />
          <Text weight={600} tone="onAccent" style={styles.message}>
            {message}
          </Text>
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), toast.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: 0, right: 0, padding: SPACING.gutter, pointerEvents: 'none' },
  animation: { alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 11,
    borderRadius: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: colors.text,
    boxShadow: '0 8px 20px rgba(19, 17, 32, 0.28)',
  },
  errorToast: { backgroundColor: colors.error },
  message: { flexShrink: 1 },
}));

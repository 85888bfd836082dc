import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, RADII, useColors } from '@/theme';

import { Text } from './Text';

const RunWithProgressContext = createContext(null);

/**
 * Returns `runWithProgress(label, task)`, which blocks the screen with an indicator until `task` settles.
 * `task` starts after the indicator is drawn, because it may occupy the JavaScript thread for seconds.
 */
export function useRunWithProgress() {
  return useContext(RunWithProgressContext);
}

export function ProgressProvider({ children }) {
  const styles = useStyles();
  const colors = useColors();
  const [progress, setProgress] = useState(null);

  const runWithProgress = useCallback(async (label, task) => {
    await new Promise((resolve) => setProgress({ label, onDrawn: resolve }));
    try {
      return await task();
    } finally {
      setProgress(null);
    }
  }, []);

  useEffect(() => {
    // A timeout that is set in an animation frame fires after that frame is drawn.
    if (progress) requestAnimationFrame(() => setTimeout(progress.onDrawn, 0));
  }, [progress]);

  return (
    <RunWithProgressContext value={runWithProgress}>
      {children}
      {progress && (
        <View aria-modal style={styles.overlay}>
          <View accessible role="progressbar" aria-label={progress.label} aria-live="polite" style={styles.panel}>
            <ActivityIndicator size="large" color={colors.primary} aria-hidden />
            <Text weight={600}>{progress.label}</Text>
          </View>
        </View>
      )}
    </RunWithProgressContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${colors.scrim}66`,
  },
  panel: {
    minWidth: 160,
    padding: 24,
    gap: 14,
    borderRadius: RADII.card,
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
}));

import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useContext, useEffect } from 'react';

import { ProgressProvider, ToastProvider } from '@/components/ui';
import { useLedgerState } from '@/store/hooks';
import { ColorSchemeContext, useColors } from '@/theme';

import { RecoveryScreen } from '../backup/RecoveryScreen';
import { RootStack } from './RootStack';

const FONTS = { PlusJakartaSans_400Regular, PlusJakartaSans_500Medium, PlusJakartaSans_600SemiBold, ...Ionicons.font };

/** Keeps the splash screen until the fonts and the ledger are loaded. No route renders over an unreadable ledger. */
export function RootLayout() {
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const status = useLedgerState((state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = status !== 'loading' && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);

  if (!isReady) return null;
  return (
    <ToastProvider>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ProgressProvider>{status === 'failed' ? <RecoveryScreen /> : <RootStack />}</ProgressProvider>
    </ToastProvider>
  );
}

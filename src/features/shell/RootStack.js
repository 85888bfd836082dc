import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useContext, useMemo } from 'react';

import { usePreference } from '@/store/hooks';
import { ColorSchemeContext, useColors } from '@/theme';

/** A route that is missing from the protected list would open before the disclaimer is accepted. */
export function RootStack() {
  const { background } = useColors();
  const isDark = useContext(ColorSchemeContext) === 'dark';
  const isDisclaimerAccepted = usePreference('disclaimerAccepted');
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isDisclaimerAccepted}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="securities/new" />
          <Stack.Screen name="securities/[securityId]/index" />
          <Stack.Screen name="securities/[securityId]/edit" />
          <Stack.Screen name="securities/[securityId]/record" />
          <Stack.Screen name="securities/[securityId]/trades/[tradeId]/index" />
          <Stack.Screen name="securities/[securityId]/trades/[tradeId]/edit" />
          <Stack.Screen name="prices" />
          <Stack.Screen name="import" />
          <Stack.Screen name="disclaimer" />
          <Stack.Screen name="[...unmatched]" />
        </Stack.Protected>
        <Stack.Protected guard={!isDisclaimerAccepted}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { I18N_INSTANCES, resolveLanguage } from '@/i18n';
import { FormattersProvider } from '@/i18n/FormattersProvider';
import { ServicesContext, useServices } from '@/services/ServicesContext';
import { createLedgerStore } from '@/store/createLedgerStore';
import { LedgerStoreContext, usePreference } from '@/store/hooks';
import { ColorSchemeContext, PALETTES } from '@/theme';

function PreferenceProviders({ children }) {
  const { applyAppearance } = useServices();
  const language = resolveLanguage(usePreference('language'), useLocales());
  const isAmountMasked = usePreference('isAmountMasked');
  const appearance = usePreference('appearance');
  const systemColorScheme = useColorScheme();
  const colorScheme = [appearance, systemColorScheme].find((name) => name in PALETTES) ?? 'light';

  useEffect(() => {
    applyAppearance(appearance);
  }, [applyAppearance, appearance]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <I18nextProvider i18n={I18N_INSTANCES[language]}>
        <FormattersProvider isAmountMasked={isAmountMasked}>{children}</FormattersProvider>
      </I18nextProvider>
    </ColorSchemeContext>
  );
}

/** Provides `services`, the ledger store, which it starts loading, and the user's display preferences. */
export function AppProviders({ services, children }) {
  const [store] = useState(() => createLedgerStore(services.storage));

  useEffect(() => {
    store.getState().actions.loadLedger();
  }, [store]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <LedgerStoreContext value={store}>
            <PreferenceProviders>{children}</PreferenceProviders>
          </LedgerStoreContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

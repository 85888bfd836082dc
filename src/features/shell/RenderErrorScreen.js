import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView, ProgressProvider, Screen, ToastProvider } from '@/components/ui';

import { useLedgerExport } from '../backup/useLedgerExport';

function ExportButton() {
  const { t } = useTranslation();
  const exportLedger = useLedgerExport();
  return <Button variant="plain" label={t('backup.export')} onPress={exportLedger} />;
}

/** The layouts' error boundary. It may replace the root layout, so it has its own toast and progress providers. */
export function RenderErrorScreen({ retry }) {
  const { t } = useTranslation();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ToastProvider>
      <ProgressProvider>
        <Screen>
          <MessageView
            icon="alert-circle-outline"
            tone="error"
            title={t('renderError.title')}
            message={t('renderError.message')}
          >
            <Button label={t('common.retry')} onPress={retry} />
            <ExportButton />
          </MessageView>
        </Screen>
      </ProgressProvider>
    </ToastProvider>
  );
}

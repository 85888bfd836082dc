import { useTranslation } from 'react-i18next';

import { Card, Logo, MessageView, Screen, ScrollColumn, TitleBar } from '@/components/ui';

import { closeScreen } from '../common/navigation';
import { DisclaimerText } from './DisclaimerText';

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleBar title={t('disclaimer.title')} onExit={closeScreen} />
      <ScrollColumn hasBottomInset>
        <Card>
          <MessageView illustration={<Logo size={64} />} title={t('app.name')} message={t('app.tagline')} />
          <DisclaimerText />
        </Card>
      </ScrollColumn>
    </Screen>
  );
}

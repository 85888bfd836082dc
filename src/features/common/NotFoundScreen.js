import { useTranslation } from 'react-i18next';

import { Button, MessageView, Screen } from '@/components/ui';

import { returnToSecurities } from './navigation';

/** `subject` is "page", "security" or "trade". */
export function NotFoundScreen({ subject = 'page' }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageView icon="help-outline" title={t(`notFound.${subject}`)} message={t('notFound.message')}>
        <Button label={t('common.goToSecurities')} onPress={returnToSecurities} />
      </MessageView>
    </Screen>
  );
}

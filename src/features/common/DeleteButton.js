import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

export function DeleteButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="outlined"
      tone="error"
      icon="trash-outline"
      label={t('common.delete')}
      isStretched
      onPress={onPress}
    />
  );
}

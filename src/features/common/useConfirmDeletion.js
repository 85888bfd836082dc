import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

/** Returns `confirmDeletion(title, message)`, which shows a Cancel or Delete alert and resolves to the answer. */
export function useConfirmDeletion() {
  const { t } = useTranslation();
  const { confirmAction } = useServices();
  return (title, message = t('common.cannotBeUndone')) =>
    confirmAction({
      title,
      message,
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
}

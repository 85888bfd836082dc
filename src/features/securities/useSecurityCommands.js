import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/ui';
import { getSecurityTitle } from '@/domain/position';
import { useServices } from '@/services/ServicesContext';
import { useLedgerActions } from '@/store/hooks';

import { useAsyncAction } from '../common/useAsyncAction';

/** Returns the Archive or Restore handler and the Delete handler of `position`. `leaveScreen` runs with either. */
export function useSecurityCommands({ security, trades }, leaveScreen) {
  const { t } = useTranslation();
  const { confirmAction } = useServices();
  const actions = useLedgerActions();
  const showToast = useShowToast();
  const name = getSecurityTitle(security);

  const toggleArchived = useAsyncAction(async () => {
    await actions.updateSecurity(security.id, { archived: !security.archived });
    showToast({ message: t(security.archived ? 'securities.restoredToast' : 'securities.archivedToast', { name }) });
    leaveScreen?.({ isDeleted: false });
  });

  const deleteSecurity = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('securities.deleteTitle', { name, count: trades.length }),
      message: t('common.cannotBeUndone'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the not-found state from showing during the exit animation.
    leaveScreen?.({ isDeleted: true });
    await actions.deleteSecurity(security.id);
    showToast({ message: t('common.deleted') });
  });

  return { toggleArchived, deleteSecurity };
}

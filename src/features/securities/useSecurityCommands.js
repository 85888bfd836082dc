import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/ui';
import { getSecurityTitle } from '@/domain/position';
import { useLedgerActions } from '@/store/hooks';

import { useAsyncAction } from '../common/useAsyncAction';
import { useConfirmDeletion } from '../common/useConfirmDeletion';

/** Returns the Archive or Restore handler and the Delete handler of `position`. `leaveScreen` runs with either. */
export function useSecurityCommands({ security, trades }, leaveScreen) {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const actions = useLedgerActions();
  const showToast = useShowToast();
  const name = getSecurityTitle(security);

  const toggleArchived = useAsyncAction(async () => {
    await actions.updateSecurity(security.id, { archived: !security.archived });
    showToast({ message: t(security.archived ? 'securities.restoredToast' : 'securities.archivedToast', { name }) });
    leaveScreen?.({ isDeleted: false });
  });

  const deleteSecurity = useAsyncAction(async () => {
    const isConfirmed = await confirmDeletion(t('securities.deleteTitle', { name, count: trades.length }));
    if (!isConfirmed) return;
    // Leaving first keeps the not-found state from showing during the exit animation.
    leaveScreen?.({ isDeleted: true });
    await actions.deleteSecurity(security.id);
    showToast({ message: t('common.deleted') });
  });

  return { toggleArchived, deleteSecurity };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunWithProgress, useShowToast } from '@/components/ui';
import { countRecords } from '@/domain/position';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/ServicesContext';
import { useLedgerActions, usePositions } from '@/store/hooks';

import { useAsyncAction } from '../common/useAsyncAction';
import { NO_POSITIONS } from './importDraft';

/**
 * Holds the selected mode of an import, with the plans computed so far by mode. A mode is "merge", "replace", or
 * "restore", which replaces an unreadable ledger.
 */
export function useImportPlan(draft, initialMode, onImported) {
  const { t } = useTranslation();
  const { formatRecordCounts } = useFormatters();
  const { confirmAction } = useServices();
  const { replaceLedger } = useLedgerActions();
  const positions = usePositions();
  const runWithProgress = useRunWithProgress();
  const showToast = useShowToast();
  const getPlan = (planMode) => draft.getPlan(planMode === 'merge' ? positions : NO_POSITIONS);
  const [mode, setMode] = useState(initialMode);
  const [plans, setPlans] = useState(() => ({ [initialMode]: getPlan(initialMode) }));

  const selectMode = useAsyncAction(async (nextMode) => {
    const plan = plans[nextMode] ?? (await runWithProgress(t('backup.checking'), () => getPlan(nextMode)));
    setPlans({ ...plans, [nextMode]: plan });
    setMode(nextMode);
  }, 'fileUnreadable');

  function confirmReplacement() {
    return confirmAction({
      title: t('backup.replaceTitle'),
      message: t(`backup.confirmation.${mode}`, {
        before: formatRecordCounts(countRecords(positions)),
        after: formatRecordCounts(countRecords(plans[mode].positions)),
      }),
      confirmLabel: t(`backup.modes.${mode}`),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
  }

  const applyPlan = useAsyncAction(async () => {
    if (mode !== 'merge' && !(await confirmReplacement())) return;
    await runWithProgress(t('backup.importing'), () => replaceLedger(getPlan(mode).positions));
    showToast({ message: t('backup.imported', { records: formatRecordCounts(plans[mode]) }) });
    onImported();
  });

  return { mode, plans, selectMode, applyPlan };
}

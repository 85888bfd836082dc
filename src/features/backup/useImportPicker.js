import { useTranslation } from 'react-i18next';

import { useRunWithProgress } from '@/components/ui';
import { LedgerError } from '@/domain/LedgerError';
import { MAX_FILE_BYTE_COUNT, MAX_FILE_MEGABYTES } from '@/domain/limits';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/ServicesContext';
import { useLedgerState } from '@/store/hooks';

import { useAsyncAction } from '../common/useAsyncAction';
import { createImportDraft, NO_POSITIONS } from './importDraft';

/** Returns a handler that picks and parses a file, then calls `onDraft(draft)` or says why the file is refused. */
export function useImportPicker(onDraft) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { pickFile, confirmAction } = useServices();
  const runWithProgress = useRunWithProgress();
  const basePositions = useLedgerState((state) => (state.status === 'ready' ? state.positions : NO_POSITIONS));

  function prepareDraft(file) {
    if (!file.bytes) throw new LedgerError('fileTooLarge', { max: MAX_FILE_MEGABYTES });
    const draft = createImportDraft(file);
    // The preview's first plan is cached while the progress indicator is showing.
    draft.getPlan(basePositions);
    return draft;
  }

  return useAsyncAction(async () => {
    const file = await pickFile({ maxByteCount: MAX_FILE_BYTE_COUNT });
    if (!file) return;
    try {
      onDraft(await runWithProgress(t('backup.checking'), () => prepareDraft(file)));
    } catch (error) {
      if (!(error instanceof LedgerError)) throw error;
      await confirmAction({
        title: t('backup.refusedTitle', { name: file.name }),
        message: formatError(error),
        confirmLabel: t('common.ok'),
      });
    }
  }, 'fileUnreadable');
}

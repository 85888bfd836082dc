import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { useRunWithProgress } from '@/components/ui';
import { serializeLedger } from '@/csv/serializeLedger';
import { LedgerError } from '@/domain/LedgerError';
import { useServices } from '@/services/ServicesContext';
import { useLedgerState, usePositions } from '@/store/hooks';

import { useAsyncAction } from '../common/useAsyncAction';

/** Returns a handler that writes every record in memory to a CSV file and opens the share sheet. */
export function useLedgerExport() {
  const { t } = useTranslation();
  const { shareFile } = useServices();
  const runWithProgress = useRunWithProgress();
  const positions = usePositions();
  const orphanTrades = useLedgerState((state) => state.orphanTrades);

  return useAsyncAction(async () => {
    if (positions.length === 0 && orphanTrades.length === 0) throw new LedgerError('nothingToExport');
    const text = await runWithProgress(t('backup.exporting'), () => serializeLedger(positions, orphanTrades));
    await shareFile({ name: `gridtally-${format(new Date(), 'yyyy-MM-dd')}.csv`, text });
  }, 'exportFailed');
}

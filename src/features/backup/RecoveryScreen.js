import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  ListRow,
  MessageView,
  RowGroup,
  Screen,
  ScrollColumn,
  useRunWithProgress,
} from '@/components/ui';
import { countRecords } from '@/domain/position';
import { useFormatters } from '@/i18n/useFormatters';
import { useLedgerActions, useLedgerState, usePositions } from '@/store/hooks';

import { useAsyncAction } from '../common/useAsyncAction';
import { useConfirmDeletion } from '../common/useConfirmDeletion';
import { ImportPreview } from './ImportPreview';
import { useImportPicker } from './useImportPicker';
import { useLedgerExport } from './useLedgerExport';

/** Replaces every route while the stored ledger is unreadable. It writes only after a confirmation. */
export function RecoveryScreen() {
  const { t } = useTranslation();
  const { formatRecordCounts } = useFormatters();
  const confirmDeletion = useConfirmDeletion();
  const { loadLedger, replaceLedger } = useLedgerActions();
  const runWithProgress = useRunWithProgress();
  const errorCode = useLedgerState((state) => state.loadErrorCode);
  const orphanTradeCount = useLedgerState((state) => state.orphanTrades.length);
  const { securityCount, tradeCount } = countRecords(usePositions());
  const [draft, setDraft] = useState(null);
  const pickBackupFile = useImportPicker(setDraft);
  const exportLedger = useLedgerExport();
  const retryLoad = useAsyncAction(() => runWithProgress(t('recovery.loading'), loadLedger));

  const eraseLedger = useAsyncAction(async () => {
    const isConfirmed = await confirmDeletion(t('recovery.eraseTitle'), t('recovery.eraseMessage'));
    if (isConfirmed) await replaceLedger([]);
  });

  if (draft) return <ImportPreview draft={draft} modes={['restore']} onClose={() => setDraft(null)} />;
  return (
    <Screen>
      <ScrollColumn hasBottomInset>
        <MessageView
          icon="alert-circle-outline"
          tone="error"
          title={t('recovery.title')}
          message={t(`recovery.${errorCode}`)}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={retryLoad} />
        </MessageView>
        <RowGroup>
          {securityCount + orphanTradeCount > 0 && (
            <ListRow
              leading={<IconTile name="share-outline" />}
              title={t('recovery.export')}
              subtitle={formatRecordCounts({ securityCount, tradeCount: tradeCount + orphanTradeCount })}
              hasChevron
              onPress={exportLedger}
            />
          )}
          <ListRow
            leading={<IconTile name="download-outline" />}
            title={t('recovery.restore')}
            subtitle={t('backup.importHint')}
            hasChevron
            onPress={pickBackupFile}
          />
          <ListRow
            leading={<IconTile name="trash-outline" tone="error" />}
            title={t('recovery.erase')}
            subtitle={t('recovery.eraseHint')}
            hasChevron
            onPress={eraseLedger}
          />
        </RowGroup>
      </ScrollColumn>
    </Screen>
  );
}

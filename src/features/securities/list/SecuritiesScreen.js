import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Logo, MessageView, Screen, ScrollColumn, TabTitleBar } from '@/components/ui';
import { usePositions } from '@/store/hooks';

import { showImportDraft } from '../../backup/importDraft';
import { useImportPicker } from '../../backup/useImportPicker';
import { openNewSecurity } from '../../common/navigation';
import { SecurityList } from './SecurityList';

function NoSecuritiesView() {
  const { t } = useTranslation();
  const pickImportFile = useImportPicker(showImportDraft);
  return (
    <ScrollColumn>
      <MessageView
        illustration={<Logo size={64} />}
        title={t('securities.emptyTitle')}
        message={t('securities.emptyMessage')}
      >
        <Button icon="add" label={t('common.add')} onPress={openNewSecurity} />
        <Button variant="plain" label={t('securities.importBackup')} onPress={pickImportFile} />
      </MessageView>
    </ScrollColumn>
  );
}

export function SecuritiesScreen() {
  const { t } = useTranslation();
  const positions = usePositions();
  // Null while the search field is closed.
  const [query, setQuery] = useState(null);
  const isSearching = query !== null;

  return (
    <Screen>
      <TabTitleBar overline={t('securities.overline')} title={t('securities.title')}>
        {positions.length > 0 && (
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'securities.closeSearch' : 'securities.search')}
            onPress={() => setQuery(isSearching ? null : '')}
          />
        )}
        <IconButton icon="add" variant="primary" label={t('securities.add')} onPress={openNewSecurity} />
      </TabTitleBar>
      {positions.length === 0 ? (
        <NoSecuritiesView />
      ) : (
        <SecurityList positions={positions} query={query} onChangeQuery={setQuery} />
      )}
    </Screen>
  );
}

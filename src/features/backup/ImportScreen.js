import { Redirect } from 'expo-router';
import { useEffect } from 'react';

import { closeScreen } from '../common/navigation';
import { clearImportDraft, useImportDraftStore } from './importDraft';
import { ImportPreview } from './ImportPreview';

export function ImportScreen() {
  const draft = useImportDraftStore((state) => state.draft);
  useEffect(() => clearImportDraft, []);
  return draft ? (
    <ImportPreview draft={draft} modes={['merge', 'replace']} onClose={closeScreen} />
  ) : (
    <Redirect href="/settings" />
  );
}

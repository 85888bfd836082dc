// A draft is a parsed file that awaits confirmation: `{ fileName, getPlan(basePositions) }`.

import { create } from 'zustand';

import { parseLedgerFile } from '@/csv/parseLedgerFile';
import { planImport } from '@/csv/planImport';
import { memoizeByReference } from '@/lib/memoize';

import { openImportPreview } from '../common/navigation';

/** The ledger that Replace validates against. */
export const NO_POSITIONS = [];

/** Holds the draft for the import route, which cannot take it as a parameter. */
export const useImportDraftStore = create(() => ({ draft: null }));

export function createImportDraft({ name, bytes }) {
  const ledgerFile = parseLedgerFile(bytes);
  const getPlan = memoizeByReference((basePositions) => planImport(ledgerFile, basePositions));
  return {
    fileName: name,
    getPlan: (basePositions) => getPlan(basePositions.length === 0 ? NO_POSITIONS : basePositions),
  };
}

export function showImportDraft(draft) {
  useImportDraftStore.setState({ draft });
  openImportPreview();
}

export function clearImportDraft() {
  useImportDraftStore.setState({ draft: null });
}

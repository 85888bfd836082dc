import { parseLedgerFile } from '@/csv/parseLedgerFile';
import { planImport } from '@/csv/planImport';
import { createLedgerStore } from '@/store/createLedgerStore';

/** Merges the CSV file `bytes` into `storage` and accepts the disclaimer. `onlyIfEmpty` leaves an existing ledger alone. */
export async function seedStorage(storage, bytes, { onlyIfEmpty = false } = {}) {
  const store = createLedgerStore(storage);
  const { loadLedger, replaceLedger, updateSettings } = store.getState().actions;
  await loadLedger();
  const { status, positions } = store.getState();
  if (status !== 'ready' || (onlyIfEmpty && positions.length > 0)) return;
  await replaceLedger(planImport(parseLedgerFile(bytes), positions).positions);
  await updateSettings({ disclaimerAccepted: true });
}

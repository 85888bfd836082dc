import { createLedgerStore } from '@/store/createLedgerStore';

import { createMemoryStorage } from './memoryStorage';

/** Returns a new store loaded from `storage`, as after a restart. */
export async function loadStore(storage) {
  const store = createLedgerStore(storage);
  const { actions } = store.getState();
  await actions.loadLedger();
  return { getState: store.getState, actions, storage };
}

/** Returns in-memory storage that holds `positions`, with the disclaimer accepted. */
export async function createSeededStorage(positions, settings) {
  const { actions, storage } = await loadStore(createMemoryStorage());
  await actions.replaceLedger(positions);
  await actions.updateSettings({ disclaimerAccepted: true, ...settings });
  return storage;
}

export async function createSeededStore(positions) {
  return loadStore(await createSeededStorage(positions));
}

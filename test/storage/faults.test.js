import { serializeLedger } from '@/csv/serializeLedger';

import { planCsvImport } from '../csvHelpers';
import { createFaultyStorage } from '../faultInjection';
import { buildBuy, buildPosition, SECURITY_VALUES } from '../ledgerBuilders';
import { createMemoryStorage } from '../memoryStorage';
import { createSeededStorage, loadStore } from '../storeHelpers';

const NEW_BUY = buildBuy(0.95, 300, { at: '2026-03-03' });
const buildBuys = (count) => Array(count).fill(buildBuy(0.9, 100, { at: '2026-03-02' }));

const STORED_POSITIONS = [
  buildPosition({ trades: buildBuys(260) }),
  buildPosition({ id: 'beta', trades: buildBuys(250) }),
];
const FILE_POSITIONS = [
  buildPosition({ trades: buildBuys(510) }),
  buildPosition({ id: 'gamma', trades: buildBuys(1) }),
];
const FILE_TEXT = serializeLedger(FILE_POSITIONS);

const CHANGES = {
  'adding a trade': ({ actions }) => actions.addTrade('alpha', NEW_BUY),
  'adding a trade that starts a chunk': ({ actions }) => actions.addTrade('beta', NEW_BUY),
  'editing a trade': ({ actions }) => actions.updateTrade('alpha', 'alpha-3', NEW_BUY),
  'deleting a trade': ({ actions }) => actions.deleteTrade('alpha', 'alpha-3'),
  'adding a security': ({ actions }) => actions.addSecurity(SECURITY_VALUES),
  'changing a grid': ({ actions }) => actions.updateSecurity('alpha', { stepPct: 10 }),
  'updating prices': ({ actions }) =>
    actions.updateSecurities(new Map(Object.entries({ alpha: { lastPrice: 2 }, beta: { capital: 5 } }))),
  archiving: ({ actions }) => actions.updateSecurity('alpha', { archived: true }),
  'deleting a security': ({ actions }) => actions.deleteSecurity('beta'),
  Merge: ({ actions, getState }) => actions.replaceLedger(planCsvImport(FILE_TEXT, getState().positions).positions),
  Replace: ({ actions }) => actions.replaceLedger(FILE_POSITIONS),
};

/** Returns the store's content as text, with random ids removed so that two runs of one change are equal. */
function serializeState(store) {
  const { status, positions } = store.getState();
  return JSON.stringify({ status, positions }).replace(/[\da-f-]{36}/g, 'uuid');
}

/** Runs `applyChange` once per storage call that it makes, with that call faulty, and calls `checkRun` after each. */
async function runWithEachFault({ entries, applyChange, mode }, checkRun) {
  const referenceStore = await loadStore(createMemoryStorage(entries));
  const oldState = serializeState(referenceStore);
  await applyChange(referenceStore);
  const newState = serializeState(referenceStore);
  expect(newState).not.toBe(oldState);
  const classifyState = (store) => ({ [oldState]: 'old', [newState]: 'new' })[serializeState(store)] ?? 'mixed';

  for (let callIndex = 0; ; callIndex += 1) {
    const storage = createMemoryStorage(entries);
    const store = await loadStore(createFaultyStorage(storage));
    const fault = store.storage.injectFault(callIndex, mode);
    const [outcome] = await Promise.allSettled([Promise.race([applyChange(store), fault.whenKilled])]);
    if (!fault.isReached) {
      expect(callIndex).toBeGreaterThan(0);
      return;
    }
    await checkRun({
      store,
      isRejected: outcome.status === 'rejected',
      classifyState,
      restartStore: () => loadStore(storage),
    });
  }
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-04-01') });
});

describe.each(Object.entries(CHANGES))('%s', (_name, applyChange) => {
  let entries;
  beforeAll(async () => {
    entries = (await createSeededStorage(STORED_POSITIONS)).values;
  });

  test('is either reported as failed and not applied, or applied whole, when a storage call fails', async () => {
    await runWithEachFault(
      { entries, applyChange, mode: 'reject' },
      async ({ store, isRejected, classifyState, restartStore }) => {
        const expectedState = isRejected ? 'old' : 'new';

        expect([classifyState(store), classifyState(await restartStore())]).toEqual([expectedState, expectedState]);
      },
    );
  });

  test('leaves the old or the new ledger when the process is killed at a storage call', async () => {
    await runWithEachFault({ entries, applyChange, mode: 'kill' }, async ({ classifyState, restartStore }) => {
      expect(classifyState(await restartStore())).not.toBe('mixed');
    });
  });

  test('does not lose the next trade when a storage call takes effect but reports failure', async () => {
    await runWithEachFault({ entries, applyChange, mode: 'applyThenReject' }, async ({ store, restartStore }) => {
      await store.actions.addTrade('alpha', NEW_BUY);

      expect(serializeState(await restartStore())).toBe(serializeState(store));
    });
  });
});

test.each(['reject', 'kill'])('an import into a fresh install is all or nothing under a %s fault', async (mode) => {
  await runWithEachFault(
    { entries: [], applyChange: CHANGES.Replace, mode },
    async ({ classifyState, restartStore }) => {
      expect(classifyState(await restartStore())).not.toBe('mixed');
    },
  );
});

test('a restore over chunks with no securities key never leaves an empty ledger', async () => {
  const entries = [['trades:alpha:lost:0', '[]']];

  await runWithEachFault(
    { entries, applyChange: CHANGES.Replace, mode: 'kill' },
    async ({ classifyState, restartStore }) => {
      expect(classifyState(await restartStore())).not.toBe('mixed');
    },
  );
});

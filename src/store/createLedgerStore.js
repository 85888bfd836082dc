import { createStore } from 'zustand/vanilla';

import { createRepository } from '@/data/repository';
import { DEFAULT_SETTINGS } from '@/data/storageFormat';
import { createPosition, findCapacityError, findPosition, isPositionConsistent } from '@/domain/position';

import { createSecurityActions } from './securityActions';
import { createTradeActions } from './tradeActions';

/** Wraps `actions` so that each call, its validation included, starts after the previous call settles. */
function serializeActions(actions) {
  let queueTail = Promise.resolve();
  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }
  return Object.fromEntries(
    Object.entries(actions).map(([name, action]) => [name, (...args) => enqueueTask(() => action(...args))]),
  );
}

/**
 * Creates the store over `storage`. Every action validates, writes, and only then updates memory; it rejects with a
 * LedgerError or the storage's error. While `status` is "failed", `positions` and `orphanTrades` hold what is readable.
 */
export function createLedgerStore(storage) {
  const repository = createRepository(storage);

  return createStore((set, get) => {
    async function commitPositions(positions) {
      const capacityError = findCapacityError(positions);
      if (capacityError) throw capacityError;
      const rewrittenPositions = positions.filter(
        ({ security, enteredTrades }) => enteredTrades !== findPosition(get().positions, security.id)?.enteredTrades,
      );
      await repository.saveSecurities(
        positions.map((position) => position.security),
        new Map(rewrittenPositions.map(({ security, enteredTrades }) => [security.id, enteredTrades])),
      );
      set({ positions });
    }

    async function loadLedger() {
      try {
        const { errorCode, settings, entries, orphanTrades } = await repository.loadEntries();
        const positions = entries.map(({ security, chunks }) => createPosition(security, [].concat(...chunks)));

        const loadErrorCode = errorCode ?? (positions.every(isPositionConsistent) ? null : 'unreadableData');
        set({ status: loadErrorCode ? 'failed' : 'ready', loadErrorCode, settings, positions, orphanTrades });
      } catch {
        set({ status: 'failed', loadErrorCode: 'unreadableData' });
      }
    }

    async function updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      await repository.saveSettings(settings);
      set({ settings });
    }

    /** Makes `positions` the whole ledger. After a failed load it also overwrites the settings, which may be damaged. */
    async function replaceLedger(positions) {
      await commitPositions(positions);
      if (get().status === 'failed') {
        await updateSettings({});
        set({ status: 'ready', loadErrorCode: null, orphanTrades: [] });
      }
    }

    return {
      status: 'loading',
      loadErrorCode: null,
      settings: DEFAULT_SETTINGS,
      positions: [],
      orphanTrades: [],
      actions: serializeActions({
        loadLedger,
        updateSettings,
        replaceLedger,
        ...createSecurityActions({ get, commitPositions }),
        ...createTradeActions({ get, set, repository }),
      }),
    };
  });
}

import { v4 as createUuid } from 'uuid';

import { readStorage } from './readStorage';
import {
  buildChunkPrefix,
  encodeValue,
  getChunkPrefix,
  isChunkKey,
  MAX_CHUNK_TRADE_COUNT,
  SECURITIES_KEY,
  SETTINGS_KEY,
  splitIntoChunks,
} from './storageFormat';

function buildSecuritiesValue(entries) {
  return entries.map(({ security, generationId }) => ({ ...security, generationId }));
}

function getEntryPrefix({ security, generationId }) {
  return buildChunkPrefix(security.id, generationId);
}

/**
 * Creates the repository over `storage`, which has AsyncStorage's interface. Each change commits with one `setItem`
 * and rejects if that fails. The caller must call `loadEntries` first and run changes one at a time.
 */
export function createRepository(storage) {
  /** What is committed, as `{ security, generationId, chunks }` in list order. */
  let entries = [];
  let hasLedgerKeys = true;
  /** A rejected `setItem` may still have been applied, so its previous value is rewritten before the next commit. */
  let pendingRollback = null;

  async function commitValue(key, value, previousValue) {
    if (pendingRollback && pendingRollback.key !== key) {
      await storage.setItem(pendingRollback.key, encodeValue(pendingRollback.value));
    }
    pendingRollback = { key, value: previousValue };
    await storage.setItem(key, encodeValue(value));
    pendingRollback = null;
  }

  async function commitChunk(entry, chunkIndex, chunk) {
    await commitValue(getEntryPrefix(entry) + chunkIndex, chunk, entry.chunks[chunkIndex] ?? []);
    entry.chunks[chunkIndex] = chunk;
  }

  function findEntry(securityId) {
    return entries.find((entry) => entry.security.id === securityId);
  }

  /** Commits the chunk that holds the trade with `id`, with `replacementTrades` in that trade's index. */
  function spliceTrade({ securityId, id }, replacementTrades) {
    const entry = findEntry(securityId);
    const chunkIndex = entry.chunks.findLastIndex((chunk) => chunk.some((trade) => trade.id === id));
    const chunk = entry.chunks[chunkIndex].flatMap((trade) => (trade.id === id ? replacementTrades : trade));
    return commitChunk(entry, chunkIndex, chunk);
  }

  async function writeGeneration(security, trades) {
    const entry = { security, generationId: createUuid(), chunks: splitIntoChunks(trades) };
    for (const [chunkIndex, chunk] of entry.chunks.entries()) {
      // Chunks with no `securities` key would be read as damage.
      if (!hasLedgerKeys) await storage.setItem(SECURITIES_KEY, encodeValue([]));
      hasLedgerKeys = true;
      await storage.setItem(getEntryPrefix(entry) + chunkIndex, encodeValue(chunk));
    }
    return entry;
  }

  async function removeUnreferencedChunks() {
    const referencedPrefixes = new Set(entries.map(getEntryPrefix));
    try {
      for (const key of await storage.getAllKeys()) {
        if (isChunkKey(key) && !referencedPrefixes.has(getChunkPrefix(key))) await storage.removeItem(key);
      }
    } catch {
      // The change is already committed. Loading ignores these chunks, and the next `saveSecurities` removes them.
    }
  }

  return {
    async loadEntries() {
      const result = await readStorage(storage);
      entries = result.entries;
      hasLedgerKeys = result.hasLedgerKeys;
      pendingRollback = null;
      return result;
    },

    saveSettings(settings) {
      return storage.setItem(SETTINGS_KEY, encodeValue(settings));
    },

    /**
     * Replaces the list of securities. `newTradesBySecurityId` holds all trades, in entry order, of each security
     * that is new or whose trades change; the others keep their chunks.
     */
    async saveSecurities(securities, newTradesBySecurityId) {
      const nextEntries = [];
      for (const security of securities) {
        const trades = newTradesBySecurityId.get(security.id);
        nextEntries.push(trades ? await writeGeneration(security, trades) : { ...findEntry(security.id), security });
      }
      await commitValue(SECURITIES_KEY, buildSecuritiesValue(nextEntries), buildSecuritiesValue(entries));
      entries = nextEntries;
      hasLedgerKeys = true;
      await removeUnreferencedChunks();
    },

    addTrade(trade) {
      const entry = findEntry(trade.securityId);
      const lastChunk = entry.chunks.at(-1);
      return lastChunk && lastChunk.length < MAX_CHUNK_TRADE_COUNT
        ? commitChunk(entry, entry.chunks.length - 1, [...lastChunk, trade])
        : commitChunk(entry, entry.chunks.length, [trade]);
    },

    updateTrade: (trade) => spliceTrade(trade, [trade]),

    deleteTrade: (trade) => spliceTrade(trade, []),
  };
}

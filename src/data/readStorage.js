import { groupItems } from '@/lib/collections';

import { isSecurityRecord, isSettingsRecord, isTradeRecord } from './recordChecks';
import {
  buildChunkPrefix,
  DEFAULT_SETTINGS,
  getChunkIndex,
  getChunkPrefix,
  isChunkKey,
  SCHEMA_VERSION,
  SECURITIES_KEY,
  SETTINGS_KEY,
} from './storageFormat';

/** Returns the parsed value of `key`, or null if the read fails or the value is not JSON. */
async function readJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

/** Returns the elements of the array at `key` that satisfy `isRecord`, and whether those are all of it. */
async function readRecords(storage, key, isRecord) {
  const value = await readJson(storage, key);
  if (!Array.isArray(value)) return { records: [], isIntact: false };
  const records = value.filter(isRecord);
  return { records, isIntact: records.length === value.length };
}

async function readEntry(storage, { generationId, ...security }, chunkKeysByPrefix) {
  const chunkKeys = chunkKeysByPrefix.get(buildChunkPrefix(security.id, generationId)) ?? [];
  chunkKeys.sort((left, right) => getChunkIndex(left) - getChunkIndex(right));
  const results = await Promise.all(chunkKeys.map((key) => readRecords(storage, key, isTradeRecord)));
  const isIntact = results.every((result, index) => result.isIntact && getChunkIndex(chunkKeys[index]) === index);
  return { security, generationId, chunks: results.map((result) => result.records), isIntact };
}

/** Returns the readable trades in `chunkKeys` that belong to none of `entries`, once per trade id. */
async function readOrphanTrades(storage, chunkKeys, entries) {
  const securityIds = new Set(entries.map((entry) => entry.security.id));
  const results = await Promise.all(chunkKeys.map((key) => readRecords(storage, key, isTradeRecord)));
  const trades = results.flatMap((result) => result.records).filter((trade) => !securityIds.has(trade.securityId));
  return [...new Map(trades.map((trade) => [trade.id, trade])).values()];
}

/**
 * Reads every readable record and writes nothing. Each entry is `{ security, generationId, chunks }`.
 * `errorCode` is null only if the result is the whole ledger. Rejects if the keys cannot be listed.
 */
export async function readStorage(storage) {
  const keys = await storage.getAllKeys();
  const chunkKeys = keys.filter(isChunkKey);
  const hasSecuritiesKey = keys.includes(SECURITIES_KEY);

  const storedSettings = keys.includes(SETTINGS_KEY) ? await readJson(storage, SETTINGS_KEY) : DEFAULT_SETTINGS;
  const securities = hasSecuritiesKey
    ? await readRecords(storage, SECURITIES_KEY, isSecurityRecord)
    : { records: [], isIntact: chunkKeys.length === 0 };
  const chunkKeysByPrefix = groupItems(chunkKeys, getChunkPrefix);
  const entries = await Promise.all(securities.records.map((record) => readEntry(storage, record, chunkKeysByPrefix)));

  const hasSettings = isSettingsRecord(storedSettings);
  const isNewerSchema = hasSettings && storedSettings.schemaVersion > SCHEMA_VERSION;
  const isIntact = hasSettings && securities.isIntact && entries.every((entry) => entry.isIntact);
  const damageCode = isIntact ? null : 'unreadableData';
  return {
    errorCode: isNewerSchema ? 'newerSchema' : damageCode,
    settings: hasSettings && !isNewerSchema ? { ...DEFAULT_SETTINGS, ...storedSettings } : DEFAULT_SETTINGS,
    entries,
    orphanTrades: securities.isIntact ? [] : await readOrphanTrades(storage, chunkKeys, entries),
    hasLedgerKeys: hasSecuritiesKey || chunkKeys.length > 0,
  };
}

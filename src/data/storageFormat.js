export const SCHEMA_VERSION = 1;
export const SETTINGS_KEY = 'settings';
export const SECURITIES_KEY = 'securities';

/** Android cannot read an AsyncStorage value above about 2 MB, so trades are stored in chunks. */
export const MAX_CHUNK_TRADE_COUNT = 250;

/** When a value shrinks to 1,024 characters, iOS deletes its file before it writes the manifest; a kill loses the key. */
const MIN_VALUE_LENGTH = 1025;

export const DEFAULT_SETTINGS = {
  schemaVersion: SCHEMA_VERSION,
  disclaimerAccepted: false,
  language: 'system',
  appearance: 'system',
  isAmountMasked: false,
};

export function encodeValue(value) {
  return JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
}

export function isChunkKey(key) {
  return key.startsWith('trades:');
}

/** A chunk's key is this prefix followed by the chunk index. */
export function buildChunkPrefix(securityId, generationId) {
  return `trades:${securityId}:${generationId}:`;
}

export function getChunkPrefix(chunkKey) {
  return chunkKey.slice(0, chunkKey.lastIndexOf(':') + 1);
}

export function getChunkIndex(chunkKey) {
  return Number(chunkKey.slice(chunkKey.lastIndexOf(':') + 1));
}

export function splitIntoChunks(trades) {
  const chunks = [];
  for (let startIndex = 0; startIndex < trades.length; startIndex += MAX_CHUNK_TRADE_COUNT) {
    chunks.push(trades.slice(startIndex, startIndex + MAX_CHUNK_TRADE_COUNT));
  }
  return chunks;
}

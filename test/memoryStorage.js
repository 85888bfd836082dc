const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

function exceedsReadLimit(value) {
  return (
    value.length * MAX_BYTES_PER_CODE_UNIT > ANDROID_READ_LIMIT_BYTES &&
    new TextEncoder().encode(value).length > ANDROID_READ_LIMIT_BYTES
  );
}

/** AsyncStorage's interface over the Map `values`. As on Android, a value above 2 MB can be written but not read. */
export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  return {
    values,
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value !== null && exceedsReadLimit(value))
        throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
      return value;
    },
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async getAllKeys() {
      return [...values.keys()];
    },
  };
}

import { del, get, keys, set } from 'idb-keyval';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { confirmAction } from './confirmAction';

function pickFile({ maxByteCount }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', async () => {
      const [file] = input.files;
      resolve({ name: file.name, bytes: file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer()) });
    });
    input.click();
  });
}

async function shareFile({ name, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

function applyAppearance(appearance) {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

/** Stand-ins for `deviceServices`. Storage is IndexedDB, because localStorage holds only about 20,000 trades. */
export const browserServices = {
  storage: { getItem: async (key) => (await get(key)) ?? null, setItem: set, removeItem: del, getAllKeys: keys },
  pickFile,
  shareFile,
  confirmAction,
  triggerHaptic() {},
  applyAppearance,
  DateTimePicker: BrowserDateTimePicker,
};

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Opens the system picker. Resolves to null if it is cancelled, otherwise to `{ name, bytes }`.
 * A file larger than `maxByteCount` is not read, and its `bytes` is null.
 */
export async function pickFile({ maxByteCount }) {
  // Android labels CSV files with several MIME types, so every type is accepted and the content decides.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (result.canceled) return null;

  const [{ name, uri }] = result.assets;
  const cachedCopy = new File(uri);
  try {
    return { name, bytes: cachedCopy.size > maxByteCount ? null : await cachedCopy.bytes() };
  } finally {
    cachedCopy.delete();
  }
}

/** Writes `text` as UTF-8 to the cache directory and opens the share sheet. Resolves the same way if it is cancelled. */
export async function shareFile({ name, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: name });
}

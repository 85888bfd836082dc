import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { pickFile, shareFile } from './files';

const mockContentsByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...pathParts) {
      this.uri = pathParts.join('/');
    }
    get size() {
      return mockContentsByUri.get(this.uri).length;
    }
    async bytes() {
      return mockContentsByUri.get(this.uri);
    }
    create({ overwrite } = {}) {
      if (mockContentsByUri.has(this.uri) && !overwrite) throw new Error(`File already exists: uri=${this.uri}`);
    }
    write(content) {
      mockContentsByUri.set(this.uri, content);
    }
    delete() {
      mockContentsByUri.delete(this.uri);
    }
  },
}));

beforeEach(() => mockContentsByUri.clear());

describe('pickFile', () => {
  const bytes = Uint8Array.of(1, 2, 3);

  beforeEach(() => {
    const asset = { name: 'backup.csv', uri: 'file:///cache/copy', size: null, mimeType: 'application/octet-stream' };
    mockContentsByUri.set(asset.uri, bytes);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  });

  test('returns the name and bytes of a file of any type', async () => {
    expect(await pickFile({ maxByteCount: 3 })).toEqual({ name: 'backup.csv', bytes });
    expect(getDocumentAsync.mock.lastCall[0].type).toBe('*/*');
  });

  test('does not read a file above the limit, although the picker reports no size', async () => {
    expect(await pickFile({ maxByteCount: 2 })).toEqual({ name: 'backup.csv', bytes: null });
  });

  test('deletes the cached copy', async () => {
    await pickFile({ maxByteCount: 3 });

    expect(mockContentsByUri.size).toBe(0);
  });

  test('returns null if the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickFile({ maxByteCount: 3 })).toBeNull();
  });
});

describe('shareFile', () => {
  test('shares the cached file as CSV', async () => {
    await shareFile({ name: 'ledger.csv', text: 'first' });

    expect(shareAsync).toHaveBeenLastCalledWith(
      'file:///cache/ledger.csv',
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  test('overwrites an earlier export with the same name', async () => {
    await shareFile({ name: 'ledger.csv', text: 'first' });

    await shareFile({ name: 'ledger.csv', text: '\uFEFFsecond' });

    expect(mockContentsByUri.get('file:///cache/ledger.csv')).toBe('\uFEFFsecond');
  });
});

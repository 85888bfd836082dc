import { buildBuy, buildPosition } from '../ledgerBuilders';
import { createMemoryStorage } from '../memoryStorage';
import { createSeededStorage, loadStore } from '../storeHelpers';

const POSITIONS = [buildPosition({ trades: Array(501).fill(buildBuy(1, 100, { at: '2026-03-02' })) })];

const findChunkKey = (values, chunkIndex) => [...values.keys()].find((key) => key.endsWith(`:${chunkIndex}`));
const editValue = (values, key, text, replacement) => values.set(key, values.get(key).replace(text, replacement));

const DAMAGES = {
  'invalid JSON in a chunk': (values) => values.set(findChunkKey(values, 1), '[{'),
  'a gap in chunk indexes': (values) => values.delete(findChunkKey(values, 1)),
  'a trade with no price': (values) => editValue(values, findChunkKey(values, 0), '"price":1,', ''),
  'a trade on a level outside the grid': (values) =>
    editValue(values, findChunkKey(values, 0), '"levelIndex":0', '"levelIndex":9'),
  'a trade with an invalid time': (values) => editValue(values, findChunkKey(values, 0), '2026-03-02', '2026-03-xx'),
  'a negative holding': (values) => editValue(values, findChunkKey(values, 0), 'buy', 'sell'),
  'invalid JSON in securities': (values) => values.set('securities', '[{'),
  'chunks with no securities key': (values) => values.delete('securities'),
  'invalid JSON in settings': (values) => values.set('settings', '{'),
  'a newer schema version': (values) => values.set('settings', '{"schemaVersion":2}'),
};

async function createDamagedStorage(damageName) {
  const storage = await createSeededStorage(POSITIONS);
  DAMAGES[damageName](storage.values);
  return storage;
}

test('empty storage loads as an empty ledger', async () => {
  expect((await loadStore(createMemoryStorage())).getState()).toMatchObject({ status: 'ready', positions: [] });
});

describe.each(Object.keys(DAMAGES))('storage with %s', (damageName) => {
  test('fails to load and is not written to', async () => {
    const storage = await createDamagedStorage(damageName);
    const expectedValues = new Map(storage.values);

    const { getState } = await loadStore(storage);

    expect(getState().status).toBe('failed');
    expect(storage.values).toEqual(expectedValues);
  });

  test('can be replaced with a backup', async () => {
    const backupPositions = [buildPosition({ trades: [buildBuy(1, 100)] })];
    const { actions, storage } = await loadStore(await createDamagedStorage(damageName));

    await actions.replaceLedger(backupPositions);

    expect((await loadStore(storage)).getState()).toMatchObject({ status: 'ready', positions: backupPositions });
  });
});

test.each(['getItem', 'getAllKeys'])('a rejected %s fails the load', async (method) => {
  const storage = await createSeededStorage(POSITIONS);
  jest.spyOn(storage, method).mockRejectedValue(new Error('Injected read failure'));

  expect((await loadStore(storage)).getState().status).toBe('failed');
});

test('keeps the trades of the readable chunks for export', async () => {
  const { getState } = await loadStore(await createDamagedStorage('invalid JSON in a chunk'));

  expect(getState().positions[0].trades).toHaveLength(251);
});

test('keeps the trades of an unreadable security for export', async () => {
  const { getState } = await loadStore(await createDamagedStorage('invalid JSON in securities'));

  expect(getState().orphanTrades).toHaveLength(501);
});

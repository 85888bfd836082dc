import { selectFundsTotals } from '@/store/selectors';

import schemaVersion1Values from '../fixtures/storage-v1.json';
import { buildBuy, buildPosition } from '../ledgerBuilders';
import { createMemoryStorage } from '../memoryStorage';
import { createSeededStore, loadStore } from '../storeHelpers';

const buildPositionWithBuys = (count, note) =>
  buildPosition({ trades: Array(count).fill(buildBuy(1, 100, { at: '2026-03-02', note })) });

function listChunkLengths({ values }) {
  return [...values].filter(([key]) => key.startsWith('trades:')).map(([, value]) => JSON.parse(value).length);
}

test('stores at most 250 trades in a chunk', async () => {
  const { storage } = await createSeededStore([buildPositionWithBuys(501)]);

  expect(listChunkLengths(storage)).toEqual([250, 250, 1]);
});

test('keeps an emptied chunk', async () => {
  const { actions, storage } = await createSeededStore([buildPositionWithBuys(251)]);

  await actions.deleteTrade('alpha', 'alpha-250');

  expect(listChunkLengths(storage)).toEqual([250, 0]);
});

test('removes the chunks of a deleted security', async () => {
  const { actions, storage } = await createSeededStore([buildPositionWithBuys(251)]);

  await actions.deleteSecurity('alpha');

  expect(listChunkLengths(storage)).toEqual([]);
});

test('pads every value to 1,025 characters', async () => {
  const { storage } = await createSeededStore([buildPositionWithBuys(1)]);

  expect([...storage.values.values()].map((value) => value.length)).toEqual([1025, 1025, 1025]);
});

test('loads a security whose imported id contains a colon', async () => {
  const positions = [buildPosition({ id: 'SH:510300', trades: [buildBuy(1, 100)] })];

  expect((await createSeededStore(positions)).getState().positions).toEqual(positions);
});

test('the test storage refuses to read a value above 2 MB', async () => {
  const storage = createMemoryStorage([['trades', '格'.repeat(700_000)]]);

  await expect(storage.getItem('trades')).rejects.toThrow('too big');
});

test('saves and loads 100,000 trades with the longest notes', async () => {
  const { getState } = await createSeededStore([buildPositionWithBuys(100_000, '😀'.repeat(200))]);

  expect(getState().status).toBe('ready');
  expect(getState().positions[0].trades).toHaveLength(100_000);
});

describe('schema version 1 storage', () => {
  const loadFixture = async () =>
    (await loadStore(createMemoryStorage(Object.entries(schemaVersion1Values)))).getState();

  test('loads with its settings', async () => {
    expect(await loadFixture()).toMatchObject({
      status: 'ready',
      settings: { disclaimerAccepted: true, language: 'zh', appearance: 'dark', isAmountMasked: true },
    });
  });

  test('loads every security and trade', async () => {
    expect((await loadFixture()).positions).toMatchObject([
      {
        security: { name: '沪深300ETF', lastPrice: 1.02, lastPriceAt: '2026-03-09T07:05:00.000Z' },
        trades: [{ price: 1, note: '建底仓' }, { price: 0.948 }, { price: 1.052, side: 'sell' }],
      },
      { security: { code: '000001', archived: true }, trades: [{ qty: 300 }] },
    ]);
  });

  test('gives the same total profit', async () => {
    expect(selectFundsTotals((await loadFixture()).positions).profitCents).toBe(2540);
  });
});

import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';

import { Sparkline } from '@/components/charts/Sparkline';
import { serializeLedger } from '@/csv/serializeLedger';

import { buildBuy, buildPosition } from '../ledgerBuilders';
import { createMemoryStorage } from '../memoryStorage';
import { getButton, pressButton, renderApp } from '../renderApp';
import { createSeededStorage } from '../storeHelpers';

jest.mock('@/components/charts/Sparkline', () => ({ Sparkline: jest.fn() }));

const POSITIONS = [buildPosition({ trades: [buildBuy(1, 100)] })];
const ROUTE_URLS = readdirSync('app', { recursive: true })
  .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('_layout.js'))
  .map((filePath) => `/${filePath.replace(/\(tabs\)\/|\/?index|\.js$/g, '').replace(/\[.+?\]/g, 'alpha')}`);

describe('before the disclaimer is accepted', () => {
  test.each(ROUTE_URLS)('a link to %s opens the first launch screen', async (url) => {
    const app = await renderApp({ positions: POSITIONS, settings: { disclaimerAccepted: false }, url });

    expect(app.getPathname()).toBe('/welcome');
  });

  test('a failed write keeps the first launch screen', async () => {
    const app = await renderApp({ storage: createMemoryStorage() });
    app.failNextWrite();

    await pressButton('I understand');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/welcome');
  });
});

describe('the splash screen', () => {
  beforeEach(() => hideSplashScreen.mockClear());

  test('stays while the ledger is loading', async () => {
    await renderApp({ storage: { getAllKeys: () => new Promise(() => {}) } });

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  test('hides once the ledger is loaded', async () => {
    await renderApp();

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

test.each([
  ['/securities/deleted', 'Security not found'],
  ['/securities/deleted/edit', 'Security not found'],
  ['/securities/deleted/record', 'Security not found'],
  ['/securities/alpha/trades/deleted', 'Trade not found'],
  ['/securities/alpha/trades/deleted/edit', 'Trade not found'],
  ['/unknown/page', 'Page not found'],
])('a link to %s shows "%s"', async (url, expectedTitle) => {
  await renderApp({ positions: POSITIONS, url });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});

test('the not-found state leads to Securities', async () => {
  const app = await renderApp({ url: '/securities/deleted' });

  await pressButton('Go to Securities');

  expect(app.getPathname()).toBe('/');
});

test('a render error shows a recovery screen whose Retry renders again', async () => {
  Sparkline.mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await renderApp({ positions: POSITIONS });
  Sparkline.mockReset();
  console.error.mockClear();

  await pressButton('Retry');

  expect(getButton(/^Alpha/)).toBeVisible();
});

describe('an unreadable ledger', () => {
  async function renderDamagedApp(key = 'securities', value = '[{') {
    const storage = await createSeededStorage(POSITIONS);
    const intactValue = storage.values.get(key);
    storage.values.set(key, value);
    jest.spyOn(storage, 'setItem');
    return { ...(await renderApp({ storage })), repairStorage: () => storage.values.set(key, intactValue) };
  }

  test('shows an error screen and writes nothing', async () => {
    const app = await renderDamagedApp();

    expect(screen.getByText('Your ledger cannot be opened')).toBeVisible();
    expect(app.storage.setItem).not.toHaveBeenCalled();
  });

  test('asks for an update if a newer version saved it', async () => {
    await renderDamagedApp('settings', '{"schemaVersion":2}');

    expect(screen.getByText(/newer version/)).toBeVisible();
  });

  test('opens on Retry once it is readable', async () => {
    const app = await renderDamagedApp();
    app.repairStorage();

    await pressButton('Retry');

    expect(getButton(/^Alpha/)).toBeVisible();
  });

  test('exports the records that are still readable', async () => {
    const app = await renderDamagedApp();

    await pressButton(/^Export what is readable/);

    expect(app.shareFile.mock.lastCall[0].text).toContain('alpha-0,buy,1.000,100');
  });

  test('is restored from a CSV backup after confirmation', async () => {
    const app = await renderDamagedApp();
    app.setPickedFile(serializeLedger([buildPosition({ name: 'Backup' })]));

    await pressButton(/^Restore from a CSV backup/);
    await pressButton('Replace');

    expect(getButton(/^Backup/)).toBeVisible();
  });

  test('is kept if the restore is not confirmed', async () => {
    const app = await renderDamagedApp();
    app.setPickedFile(serializeLedger(POSITIONS));
    app.confirmAction.mockResolvedValue(false);

    await pressButton(/^Restore from a CSV backup/);
    await pressButton('Replace');

    expect(app.storage.setItem).not.toHaveBeenCalled();
  });

  test('can be erased after confirmation', async () => {
    await renderDamagedApp();

    await pressButton(/^Start with an empty ledger/);

    expect(screen.getByText('No securities yet')).toBeVisible();
  });
});

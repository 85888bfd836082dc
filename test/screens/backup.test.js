import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCsv, buildSecurityRow, buildTradeRow } from '../csvHelpers';
import { buildBuy, buildPosition } from '../ledgerBuilders';
import { getButton, getRow, pressButton, renderApp, selectOption } from '../renderApp';

const POSITIONS = [
  buildPosition({ trades: [buildBuy(1, 100), buildBuy(1, 100)] }),
  buildPosition({ id: 'beta', code: '159915' }),
];
const FILE_TEXT = buildCsv([
  buildSecurityRow({ stepPct: 4, capital: 5000 }),
  buildTradeRow({ tradeId: 'alpha-0' }),
  buildTradeRow({ side: 'sell', qty: 200, tradedAt: '2026-03-09' }),
]);

const renderSettings = (positions = POSITIONS) => renderApp({ positions, url: '/settings' });

async function renderPreview(content = FILE_TEXT) {
  const app = await renderSettings();
  app.setPickedFile(content);
  await pressButton('Import CSV');
  return app;
}

describe('export', () => {
  test("shares a file named after today's date", async () => {
    const app = await renderSettings();

    await pressButton('Export CSV');

    expect(app.shareFile).toHaveBeenCalledWith({
      name: 'gridtally-2026-11-05.csv',
      text: expect.stringMatching(/^\uFEFFrecord_type/),
    });
  });

  test('shows progress before it starts', async () => {
    const app = await renderSettings();

    await act(async () => {
      fireEvent.press(getButton('Export CSV'));
    });

    expect(screen.getByRole('progressbar', { name: 'Preparing the file…' })).toBeVisible();
    expect(app.shareFile).not.toHaveBeenCalled();
  });

  test('says that an empty ledger has nothing to export', async () => {
    await renderSettings([]);

    await pressButton('Export CSV');

    expect(screen.getByText(/nothing to export/)).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const app = await renderSettings();
    app.shareFile.mockRejectedValue(new Error('Injected write failure'));

    await pressButton('Export CSV');

    expect(screen.getByText(/could not be exported/)).toBeOnTheScreen();
  });
});

describe('the import preview', () => {
  test('says what Merge adds, updates and leaves', async () => {
    await renderPreview();

    expect(
      screen.getByText('Adds 1 trade. Updates 1 security. 1 trade is the same. Nothing is deleted.'),
    ).toBeVisible();
  });

  test('names a security whose grid and capital would change', async () => {
    await renderPreview();

    expect(getRow('Alpha')).toHaveTextContent(/5% · 3 levels → 1\.000 · 4% · 3 levels Capital: 0\.00 → 5,000\.00/);
  });

  test('skips in Replace a sell that only the stored buys cover', async () => {
    await renderPreview();
    expect(screen.getByLabelText('Skipped rows, 0')).toBeVisible();

    await selectOption('Replace');

    expect(screen.getByText('row 4: Sell exceeds holding (100 shares)')).toBeVisible();
  });

  test('disables the import of a file with no valid record', async () => {
    await renderPreview(buildCsv([buildTradeRow({ price: 0 })]));

    expect(getButton('Merge')).toBeDisabled();
  });

  test('renders only some of many skipped rows', async () => {
    await renderPreview(buildCsv(Array(2000).fill(buildTradeRow({ price: 0 }))));

    expect(screen.getAllByText(/^row \d+:/).length).toBeLessThan(50);
  });
});

test('Merge adds to the ledger and returns to Settings', async () => {
  await renderPreview();

  await pressButton('Merge');

  expect(screen.getByText('2 securities and 3 trades')).toBeVisible();
});

test('Replace asks again with the counts before and after', async () => {
  const app = await renderPreview();

  await selectOption('Replace');
  await pressButton('Replace');

  expect(app.confirmAction.mock.lastCall[0].message).toContain(
    'Now: 2 securities and 2 trades.\nAfter: 1 security and 1 trade.',
  );
  expect(await app.readStoredPositions()).toHaveLength(1);
});

describe('nothing changes after', () => {
  test('a cancelled picker', async () => {
    const app = await renderSettings();

    await pressButton('Import CSV');

    expect(app.getPathname()).toBe('/settings');
    expect(await app.readStoredPositions()).toEqual(POSITIONS);
  });

  test('a cancelled preview', async () => {
    const app = await renderPreview();

    await pressButton('Cancel');

    expect(await app.readStoredPositions()).toEqual(POSITIONS);
  });

  test('a cancelled second confirmation', async () => {
    const app = await renderPreview();
    app.confirmAction.mockResolvedValue(false);

    await selectOption('Replace');
    await pressButton('Replace');

    expect(await app.readStoredPositions()).toEqual(POSITIONS);
  });

  test('a failed write', async () => {
    const app = await renderPreview();
    app.failNextWrite();

    await pressButton('Merge');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(await app.readStoredPositions()).toEqual(POSITIONS);
  });

  test.each([
    ['a file that is not text', Buffer.from([0xff, 0xd8]), 'not UTF-8'],
    ['an oversized file', null, 'larger than 64 MB'],
  ])('%s', async (_description, bytes, expectedReason) => {
    const app = await renderSettings();
    app.pickFile.mockResolvedValue({ name: 'photo.jpg', bytes });

    await pressButton('Import CSV');

    expect(app.confirmAction.mock.lastCall[0].message).toContain(expectedReason);
    expect(await app.readStoredPositions()).toEqual(POSITIONS);
  });
});

test('a second tap does not open the picker again', async () => {
  const app = await renderSettings();
  app.pickFile.mockReturnValue(new Promise(() => {}));

  await pressButton('Import CSV');
  await pressButton('Import CSV');

  expect(app.pickFile).toHaveBeenCalledTimes(1);
});

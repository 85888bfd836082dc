import { buildCsv, buildSecurityRow, buildTradeRow } from '../test/csvHelpers';
import { buildBuy, buildPosition, buildSell, toTimestamp } from '../test/ledgerBuilders';
import { expect, test } from './support/fixtures';

const PROFIT_COLOR = 'rgb(200, 40, 58)';
const LOSS_COLOR = 'rgb(10, 122, 82)';

async function addSecurity(app, name) {
  await app.pressButton('Add security');
  await app.fillFields({ Code: '510300', Name: name, 'Starting price': '1.000', Step: '5', Levels: '3' });
  await app.pressButton('Save');
}

async function recordTrade(app, sideLabel, valuesByLabel) {
  await app.pressButton(sideLabel);
  await app.fillFields(valuesByLabel);
  await app.pressButton('Save');
}

// The `app` fixture fails the test on any request beyond the app's own files.
test('check 12: the whole flow works with no network', async ({ app, page }) => {
  await test.step('check 1: first launch', async () => {
    await page.goto('/');
    await app.pressButton('I understand');
    await expect(app.getText('No securities yet')).toBeVisible();
    await page.reload();
    await expect(app.getText('No securities yet')).toBeVisible();
  });

  await test.step('check 2: creating a security', async () => {
    await addSecurity(app, 'Alpha');
    await expect(app.getButton(/, 0 triggers$/)).toContainText([
      '1.150',
      '1.100',
      '1.050',
      '1.000',
      '0.950',
      '0.900',
      '0.850',
    ]);
  });

  await test.step('check 3: logging a buy', async () => {
    await recordTrade(app, 'Buy', { Price: '0.948' });
    await expect(app.getButton(/^Buy 1, 0.950, 1 trigger/)).toBeVisible();
    await expect(app.getButton('Holding, 100')).toBeVisible();
  });

  await test.step('check 11: loss colour', async () => {
    await app.fillFields({ 'Last price': '0.9' });
    await app.pressButton('Save last price');
    await expect(app.getText('-4.80')).toHaveCSS('color', LOSS_COLOR);
  });

  await test.step('check 5: overselling', async () => {
    await recordTrade(app, 'Sell', { Price: '1.052', Quantity: '200' });
    await expect(app.getText('Sell exceeds holding (100 shares)')).toBeVisible();
    await expect(app.getField('Quantity')).toBeFocused();
  });

  await test.step('check 4: logging a sell, across a reload', async () => {
    await app.pressButton('Sell all');
    await app.pressButton('Save');
    await expect(app.getButton('Holding, 0')).toBeVisible();
    await page.reload();
    await expect(app.getText('+10.40')).toHaveCSS('color', PROFIT_COLOR);
  });

  await test.step('check 8: deleting a trade', async () => {
    await app.selectTab('Trades');
    await app.pressButton(/0\.948 × 100/);
    await app.pressButton('Delete');
    await expect(page.getByRole('alertdialog')).toContainText('would make the holding negative');
    await app.answerAlert('OK');
    await app.pressButton('Back');
  });

  await test.step('check 6: funds panel', async () => {
    await app.pressButton('Edit security');
    await app.fillFields({ 'Allocated capital': '10,000' });
    await app.pressButton('Save');
    await app.pressButton('Back');
    await app.selectTab('Funds');
    await expect(app.getButton('Cash balance, 10,010.40')).toBeVisible();
    await expect(app.getButton('Total profit, +10.40')).toBeVisible();
  });

  await test.step('check 7: independent securities', async () => {
    await app.selectTab('Securities');
    await addSecurity(app, 'Beta');
    await recordTrade(app, 'Buy', { Price: '1' });
    await app.pressButton('Alpha');
    await expect(app.getButton('Total bought, 94.80')).toBeVisible();
  });

  await test.step('export and Merge', async () => {
    await app.pressButton('Back');
    await app.selectTab('Settings');
    await app.pickFile(/^Import CSV/, await app.downloadFile(/^Export CSV/));
    await app.pressButton('Merge');
    await expect(app.getText('Imported 2 securities and 3 trades')).toBeVisible();
  });
});

test('check 9: a fresh install restored from an export exports the same file', async ({ app }) => {
  const sameMinuteTrades = [
    buildBuy(0.948, 200, { at: '2026-03-02', note: '=1+1, "建仓"\n😀' }),
    buildSell(1.052, 100, { at: '2026-03-02' }),
  ];
  const positions = [
    buildPosition({ lastPrice: 1.02, lastPriceAt: toTimestamp('2026-03-03'), trades: sameMinuteTrades }),
    buildPosition({ id: 'beta', code: '000001', archived: true }),
  ];
  await app.openLedger(positions, '/settings');
  const exportedBytes = await app.downloadFile(/^Export CSV/);

  await app.openLedger([]);
  await app.pickFile('Import a CSV backup', exportedBytes);
  await app.selectOption(/^Replace/);
  await app.pressButton('Replace');
  await app.answerAlert('Replace');

  await expect(app.getButton(/^Total profit/)).toContainText('+17.60');
  await app.selectTab('Settings');
  expect(await app.downloadFile(/^Export CSV/)).toEqual(exportedBytes);
});

test('check 10: a bad row is reported and the other rows are imported', async ({ app }) => {
  await app.openLedger([]);

  await app.pickFile(
    'Import a CSV backup',
    buildCsv([buildSecurityRow(), buildTradeRow({ price: -1 }), buildTradeRow()]),
  );
  await expect(app.getText('row 3: price must be greater than 0 (found -1)')).toBeVisible();

  await app.pressButton('Merge');
  await expect(app.getText('510300 · 100 shares')).toBeVisible();
});

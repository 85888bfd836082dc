import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/theme';

import { buildCsv, buildSecurityRow, buildTradeRow, getExportedContent } from '../csvHelpers';
import { buildBuy, buildPosition, buildSell, toTimestamp } from '../ledgerBuilders';
import { createMemoryStorage } from '../memoryStorage';
import {
  fillFields,
  getButton,
  pressButton,
  pressElement,
  recordTrade,
  renderApp,
  renderDetail,
  selectOption,
  selectTab,
} from '../renderApp';

test('check 1: the disclaimer is accepted once', async () => {
  const app = await renderApp({ storage: createMemoryStorage() });

  await pressButton('I understand');
  expect(screen.getByText('No securities yet')).toBeVisible();

  await app.restartApp();
  expect(screen.getByText('No securities yet')).toBeVisible();
});

test('check 2: a new security lists its levels with no triggers', async () => {
  await renderApp();

  await pressButton('Add');
  await fillFields({ Code: '510300', 'Starting price': '1.000', Step: '5', Levels: '3' });
  await pressButton('Save');

  expect(screen.getAllByLabelText(/triggers/).map((row) => row.props.accessibilityLabel)).toEqual([
    'Sell 3, 1.150, 0 triggers',
    'Sell 2, 1.100, 0 triggers',
    'Sell 1, 1.050, 0 triggers',
    'Start, 1.000, 0 triggers',
    'Buy 1, 0.950, 0 triggers',
    'Buy 2, 0.900, 0 triggers',
    'Buy 3, 0.850, 0 triggers',
  ]);
});

test('check 3: a buy triggers its level and adds to the holding', async () => {
  await renderDetail();

  await recordTrade('Buy', { Price: '0.948', Quantity: '100' });

  expect(getButton(/^Buy 1, 0.950, 1 trigger,/)).toBeOnTheScreen();
  expect(getButton('Holding, 100')).toBeOnTheScreen();
});

test('check 4: a sell shows a profit of 10.40 in red', async () => {
  await renderDetail({ trades: [buildBuy(0.948, 100)] });

  await recordTrade('Sell', { Price: '1.052', Quantity: '100' });

  expect(screen.getByText('+10.40')).toHaveStyle({ color: PALETTES.light.profit });
  expect(getButton('Holding, 0')).toBeOnTheScreen();
});

test('check 5: a sell beyond the holding is refused', async () => {
  const app = await renderDetail({ trades: [buildBuy(0.948, 100)] });

  await recordTrade('Sell', { Price: '1.052', Quantity: '200' });

  expect(screen.getByText('Sell exceeds holding (100 shares)')).toBeVisible();
  expect((await app.readStoredPositions())[0].trades).toHaveLength(1);
});

test('check 6: Funds adds the capital to the profit', async () => {
  await renderDetail({ trades: [buildBuy(0.948, 100), buildSell(1.052, 100)] });

  await pressButton('Edit security');
  await fillFields({ 'Allocated capital': '10,000' });
  await pressButton('Save');
  await pressButton('Back');
  await pressElement(screen.getByLabelText('Funds'));

  expect(getButton('Cash balance, 10,010.40')).toBeVisible();
  expect(getButton('Total profit, +10.40')).toBeVisible();
});

test('check 7: a trade leaves the other security, one tap away, unchanged', async () => {
  const positions = [buildPosition(), buildPosition({ id: 'beta', name: 'Beta', trades: [buildBuy(1, 700)] })];
  await renderApp({ positions, url: '/securities/alpha' });

  await recordTrade('Buy', { Price: '0.948' });
  await pressButton('Beta');

  expect(getButton('Holding, 700')).toBeOnTheScreen();
  expect(getButton('Total bought, 700.00')).toBeOnTheScreen();
});

test('check 8: deleting the buy that a sell depends on is blocked', async () => {
  const app = await renderDetail({ trades: [buildBuy(0.948, 100), buildSell(1.052, 100)] });

  await selectTab('Trades');
  await pressButton(/0.948 × 100/);
  await pressButton('Delete');

  expect(app.confirmAction.mock.lastCall[0].message).toContain('would make the holding negative');
  expect((await app.readStoredPositions())[0].trades).toHaveLength(2);
});

test('check 9: an export replaces a fresh install with an identical ledger', async () => {
  const sameMinuteTrades = [buildBuy(0.948, 200, { at: '2026-03-02' }), buildSell(1.052, 100, { at: '2026-03-02' })];
  const positions = [
    buildPosition({ lastPrice: 1.02, lastPriceAt: toTimestamp('2026-03-03'), trades: sameMinuteTrades }),
    buildPosition({ id: 'beta', code: '000001', archived: true, trades: [buildBuy(1, 100, { fee: 5 })] }),
  ];
  const sourceApp = await renderApp({ positions, url: '/settings' });
  await pressButton(/^Export CSV/);
  screen.unmount();

  const targetApp = await renderApp();
  targetApp.setPickedFile(sourceApp.shareFile.mock.lastCall[0].text);
  await pressButton('Import a CSV backup');
  await selectOption(/^Replace/);
  await pressButton('Replace');

  expect(getExportedContent(await targetApp.readStoredPositions())).toEqual(getExportedContent(positions));
  expect(getButton(/^Total profit/)).toHaveTextContent(/\+17\.60/);
});

test('check 10: a bad row is reported and the other rows are imported', async () => {
  const app = await renderApp();
  app.setPickedFile(buildCsv([buildSecurityRow(), buildTradeRow({ price: -1 }), buildTradeRow()]));

  await pressButton('Import a CSV backup');
  expect(screen.getByText('row 3: price must be greater than 0 (found -1)')).toBeOnTheScreen();

  await pressButton('Merge');
  expect((await app.readStoredPositions())[0].trades).toHaveLength(1);
});

test('check 11: a last price below the average cost shows the loss in green', async () => {
  await renderDetail({ trades: [buildBuy(1, 100)] });

  await fillFields({ 'Last price': '0.9' });
  await pressButton('Save last price');

  expect(screen.getByText('-10.00')).toHaveStyle({ color: PALETTES.light.loss });
});

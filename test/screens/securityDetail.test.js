import { fireEvent, screen } from '@testing-library/react-native';

import { buildBuy, buildPosition, buildSell, toTimestamp } from '../ledgerBuilders';
import {
  fillFields,
  flushUpdates,
  getButton,
  getRow,
  pressButton,
  queryButton,
  renderApp,
  renderDetail,
  selectTab,
} from '../renderApp';

const THREE_POSITIONS = [
  buildPosition(),
  buildPosition({ id: 'beta', name: 'Beta' }),
  buildPosition({ id: 'gamma', name: 'Gamma', archived: true }),
];
const renderSwitcher = () => renderApp({ positions: THREE_POSITIONS, url: '/securities/alpha' });

describe('the switcher', () => {
  test('omits archived securities', async () => {
    await renderSwitcher();

    expect(queryButton('Gamma')).toBeNull();
  });

  test.each(['Beta', 'Next security', 'Previous security'])(
    'changes security with a haptic on %s',
    async (buttonName) => {
      const app = await renderSwitcher();

      await pressButton(buttonName);

      expect(screen.getByRole('heading', { name: 'Beta' })).toBeVisible();
      expect(app.triggerHaptic).toHaveBeenCalledTimes(1);
    },
  );

  test('keeps the selected tab', async () => {
    await renderSwitcher();
    await selectTab('Chart');

    await pressButton('Beta');

    expect(screen.getByRole('tab', { name: 'Chart' })).toBeSelected();
  });
});

describe('the last price', () => {
  async function typeLastPrice(text) {
    await fillFields({ 'Last price': text });
    fireEvent(screen.getByLabelText('Last price'), 'blur');
    await flushUpdates();
  }

  test('is empty, with no level highlighted, if there is no price', async () => {
    await renderDetail();

    expect(screen.getByLabelText('Last price')).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { selected: true })).toBeNull();
  });

  test('asks iOS for a Done button above the number pad', async () => {
    await renderDetail();

    expect(screen.getByLabelText('Last price')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
  });

  test('highlights the nearest level', async () => {
    await renderDetail();

    await typeLastPrice('1.06');

    expect(getButton('Sell 1, 1.050, 0 triggers, Last 1.060')).toBeSelected();
  });

  test('shows when it was typed', async () => {
    await renderDetail();

    await typeLastPrice('1.06');

    expect(screen.getByText('Set today 15:08')).toBeVisible();
  });

  test("returns to the latest trade's price when cleared", async () => {
    await renderDetail({ lastPrice: 1.1, lastPriceAt: toTimestamp('2026-03-09'), trades: [buildBuy(0.948, 100)] });

    await typeLastPrice('');

    expect(screen.getByLabelText('Last price')).toHaveDisplayValue('0.948');
    expect(screen.getByText('Traded 2 Mar 2026')).toBeVisible();
  });

  test('refuses an invalid price', async () => {
    const app = await renderDetail();

    await typeLastPrice('0');

    expect(screen.getByText('Last price must be greater than 0')).toBeVisible();
    expect((await app.readStoredPositions())[0].security.lastPrice).toBeNull();
  });

  test('is saved to its own security when the user switches while typing', async () => {
    const app = await renderSwitcher();

    await fillFields({ 'Last price': '1.06' });
    await pressButton('Beta');

    expect((await app.readStoredPositions()).map(({ security }) => security.lastPrice)).toEqual([1.06, null, null]);
  });
});

test.each([
  ['Cumulative profit', '+ Holding value', '240.00'],
  ['Return', '÷ Peak cash outlay', '303.00'],
  ['Holding', '− Shares sold', '100'],
  ['Holding value', '× Last price', '1.200'],
  ['Average cost', 'Cost of the shares held, with buy fees', '202.00'],
  ['Diluted cost', 'Net cash spent since the holding was last 0', '184.00'],
  ['Total bought', '− Fees on buys', '3.00'],
  ['Total sold', 'Cash received from sells', '119.00'],
])('%s opens a formula with the term "%s"', async (figureName, termLabel, expectedValue) => {
  await renderDetail({ trades: [buildBuy(1, 300, { fee: 3 }), buildSell(1.2, 100, { fee: 1 })] });

  await pressButton(new RegExp(`^${figureName},`));

  expect(getRow(termLabel)).toHaveTextContent(termLabel + expectedValue);
});

describe('the next levels', () => {
  test("are next to the latest trade's level, with their distance from the last price", async () => {
    await renderDetail({ trades: [buildBuy(0.948, 100)] });

    expect(getButton('Next level down')).toHaveTextContent(/0\.900-5\.06%/);
    expect(getButton('Next level up')).toHaveTextContent(/1\.000\+5\.49%/);
  });

  test('record a fill with no typing', async () => {
    const app = await renderDetail({ trades: [buildBuy(0.948, 100)] });

    await pressButton('Next level up');
    await pressButton('Save');

    expect((await app.readStoredPositions())[0].trades[1]).toMatchObject({ side: 'sell', price: 1, qty: 100 });
  });

  test('say so at the end of the grid', async () => {
    await renderDetail({ trades: [buildBuy(0.85, 100)] });

    expect(getRow('Next level down')).toHaveTextContent(/No further level/);
  });
});

describe('a level row', () => {
  const trades = [buildBuy(0.95, 300), buildSell(1.05, 100)];

  test('shows the open quantity bought there', async () => {
    await renderDetail({ trades });

    expect(getButton(/^Buy 1,/)).toHaveTextContent(/200 open/);
  });

  test('offers a trade at its price', async () => {
    await renderDetail({ trades });

    await pressButton(/^Sell 2,/);
    await pressButton('Sell at 1.100');

    expect(screen.getByRole('tab', { name: 'Sell' })).toBeSelected();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.100');
  });

  test("leads to the level's trades", async () => {
    await renderDetail({ trades });

    await pressButton(/^Buy 1,/);
    await pressButton('Trades on this level');

    expect(screen.getByText(/×/)).toHaveTextContent('0.950 × 300');
  });
});

describe('the Chart tab', () => {
  test.each([
    ['Nothing to chart yet', []],
    ['One day so far', [buildBuy(1, 100)]],
  ])('has the state "%s"', async (expectedTitle, trades) => {
    await renderDetail({ trades });

    await selectTab('Chart');

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test("ends at the summary's profit", async () => {
    await renderDetail({ lastPrice: 1.2, lastPriceAt: toTimestamp('2026-03-09'), trades: [buildBuy(1, 100)] });

    await selectTab('Chart');

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '9 Mar 2026, +20.00' });
  });
});

test('an archived security offers Restore in place of Buy and Sell', async () => {
  await renderDetail({ archived: true });
  expect(queryButton('Buy')).toBeNull();

  await pressButton('Restore');

  expect(getButton('Buy')).toBeVisible();
});

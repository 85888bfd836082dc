import { fireEvent, screen } from '@testing-library/react-native';

import { computeSellableQty } from '@/domain/holding';
import { sumTrades } from '@/domain/summary';

import { buildBuy, buildSell, toTimestamp } from '../ledgerBuilders';
import {
  fillFields,
  flushUpdates,
  getButton,
  getRow,
  pickDate,
  pressButton,
  pressElement,
  recordTrade,
  renderDetail,
  selectTab,
} from '../renderApp';

jest.mock('@/domain/holding', () => require('../spyOnModule').spyOnModule('@/domain/holding'));
jest.mock('@/domain/summary', () => require('../spyOnModule').spyOnModule('@/domain/summary'));

async function renderEntry(sideLabel, positionOptions) {
  const app = await renderDetail(positionOptions);
  await pressButton(sideLabel);
  return app;
}

const readTrades = async (app) => (await app.readStoredPositions())[0].trades;

test('opens with the price empty and focused, and the quantity of one level', async () => {
  await renderEntry('Buy', { sharesPerLevel: 8000 });

  expect(screen.getByLabelText('Price').props).toMatchObject({ value: '', autoFocus: true });
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('8000');
});

test('shows the level, amount and resulting holding while typing', async () => {
  await renderEntry('Buy', { trades: [buildBuy(1, 1000)] });

  await fillFields({ Price: '0.948', Quantity: '200' });

  expect(getRow('Level')).toHaveTextContent('LevelBuy 1 · 0.950');
  expect(getRow('Amount')).toHaveTextContent('Amount189.60');
  expect(getRow('Holding')).toHaveTextContent('Holding1,000 → 1,200');
});

test('makes no pass over the trades while typing', async () => {
  await renderEntry('Sell', { trades: [buildBuy(1, 1000)] });
  await pressButton('Save');
  const countPasses = () => sumTrades.mock.calls.length + computeSellableQty.mock.calls.length;
  const initialPassCount = countPasses();

  await fillFields({ Price: '1.05', Quantity: '200', Note: 'rebound' });

  expect(initialPassCount).toBeGreaterThan(0);
  expect(countPasses()).toBe(initialPassCount);
});

describe('saving', () => {
  test('returns to Security Detail with a toast and a haptic', async () => {
    const app = await renderDetail();

    await recordTrade('Buy', { Price: '1' });

    expect(app.getPathname()).toBe('/securities/alpha');
    expect(screen.getByText('Recorded')).toBeOnTheScreen();
    expect(app.triggerHaptic).toHaveBeenCalledTimes(1);
  });

  test('stores the current time in whole minutes', async () => {
    const app = await renderDetail();

    await recordTrade('Buy', { Price: '1' });

    expect(await readTrades(app)).toMatchObject([{ tradedAt: toTimestamp('2026-11-05 15:08') }]);
  });

  test('records one trade for a double tap', async () => {
    const app = await renderEntry('Buy');
    await fillFields({ Price: '1' });

    fireEvent.press(getButton('Save'));
    fireEvent.press(getButton('Save'));
    await flushUpdates();

    expect(await readTrades(app)).toHaveLength(1);
  });

  test('can be repeated after a failed write', async () => {
    const app = await renderDetail();
    app.failNextWrite();

    await recordTrade('Buy', { Price: '0.948' });
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    await pressButton('Save');
    expect(await readTrades(app)).toMatchObject([{ price: 0.948 }]);
  });
});

test.each([
  ['Increase price', 'Price', '0.949'],
  ['Decrease price', 'Price', '0.947'],
  ['Increase quantity', 'Quantity', '400'],
  ['Decrease quantity', 'Quantity', '200'],
  ['Buy 2 · 0.900', 'Price', '0.900'],
  ['Last · 1.020', 'Price', '1.020'],
  ['Sell all', 'Quantity', '750'],
])('%s sets %s to %s', async (buttonName, fieldLabel, expectedText) => {
  await renderEntry('Sell', { trades: [buildBuy(1.02, 750)] });
  await fillFields({ Price: '0.948', Quantity: '300' });

  await pressButton(buttonName);

  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(expectedText);
});

describe('the fee', () => {
  const FEE_OPTIONS = { feeRate: 0.01, minFee: 0.2, sharesPerLevel: 8000 };

  test('follows the price', async () => {
    await renderEntry('Buy', FEE_OPTIONS);

    await fillFields({ Price: '1.339' });

    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('1.07');
  });

  test.each([
    ['0', 0],
    ['', 1.07],
  ])('edited to %j is saved as %d', async (feeText, expectedFee) => {
    const app = await renderDetail(FEE_OPTIONS);

    await recordTrade('Buy', { Fee: feeText, Price: '1.339' });

    expect(await readTrades(app)).toMatchObject([{ fee: expectedFee }]);
  });
});

describe('a sell', () => {
  test('that is backdated is checked against later sells', async () => {
    await renderEntry('Sell', {
      trades: [buildBuy(1, 300), buildSell(1, 250, { at: '2026-03-09' }), buildBuy(1, 900, { at: '2026-03-10' })],
    });

    await pickDate('Date and time', '2026-03-05');
    await fillFields({ Price: '1' });
    await pressButton('Save');

    expect(screen.getByText('Sell exceeds holding (50 shares)')).toBeVisible();
  });

  test('that is refused loses its error when changed to a buy', async () => {
    await renderDetail();
    await recordTrade('Sell', { Price: '1' });
    expect(screen.getByRole('alert')).toBeVisible();

    await selectTab('Buy');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('with a typed last price', () => {
  const renderWithPriceFrom = (date) =>
    renderEntry('Buy', {
      lastPrice: 1.02,
      lastPriceAt: toTimestamp(date),
      sharesPerLevel: 1000,
      trades: [buildBuy(1, 1000)],
    });

  async function saveAtLowerPrice() {
    await fillFields({ Price: '0.9' });
    await pressButton('Save');
  }

  test('from an earlier day, the new trade values the holding by default', async () => {
    await renderWithPriceFrom('2026-11-04');

    await saveAtLowerPrice();

    expect(getButton('Cumulative profit, -100.00')).toBeVisible();
  });

  test('from an earlier day, turning the switch off keeps it', async () => {
    await renderWithPriceFrom('2026-11-04');

    await pressElement(screen.getByRole('switch', { name: 'Value the holding at this price' }));
    await saveAtLowerPrice();

    expect(getButton('Cumulative profit, +140.00')).toBeVisible();
  });

  test('from the same day, there is no switch', async () => {
    await renderWithPriceFrom('2026-11-05');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('that cannot be unset, the form closes and says that the trade is recorded', async () => {
    const app = await renderWithPriceFrom('2026-11-04');
    const { setItem } = app.storage;
    jest
      .spyOn(app.storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValueOnce(new Error('Injected write failure'));

    await saveAtLowerPrice();

    expect(screen.getByText(/^The trade is recorded, but/)).toBeOnTheScreen();
    expect(getButton('Holding, 2,000')).toBeVisible();
  });
});

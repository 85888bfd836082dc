import { screen } from '@testing-library/react-native';

import { buildBuy, buildSell, toTimestamp } from '../ledgerBuilders';
import {
  fillFields,
  getButton,
  getRow,
  pickDate,
  pressButton,
  renderDetail,
  selectOption,
  selectTab,
} from '../renderApp';

const TRADES = [
  buildBuy(1, 1000, { at: '2026-09-01', note: 'First line\nSecond line' }),
  buildBuy(0.95, 1000, { at: '2026-10-09 09:31:42' }),
  buildBuy(0.9, 1000, { at: '2026-11-02' }),
  buildSell(0.95, 1000, { at: '2026-11-03' }),
];

async function renderTrades(trades = TRADES) {
  const app = await renderDetail({ trades });
  await selectTab('Trades');
  return app;
}

const listDays = () => screen.getAllByRole('heading', { name: /2026/ }).map((heading) => heading.props.children);

describe('the list', () => {
  test('is grouped by day, newest first', async () => {
    await renderTrades();

    expect(listDays()).toEqual(['3 Nov 2026', '2 Nov 2026', '9 Oct 2026', '1 Sep 2026']);
  });

  test("shows a note's first line", async () => {
    await renderTrades();

    expect(screen.getByText('First line')).toBeVisible();
  });

  test('shows the profit that a sell closed', async () => {
    await renderTrades();

    expect(getButton('+50.00')).toHaveTextContent(/^Sell0\.950/);
  });

  test.each([
    ['out of grid', 0.8],
    ['opposite side', 1.05],
  ])('gives the badge "%s" to a buy at %d', async (expectedBadge, price) => {
    await renderTrades([buildBuy(price, 100)]);

    expect(screen.getByText(/out of grid|opposite side/)).toHaveTextContent(expectedBadge);
  });

  test('renders only some of a long history', async () => {
    await renderTrades(Array(2000).fill(buildBuy(1, 100, { at: '2026-03-02' })));

    expect(screen.getAllByText('1.000 × 100').length).toBeLessThan(50);
  });
});

describe('filters', () => {
  test('by side show the count and the totals', async () => {
    await renderTrades();

    await pressButton('Buys');

    expect(screen.getByLabelText('Trades found, 3')).toBeVisible();
    expect(screen.getByLabelText('Bought, 2,850.00')).toBeVisible();
    expect(screen.getByLabelText('Sold, 0.00')).toBeVisible();
  });

  test('by level and by a date preset combine', async () => {
    await renderTrades();

    await pressButton('Level');
    await selectOption('Buy 1 · 0.950');
    await pressButton('Date');
    await selectOption('This month');

    expect(listDays()).toEqual(['3 Nov 2026']);
  });

  test('by a custom range include both ends', async () => {
    await renderTrades();

    await pressButton('Date');
    await pickDate('From', '2026-10-09 23:00');
    await pickDate('To', '2026-11-02 01:00');
    await pressButton('Apply range');

    expect(listDays()).toEqual(['2 Nov 2026', '9 Oct 2026']);
  });

  test('refuse a custom range that ends before it starts', async () => {
    await renderTrades();

    await pressButton('Date');
    await pickDate('To', '2026-01-01');

    expect(getButton('Apply range')).toBeDisabled();
  });

  test('with no match can be cleared', async () => {
    await renderTrades();
    await pressButton('Date');
    await selectOption('Today');

    await pressButton('Clear filters');

    expect(listDays()).toHaveLength(4);
  });
});

describe('Trade Detail', () => {
  async function renderTrade(rowText, trades) {
    const app = await renderTrades(trades);
    await pressButton(rowText);
    return { ...app, readTrades: async () => (await app.readStoredPositions())[0].trades };
  }

  test('links a sell to the buy that it is paired with', async () => {
    const app = await renderTrade('+50.00');

    await pressButton('0.900 × 1,000');

    expect(app.getPathname()).toBe('/securities/alpha/trades/alpha-2');
  });

  test('shows the holding after the trade', async () => {
    await renderTrade('0.900 × 1,000');

    expect(getRow('Holding after')).toHaveTextContent(/3,000$/);
  });

  test('shows the quantity that is still open', async () => {
    await renderTrade('1.000 × 1,000');

    expect(getRow('Still open')).toHaveTextContent(/1,000 shares$/);
  });

  test('deletes a trade after confirmation', async () => {
    const app = await renderTrade('+50.00');

    await pressButton('Delete');

    expect(app.confirmAction.mock.lastCall[0].title).toBe('Delete this sell of 1,000 at 0.950?');
    expect(await app.readTrades()).toHaveLength(3);
  });

  test('keeps a trade whose deletion is cancelled', async () => {
    const app = await renderTrade('+50.00');
    app.confirmAction.mockResolvedValue(false);

    await pressButton('Delete');

    expect(await app.readTrades()).toHaveLength(4);
  });

  async function editTrade(valuesByLabel) {
    await pressButton('Edit');
    await fillFields(valuesByLabel);
    await pressButton('Save');
  }

  test('keeps the seconds of a time that an edit does not touch', async () => {
    const app = await renderTrade('09:31 · Buy 1');

    await editTrade({ Price: '0.86' });

    expect((await app.readTrades())[1]).toMatchObject({ price: 0.86, tradedAt: toTimestamp('2026-10-09 09:31:42') });
  });

  test('does not count an edited sell against itself', async () => {
    const app = await renderTrade('+50.00');

    await editTrade({ Quantity: '3000' });

    expect((await app.readTrades())[3].qty).toBe(3000);
  });

  test('refuses an edit that leaves a later sell uncovered', async () => {
    const app = await renderTrade('1.000 × 200', [buildBuy(1, 200), buildSell(1.1, 200)]);

    await editTrade({ Quantity: '100' });

    expect(screen.getByText(/holding negative at the sell on 3 Mar 2026/)).toBeOnTheScreen();
    expect((await app.readTrades())[0].qty).toBe(200);
  });
});

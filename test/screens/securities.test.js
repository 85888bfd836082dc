import { fireEvent, screen, within } from '@testing-library/react-native';

import { PALETTES } from '@/theme';

import { buildPosition } from '../ledgerBuilders';
import { LEDGER_SCENARIOS, loadSamplePositions } from '../ledgerScenarios';
import { fillFields, flushUpdates, getButton, pressButton, queryButton, renderApp } from '../renderApp';

const SAMPLE_POSITIONS = loadSamplePositions();
const renderSample = () => renderApp({ positions: SAMPLE_POSITIONS });

test('a row shows the code, holding, profit, return and position in the grid', async () => {
  await renderSample();

  expect(getButton(/^科创50ETF/)).toHaveTextContent('科创50ETF588000 · 64,000 shares+18,003.45+12.00%1.358 · Buy 1');
});

test('a profit of zero is grey', async () => {
  await renderApp({ positions: [buildPosition()] });

  expect(within(getButton(/^Alpha/)).getByText('0.00')).toHaveStyle({ color: PALETTES.light.secondary });
});

test('the total profit card opens Funds', async () => {
  const app = await renderSample();

  await pressButton('+16,810.70');

  expect(app.getPathname()).toBe('/funds');
});

describe('archiving', () => {
  test('moves a security to the archived list', async () => {
    await renderSample();

    await pressButton('Archive 科创50ETF');

    expect(queryButton(/^科创50ETF/)).toBeNull();
    expect(getButton('Archived 2')).toBeVisible();
  });

  test('is available to screen readers without a swipe', async () => {
    await renderSample();

    fireEvent(getButton(/^科创50ETF/), 'accessibilityAction', { nativeEvent: { actionName: 'archive' } });
    await flushUpdates();

    expect(getButton('Archived 2')).toBeVisible();
  });

  test('is undone by Restore', async () => {
    const app = await renderApp({ positions: LEDGER_SCENARIOS.allArchived });

    await pressButton('Show archived');
    await pressButton('Restore');

    expect((await app.readStoredPositions())[0].security.archived).toBe(false);
  });
});

describe('deleting', () => {
  test('states the trade count and keeps the security if cancelled', async () => {
    const app = await renderSample();
    app.confirmAction.mockResolvedValue(false);

    await pressButton('Delete 科创50ETF');

    expect(app.confirmAction.mock.lastCall[0].title).toBe('Delete 科创50ETF and its 83 trades?');
    expect(await app.readStoredPositions()).toHaveLength(6);
  });

  test('removes the security once confirmed', async () => {
    const app = await renderSample();

    await pressButton('Delete 科创50ETF');

    expect(await app.readStoredPositions()).toEqual(SAMPLE_POSITIONS.slice(1));
  });
});

describe('search', () => {
  async function searchSample(query) {
    await renderSample();
    await pressButton('Search');
    await fillFields({ 'Search by code or name': query });
  }

  test.each(['5188', '黄金etf', ' ５１８８ '])('finds one security for %j', async (query) => {
    await searchSample(query);

    expect(screen.getByText(/shares$/)).toHaveTextContent(/^518880/);
  });

  test('has a no-match state that clears the query', async () => {
    await searchSample('600519');

    await pressButton('Clear search');

    expect(screen.getAllByText(/shares$/)).toHaveLength(5);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { buildBuy, buildPosition, buildSell } from '../ledgerBuilders';
import { LEDGER_SCENARIOS, loadSamplePositions } from '../ledgerScenarios';
import {
  getButton,
  getRow,
  layOutChart,
  pressButton,
  pressElement,
  renderApp,
  selectOption,
  selectTab,
} from '../renderApp';

const SAMPLE_POSITIONS = loadSamplePositions();
const renderFunds = (positions = SAMPLE_POSITIONS) => renderApp({ positions, url: '/funds' });
const pressFigure = (name) => pressElement(screen.getByLabelText(new RegExp(`^${name}, `)));

test.each([
  ['Total assets', '586,810.70', '168,003.45'],
  ['Total profit', '+16,810.70', '+18,003.45'],
  ['Return', '+2.95%', '+18,003.45 ÷ 150,000.00'],
  ['Total invested', '570,000.00', '150,000.00'],
  ['Cash balance', '208,324.20', '81,091.45'],
  ['Holding value', '378,486.50', '86,912.00'],
])("%s opens a formula that gives %s, with each security's part", async (name, expectedResult, expectedPart) => {
  await renderFunds();

  await pressFigure(name);

  expect(getRow(`= ${name}`)).toHaveTextContent(expectedResult, { exact: false });
  expect(getRow('科创50ETF')).toHaveTextContent(expectedPart, { exact: false });
});

test("a security's part closes the sheet and opens that security", async () => {
  const app = await renderFunds(LEDGER_SCENARIOS.oneTrade);
  await pressFigure('Cash balance');

  await pressElement(getRow('Alpha'));

  expect(app.getPathname()).toBe('/securities/alpha');
  expect(screen.queryByText('= Cash balance', { includeHiddenElements: true })).toBeNull();
});

test('a legend row shows the amount of its slice', async () => {
  await renderFunds();

  await pressFigure('创业板ETF');

  expect(screen.getByLabelText(/^Assets: /)).toHaveTextContent('100,776.00创业板ETF');
});

test.each([
  ['Profit', ['000002', '000003', '000001']],
  ['Return', ['000003', '000002', '000001']],
  ['Holding value', ['000002', '000001', '000003']],
])('securities sort by %s', async (sortName, expectedCodes) => {
  await renderFunds([
    buildPosition({ id: 'flat', code: '000001', trades: [buildBuy(1, 500)] }),
    buildPosition({ id: 'large', code: '000002', trades: [buildBuy(1, 9000), buildSell(1.01, 100)] }),
    buildPosition({ id: 'small', code: '000003', trades: [buildBuy(1, 100), buildSell(1.1, 100)] }),
  ]);

  await pressButton(/^Sort by/);
  await selectOption(sortName);

  expect(screen.getAllByText(/^\d{6}$/).map((code) => code.props.children)).toEqual(expectedCodes);
});

describe('profit over time', () => {
  test('counts a range back from the last point', async () => {
    await renderFunds(LEDGER_SCENARIOS.dominantLoss);

    await selectTab('1Y');

    expect(screen.getByRole('slider')).toHaveAccessibleName(
      'Profit from 2 Mar 2025 to 2 Mar 2026: changed by -83,990.00 and ended at -83,980.00',
    );
  });

  test("lets a screen reader step to a day's value", async () => {
    await renderFunds(LEDGER_SCENARIOS.dominantLoss);
    await layOutChart();

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(getRow('9 Oct 2025')).toHaveTextContent(/^\+160\.00/);
  });
});

test('the profit sources add up to the total', async () => {
  await renderFunds();

  expect(getRow('Grid round trips')).toHaveTextContent(/\+70,129\.87$/);
  expect(getRow('T trades')).toHaveTextContent(/\+6,462\.16$/);
  expect(getRow('Open lots')).toHaveTextContent(/-59,781\.33$/);
  expect(getRow('after 366.80 in fees')).toHaveTextContent(/\+16,810\.70$/);
});

describe('closed profit by month', () => {
  test('has twelve bars, months with no round trip included', async () => {
    await renderFunds(LEDGER_SCENARIOS.everythingSold);

    expect(screen.getAllByLabelText(/^\w{3} 202\d, /)).toHaveLength(12);
  });

  test("shows a tapped month's value", async () => {
    await renderFunds(LEDGER_SCENARIOS.dominantLoss);

    await pressFigure('Oct 2025');

    expect(getRow('Oct 2025')).toHaveTextContent(/^\+10\.00/);
  });

  test('reaches earlier months', async () => {
    await renderFunds(LEDGER_SCENARIOS.dominantLoss);

    await pressButton('Earlier months');

    expect(getButton('Dec 2024, +10.00')).toBeVisible();
    expect(getButton('Earlier months')).toBeDisabled();
  });
});

test('cash for the lower levels shows the total needed and a shortfall', async () => {
  await renderFunds();

  expect(getRow('Needed')).toHaveTextContent(/183,317\.33/);
  expect(getRow('7,542.33 short')).toHaveTextContent(/^中概互联ETF5 levels, down to 0\.844/);
});

test('a long list of securities shows the rest on request', async () => {
  await renderFunds(LEDGER_SCENARIOS.longNames);

  await pressElement(screen.getAllByLabelText('Show 22 more')[0]);

  expect(screen.getAllByText(/^SH5100/)).toHaveLength(30);
});

test.each([
  ['noSecurities', 'No funds to show yet'],
  ['allArchived', '1 archived security is not counted.'],
  ['noTrades', 'Nothing to chart yet'],
  ['oneTrade', 'One day so far'],
  ['everythingSold', '0% of 10,000.00 used'],
  ['zeroCapital', 'No capital set'],
  ['negativeCash', /^Cash is negative \(-950\.00\), so it has no slice/],
  ['lossThroughout', '¥9,545.00'],
  ['dominantLoss', '¥116,020.00'],
  ['longNames', 'Other'],
  ['billions', '¥168,763,730,053.15'],
])('the state %s shows %s', async (scenarioName, expectedText) => {
  await renderFunds(LEDGER_SCENARIOS[scenarioName]);

  expect(screen.getByText(expectedText)).toBeVisible();
});

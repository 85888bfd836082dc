import { screen } from '@testing-library/react-native';

import { loadSamplePositions } from '../ledgerScenarios';
import { getButton, layOutChart, pressButton, recordTrade, renderApp, selectTab } from '../renderApp';

const SAMPLE_POSITIONS = loadSamplePositions();
const [{ security, trades }] = SAMPLE_POSITIONS;
const SECURITY_URL = `/securities/${security.id}`;

/** Money has two decimals, every quantity in the sample has a separator, and axis labels end in "k". */
const AMOUNT_PATTERN = /\d\.\d\d(?![\d%])|\d,\d{3}|\dk$/;

const renderMasked = (url) => renderApp({ positions: SAMPLE_POSITIONS, settings: { isAmountMasked: true }, url });

/** Returns every rendered text and accessibility text that contains an amount or a quantity. */
function listExposedAmounts() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string')
    .flatMap(({ props }) =>
      [props.children, props.accessibilityLabel, props['aria-label'], props['aria-valuetext']].flat(),
    )
    .filter((text) => typeof text === 'string' && AMOUNT_PATTERN.test(text));
}

test('the eye button masks Funds, its chart axis included', async () => {
  await renderApp({ positions: SAMPLE_POSITIONS, url: '/funds' });
  await layOutChart();
  expect(listExposedAmounts()).toEqual(expect.arrayContaining(['¥586,810.70', '60k', 'Cash balance, 208,324.20']));

  await pressButton('Hide amounts');

  expect(listExposedAmounts()).toEqual([]);
});

test('the mask persists across a restart', async () => {
  const app = await renderApp({ url: '/funds' });
  await pressButton('Hide amounts');

  await app.restartApp('/funds');

  expect(getButton('Show amounts')).toBeVisible();
});

test.each([
  ['Securities', '/', () => {}],
  ['a funds formula', '/funds', () => pressButton(/^Holding value,/)],
  ['a level sheet', SECURITY_URL, () => pressButton(/^Start,/)],
  ['a summary formula', SECURITY_URL, () => pressButton(/^Average cost,/)],
  ['filtered trades', SECURITY_URL, () => selectTab('Trades').then(() => pressButton('Buys'))],
  ['the Chart tab', SECURITY_URL, () => selectTab('Chart').then(layOutChart)],
  ['Trade Detail', `${SECURITY_URL}/trades/${trades[0].id}`, () => {}],
])('%s exposes no amount or quantity', async (_name, url, openView) => {
  await renderMasked(url);

  await openView();

  expect(screen.getAllByText(/••••/).length).toBeGreaterThan(1);
  expect(listExposedAmounts()).toEqual([]);
});

test('a form is not masked', async () => {
  await renderMasked(SECURITY_URL);

  await recordTrade('Sell', { Price: '1.395', Quantity: '80000' });

  expect(screen.getByText('Sell exceeds holding (64,000 shares)')).toBeVisible();
});

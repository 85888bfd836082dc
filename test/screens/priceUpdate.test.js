import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildBuy, buildPosition, toTimestamp } from '../ledgerBuilders';
import { fillFields, pressButton, renderApp } from '../renderApp';

const POSITIONS = [
  buildPosition({ capital: 100, trades: [buildBuy(1, 100)] }),
  buildPosition({
    id: 'beta',
    name: 'Beta',
    lastPrice: 1.1,
    lastPriceAt: toTimestamp('2026-03-09'),
    trades: [buildBuy(1, 100)],
  }),
];

const renderForm = () => renderApp({ positions: POSITIONS, url: '/prices' });
const readSecurities = async (app) => (await app.readStoredPositions()).map((position) => position.security);

test('shows the new total profit while typing', async () => {
  await renderForm();

  await fillFields({ 'Last price, Alpha': '1.25' });

  expect(screen.getByLabelText('Total profit, +35.00')).toBeVisible();
});

test('commits every change with one write', async () => {
  const app = await renderForm();
  jest.spyOn(app.storage, 'setItem');

  await fillFields({ 'Last price, Alpha': '1.25', 'Allocated capital, Beta': '5000' });
  await pressButton('Save');

  expect(await readSecurities(app)).toMatchObject([{ lastPrice: 1.25 }, { capital: 5000 }]);
  expect(app.storage.setItem).toHaveBeenCalledTimes(1);
});

test('returns to Funds with the new figures', async () => {
  await renderApp({ positions: POSITIONS, url: '/funds' });

  await pressButton('Update prices');
  await fillFields({ 'Last price, Alpha': '1.25' });
  await pressButton('Save');

  expect(screen.getByLabelText('Holding value, 235.00')).toBeVisible();
});

test('does not count an unchanged price as typed', async () => {
  const app = await renderForm();

  await fillFields({ 'Allocated capital, Alpha': '5000', 'Last price, Beta': '1.1' });
  await pressButton('Save');

  expect(await readSecurities(app)).toMatchObject([{ lastPrice: null }, { lastPriceAt: toTimestamp('2026-03-09') }]);
});

test('unsets a cleared price', async () => {
  const app = await renderForm();

  await fillFields({ 'Last price, Beta': '' });
  await pressButton('Save');

  expect((await readSecurities(app))[1]).toMatchObject({ lastPrice: null, lastPriceAt: null });
});

test('saves nothing while one field is invalid', async () => {
  const app = await renderForm();

  await fillFields({ 'Last price, Alpha': '1.25', 'Last price, Beta': '1.2345' });
  await pressButton('Save');

  expect(screen.getByText('Last price can have at most 3 decimals')).toBeVisible();
  expect(await app.readStoredPositions()).toEqual(POSITIONS);
});

test('Next above the keyboard moves to the next price', async () => {
  useKeyboardState.mockImplementation((selectValue) => selectValue({ isVisible: true }));
  await renderForm();
  fireEvent(screen.getByLabelText('Last price, Alpha'), 'focus');
  TextInput.prototype.focus.mockClear();

  await pressButton('Next');

  expect(TextInput.prototype.focus.mock.contexts.map((input) => input.props['aria-label'])).toEqual([
    'Last price, Beta',
  ]);
});

test('the "spent beyond capital" badge focuses the capital of the overspent security', async () => {
  await renderApp({ positions: POSITIONS, url: '/funds' });

  await pressButton('Set capital');

  expect(screen.getByLabelText('Allocated capital, Beta')).toHaveProp('autoFocus', true);
});

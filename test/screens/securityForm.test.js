import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildBuy, buildPosition } from '../ledgerBuilders';
import { fillFields, getRow, pressButton, renderApp } from '../renderApp';

const REQUIRED_VALUES = { Code: '588000', 'Starting price': '1.395', Step: '4' };

const renderNewForm = (locale) => renderApp({ url: '/securities/new', locale });
const renderEditForm = () =>
  renderApp({ positions: [buildPosition({ trades: [buildBuy(0.9, 100)] })], url: '/securities/alpha/edit' });

test('each invalid field has its own message', async () => {
  await renderNewForm();

  await fillFields({
    Name: 'x'.repeat(31),
    'Starting price': '1.2345',
    Step: '51',
    'Shares per level': '0',
    Levels: '2.5',
    'Allocated capital': '10万',
    'Fee rate (optional)': '2',
    'Minimum fee (optional)': '-1',
  });
  await pressButton('Save');

  expect(screen.getAllByText(/must|required|at most/).map((message) => message.props.children)).toEqual([
    'Code is required',
    'Name can have at most 30 characters',
    'Starting price can have at most 3 decimals',
    'Step must be from 0.1 to 50',
    'Shares per level must be greater than 0',
    'Levels must be a whole number',
    'Allocated capital must be a number',
    'Fee rate must be from 0 to 1',
    'Minimum fee must be from 0 to 100,000,000',
  ]);
});

test('a message clears as its field is corrected', async () => {
  await renderNewForm();
  await pressButton('Save');

  await fillFields({ Code: '588000' });

  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

test("the preview shows the grid's range and the cash for its buy levels", async () => {
  await renderNewForm();

  await fillFields({ ...REQUIRED_VALUES, 'Shares per level': '8000', Levels: '8', 'Fee rate (optional)': '0.01' });

  expect(getRow('Buy 8')).toHaveTextContent(/0\.949/);
  expect(getRow('Sell 8')).toHaveTextContent(/1\.841/);
  expect(getRow('Cash to fill all 8 buy levels')).toHaveTextContent(/73,215\.32/);
});

test("a comma is the decimal mark where the device's locale says so", async () => {
  const app = await renderNewForm({ decimalSeparator: ',' });

  await fillFields({ ...REQUIRED_VALUES, 'Starting price': '1,395' });
  await pressButton('Save');

  expect((await app.readStoredPositions())[0].security.startPrice).toBe(1.395);
});

test('a failed write shows an error and leaves the form filled in', async () => {
  const app = await renderNewForm();
  app.failNextWrite();

  await fillFields(REQUIRED_VALUES);
  await pressButton('Save');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('588000');
});

describe('leaving', () => {
  test('an unchanged form asks nothing', async () => {
    const app = await renderEditForm();

    await pressButton('Close');

    expect(app.confirmAction).not.toHaveBeenCalled();
    expect(app.getPathname()).toBe('/');
  });

  test.each([
    [true, '/'],
    [false, '/securities/new'],
  ])(
    'a changed form by system Back, with the answer %s to Discard, ends at %s',
    async (isConfirmed, expectedPathname) => {
      const app = await renderNewForm();
      app.confirmAction.mockResolvedValue(isConfirmed);
      await fillFields({ Code: '588000' });

      await act(async () => router.back());

      expect(app.getPathname()).toBe(expectedPathname);
    },
  );
});

describe('editing', () => {
  test.each([
    [true, -1],
    [false, -2],
  ])(
    'the grid, with the answer %s to the confirmation, leaves the trade on level %i',
    async (isConfirmed, expectedLevelIndex) => {
      const app = await renderEditForm();
      app.confirmAction.mockResolvedValue(isConfirmed);

      await fillFields({ Step: '10' });
      await pressButton('Save');

      expect((await app.readStoredPositions())[0].trades[0].levelIndex).toBe(expectedLevelIndex);
    },
  );

  test('another field needs no confirmation', async () => {
    const app = await renderEditForm();

    await fillFields({ 'Shares per level': '500' });
    await pressButton('Save');

    expect(app.confirmAction).not.toHaveBeenCalled();
    expect((await app.readStoredPositions())[0].security.sharesPerLevel).toBe(500);
  });

  test.each([
    ['Archive', 'Every security is archived'],
    ['Delete', 'No securities yet'],
  ])('offers %s, which returns to Securities', async (buttonName, expectedTitle) => {
    await renderEditForm();

    await pressButton(buttonName);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});

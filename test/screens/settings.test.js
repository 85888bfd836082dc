import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/theme';

import { version } from '../../package.json';
import { loadSamplePositions } from '../ledgerScenarios';
import { getRow, pressButton, queryButton, renderApp, selectOption } from '../renderApp';

const renderSettings = (options) => renderApp({ url: '/settings', ...options });

test('counts every record, archived ones included', async () => {
  await renderSettings({ positions: loadSamplePositions() });

  expect(screen.getByText('6 securities and 432 trades')).toBeVisible();
});

test('the language follows a Chinese device', async () => {
  await renderSettings({ locale: { languageCode: 'zh' } });

  expect(screen.getByRole('heading', { name: '设置' })).toBeVisible();
});

test('a chosen language persists', async () => {
  const app = await renderSettings();
  await pressButton('Language');
  await selectOption('简体中文');

  await app.restartApp();

  expect(screen.getByText('还没有标的')).toBeVisible();
});

test('the dark appearance applies to the app and to native dialogs', async () => {
  const app = await renderSettings();

  await pressButton('Appearance');
  await selectOption('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: PALETTES.dark.text });
  expect(app.applyAppearance).toHaveBeenLastCalledWith('dark');
});

test('the colour convention is information, not a control', async () => {
  await renderSettings();

  expect(getRow('Colours')).toHaveTextContent(/Red upGreen down$/);
  expect(queryButton('Colours')).toBeNull();
});

test('opens the disclaimer', async () => {
  await renderSettings();

  await pressButton('Disclaimer');

  expect(screen.getByText(/no investment advice/)).toBeVisible();
});

test("shows the app config's version, which equals the package's", async () => {
  await renderSettings();

  expect(getRow('Version')).toHaveTextContent(version, { exact: false });
});

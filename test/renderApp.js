import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions, Modal, View } from 'react-native';

import { AppProviders } from '@/features/shell/AppProviders';

import { buildPosition, toTimestamp } from './ledgerBuilders';
import { createSeededStorage, loadStore } from './storeHelpers';

const CURRENT_TIME = toTimestamp('2026-11-05 15:08:20');
const WINDOW_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
const FRAME_DURATION_MS = 20;
const FLUSH_FRAME_COUNT = 4;

function createTestServices(storage) {
  return {
    storage,
    pickFile: jest.fn().mockResolvedValue(null),
    shareFile: jest.fn().mockResolvedValue(),
    confirmAction: jest.fn().mockResolvedValue(true),
    triggerHaptic: jest.fn(),
    applyAppearance: jest.fn(),
    DateTimePicker: ({ onConfirm }) => <View testID="date-time-picker" onConfirm={onConfirm} />,
  };
}

/** Runs pending promises, effects and animation frames. */
export async function flushUpdates() {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  }
}

/** Renders the real routes at `url`, at 15:08 on 5 November 2026. Unless `storage` is given, it holds `positions`. */
export async function renderApp({ positions = [], settings, storage, url = '/', locale } = {}) {
  jest.useFakeTimers({ now: new Date(CURRENT_TIME) });
  Dimensions.set({ window: WINDOW_DIMENSIONS, screen: WINDOW_DIMENSIONS });
  useLocales.mockReturnValue([{ languageCode: 'en', decimalSeparator: '.', ...locale }]);
  const services = createTestServices(storage ?? (await createSeededStorage(positions, settings)));
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  const { getPathname } = renderRouter('./app', { initialUrl: url, wrapper });
  await flushUpdates();

  return {
    ...services,
    getPathname,
    setPickedFile: (content) =>
      services.pickFile.mockResolvedValue({ name: 'backup.csv', bytes: Buffer.from(content) }),
    readStoredPositions: async () => (await loadStore(services.storage)).getState().positions,
    failNextWrite: () =>
      jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Injected write failure')),
    restartApp(restartUrl) {
      screen.unmount();
      return renderApp({ storage: services.storage, url: restartUrl, locale });
    },
  };
}

/** Renders Security Detail for a ledger of one position, built from `positionOptions`. */
export function renderDetail(positionOptions) {
  return renderApp({ positions: [buildPosition(positionOptions)], url: '/securities/alpha' });
}

/** Gives the profit chart a width, without which it draws nothing. */
export async function layOutChart() {
  fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 280 } } });
  await flushUpdates();
}

export async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
  await flushUpdates();
}

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const pressButton = (name) => pressElement(getButton(name));
export const selectTab = (name) => pressElement(screen.getByRole('tab', { name }));
export const selectOption = (name) => pressElement(screen.getByRole('radio', { name }));

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), value));
  }
}

export async function pickDate(label, localText) {
  await pressButton(new RegExp(`^${label},`));
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(toTimestamp(localText))));
}

/** Records a trade from Security Detail. `sideLabel` is "Buy" or "Sell". */
export async function recordTrade(sideLabel, valuesByLabel) {
  await pressButton(sideLabel);
  await fillFields(valuesByLabel);
  await pressButton('Save');
}

/** Returns the accessible element around the text `label`, within the open sheet if there is one. */
export function getRow(label) {
  const container = screen.UNSAFE_queryByType(Modal) ?? screen.root;
  let element = within(container).getByText(label).parent;
  while (!(element.type === 'View' && element.props.accessible)) element = element.parent;
  return element;
}

import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { I18N_INSTANCES } from '@/i18n';

import { AndroidDateTimePicker, IosDateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DAY = new Date(2026, 2, 2, 15, 8);
const PICKED_TIME = new Date(2026, 2, 2, 9, 31);

function renderPicker(Picker, mode) {
  const props = {
    mode,
    value: new Date(2026, 10, 5, 15, 8),
    maximumDate: new Date(2026, 10, 6),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    renderSheet: jest.fn((picker) => picker),
  };
  render(
    <I18nextProvider i18n={I18N_INSTANCES.zh}>
      <Picker {...props} />
    </I18nextProvider>,
  );
  return props;
}

describe('on Android', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = (date) => act(async () => getOpenDialog().onValueChange({}, date));

  test('opens a date dialog that ends at the maximum date', () => {
    const { maximumDate } = renderPicker(AndroidDateTimePicker, 'datetime');

    expect(getOpenDialog()).toMatchObject({ mode: 'date', maximumDate });
  });

  test('confirms the result of a time dialog on the picked day', async () => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker, 'datetime');

    await confirmDialog(PICKED_DAY);
    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DAY });

    await confirmDialog(PICKED_TIME);
    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  test('has no time dialog in date mode', async () => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker, 'date');

    await confirmDialog(PICKED_DAY);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DAY);
  });

  test('confirms nothing if the time dialog is dismissed', async () => {
    const { onConfirm, onDismiss } = renderPicker(AndroidDateTimePicker, 'datetime');
    await confirmDialog(PICKED_DAY);

    await act(async () => getOpenDialog().onDismiss());

    expect(onDismiss).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const getPickerProps = () => NativeDateTimePicker.mock.lastCall[0];

  test("shows one combined picker in the app's language", () => {
    const { maximumDate } = renderPicker(IosDateTimePicker, 'datetime');

    expect(getPickerProps()).toMatchObject({ mode: 'datetime', locale: 'zh-Hans-CN', maximumDate });
  });

  test('passes the selected date to the sheet', () => {
    const { renderSheet } = renderPicker(IosDateTimePicker, 'datetime');

    act(() => getPickerProps().onValueChange({}, PICKED_TIME));

    expect(renderSheet).toHaveBeenLastCalledWith(expect.anything(), PICKED_TIME);
  });
});

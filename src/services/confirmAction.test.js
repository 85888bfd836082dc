import { Alert } from 'react-native';

import { confirmAction } from './confirmAction';

function openAlert(options) {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = confirmAction({ title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Cancel', ...options });
  const [, , buttons, { onDismiss }] = alertSpy.mock.lastCall;
  return { result, buttons, onDismiss };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('%s resolves to %s', async (buttonText, expected) => {
  const { result, buttons } = openAlert();

  buttons.find((button) => button.text === buttonText).onPress();

  expect(await result).toBe(expected);
});

test('dismissing the alert resolves to false', async () => {
  const { result, onDismiss } = openAlert();

  onDismiss();

  expect(await result).toBe(false);
});

test('has one button if there is no cancel label', () => {
  expect(openAlert({ cancelLabel: undefined }).buttons).toHaveLength(1);
});

import { Alert } from 'react-native';

/** Shows the native alert and resolves to whether it was confirmed. With no `cancelLabel` it has one button. */
export function confirmAction({ title, message, confirmLabel, cancelLabel, isDestructive = false }) {
  return new Promise((resolve) => {
    const confirmButton = {
      text: confirmLabel,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(true),
    };
    const cancelButton = { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) };
    Alert.alert(title, message, cancelLabel ? [cancelButton, confirmButton] : [confirmButton], {
      cancelable: true,
      onDismiss: () => resolve(false),
    });
  });
}

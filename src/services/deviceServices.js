import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Appearance } from 'react-native';

import { confirmAction } from './confirmAction';
import { DateTimePicker } from './DateTimePicker';
import { pickFile, shareFile } from './files';

function triggerHaptic() {
  // A device with no vibration motor rejects; the action that the haptic accompanies has still succeeded.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}

/** Makes native alerts, pickers and the keyboard follow `appearance`: "system", "light" or "dark". */
function applyAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

export const deviceServices = {
  storage: AsyncStorage,
  pickFile,
  shareFile,
  confirmAction,
  triggerHaptic,
  applyAppearance,
  DateTimePicker,
};

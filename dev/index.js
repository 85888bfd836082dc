// uuid needs crypto.getRandomValues, so the polyfill loads first.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each branch is required on demand, because its modules do not load on the other platform.
if (Platform.OS === 'web') registerRootComponent(require('./preview/BrowserPreview').BrowserPreview);
else require('../index');

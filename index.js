// uuid needs crypto.getRandomValues, so the polyfill loads first.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { deviceServices } from '@/services/deviceServices';

registerRootComponent(() => <Root services={deviceServices} />);

import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn() }));

jest.mock('expo-constants', () => {
  const actualModule = jest.requireActual('expo-constants');
  return {
    ...actualModule,
    __esModule: true,
    default: { ...actualModule.default, expoConfig: require('../app.json').expo },
  };
});

// The library's mock renders a sheet's content but never closes it.
jest.mock('@gorhom/bottom-sheet', () => {
  const { createContext, useContext } = require('react');
  const CloseContext = createContext(null);
  return {
    ...require('@gorhom/bottom-sheet/mock'),
    __esModule: true,
    default: ({ onClose, children }) => <CloseContext value={onClose}>{children}</CloseContext>,
    useBottomSheet: () => ({ close: useContext(CloseContext) }),
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 50 }),
  };
});

// A test fails if it logs a warning or an error, unless it clears the mock.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockReset();
  jest.spyOn(console, 'error').mockReset();
});

afterEach(() => {
  expect([...console.warn.mock.calls, ...console.error.mock.calls].map((args) => format(...args))).toEqual([]);
});

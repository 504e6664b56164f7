import '@testing-library/react-native/dont-cleanup-after-each';
// Registers the router's matchers and mocks, which the mocks below then override.
import 'expo-router/testing-library';

// jest-expo replaces fetch and XMLHttpRequest with stubs.
for (const [name, value] of Object.entries(globalThis.testHost.network.globals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Server responses update state at any time, so React must not expect act() around each update.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

jest.doMock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.doMock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.doMock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.doMock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.doMock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

// FlashList 2.0.2 ships a broken Jest setup. This viewport is tall enough for a page of 30 rows.
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.doMock('i18next', () => {
  const i18next = jest.requireActual('i18next');
  const { MISSING_KEY_OPTIONS } = require('./missingTranslations.js');
  return {
    createInstance: (options) => i18next.createInstance({ ...MISSING_KEY_OPTIONS, ...options }),
  };
});

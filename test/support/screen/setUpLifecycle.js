import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, screen } from '@testing-library/react-native';

import { setDeviceOnline } from './connectivity.js';
import { resetDeviceTime } from './deviceClock.js';
import { takeMissingTranslationKeys } from './missingTranslations.js';
import { discardApp, renderApp, takeAccessibilityProblems } from './renderApp.js';

const WARM_UP_TIMEOUT_MS = 600_000;

configure({ asyncUtilTimeout: 30_000 });

// React Native loads its modules on first render. With a cold transform cache that blocks the event
// loop for longer than the app's request timeout, so it must not happen during a test.
beforeAll(async () => {
  await globalThis.testHost.backend.reset();
  await renderApp({ path: '/' });
  await screen.findByRole('heading', { name: 'Discover' }, { timeout: WARM_UP_TIMEOUT_MS });
  await discardApp();
}, WARM_UP_TIMEOUT_MS);

beforeEach(async () => {
  setDeviceOnline(true);
  await AsyncStorage.clear();
  await globalThis.testHost.backend.reset();
});

afterEach(async () => {
  await discardApp();
  resetDeviceTime();

  const problems = [
    ...takeAccessibilityProblems(),
    ...takeMissingTranslationKeys().map((key) => `Missing translation key: ${key}`),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { setDeviceOnline } from './connectivity.js';
import { resetDeviceTime } from './deviceClock.js';
import { takeMissingTranslationKeys } from './missingTranslations.js';
import { stopApp, takeUnnamedControls } from './renderApp.js';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  setDeviceOnline(true);
  await AsyncStorage.clear();
  await globalThis.testHost.backend.reset();
});

afterEach(async () => {
  await stopApp();
  resetDeviceTime();

  const problems = [
    ...takeUnnamedControls().map((control) => `Control without an accessible name: ${control}`),
    ...takeMissingTranslationKeys().map((key) => `Missing translation key: ${key}`),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { terminate } from 'firebase/firestore';

import { AppProviders } from '../../../src/AppProviders.js';
import { createTestServices } from '../createTestServices.js';
import { setDeviceOnline } from './connectivity.js';
import { createTestFirebase } from './createTestFirebase.js';
import { restoreDeviceTimers } from './deviceClock.js';
import { findLowContrastTexts } from './findLowContrastTexts.js';
import { findUnnamedControls } from './findUnnamedControls.js';
import { waitForStorageWrites } from './waitForStorageWrites.js';

const accessibilityProblems = new Set();
let runningApp = null;
let lastStorageWrite = Promise.resolve();

function recordAccessibilityProblems(root) {
  for (const control of findUnnamedControls(root)) {
    accessibilityProblems.add(`Control without an accessible name: ${control}`);
  }
  for (const text of findLowContrastTexts(root)) {
    accessibilityProblems.add(`Text with a contrast below 4.5: ${text}`);
  }
}

export function takeAccessibilityProblems() {
  const problems = [...accessibilityProblems];
  accessibilityProblems.clear();
  return problems;
}

/** Ends the app at once, for a caller that does not need what it stored. */
export async function discardApp() {
  if (!runningApp) return;
  const { view, firebase } = runningApp;
  runningApp = null;
  if (view?.toJSON()) recordAccessibilityProblems(view.UNSAFE_root);
  await cleanupAsync();
  await terminate(firebase.db);
  await deleteApp(firebase.app);
  // A throttled save can still follow. Only the next start awaits it, so a test can arrange meanwhile.
  lastStorageWrite = waitForStorageWrites();
}

/** Ends the app like the operating system would: only AsyncStorage remains. */
export async function stopApp() {
  if (runningApp) await waitForStorageWrites();
  await discardApp();
}

async function startApp({ path = '/', user, serviceOverrides, isOnline = true }) {
  // Signing in needs the network; a restart must begin without it.
  setDeviceOnline(isOnline || Boolean(user));
  const firebase = createTestFirebase();
  runningApp = { firebase };
  if (user) await signInWithEmailAndPassword(firebase.auth, user.email, user.password);
  setDeviceOnline(isOnline);

  const services = createTestServices({ firebase, ...serviceOverrides });
  const AppWrapper = ({ children }) => (
    <>
      <AppProviders services={services}>{children}</AppProviders>
      {services.paymentSheet.Sheet && <services.paymentSheet.Sheet />}
    </>
  );
  runningApp.view = renderRouter('src/app', { initialUrl: path, wrapper: AppWrapper });
  // renderRouter enables fake timers, on which the Firebase SDK would stall.
  restoreDeviceTimers();
  return services;
}

/**
 * Starts the app on a phone with empty storage, signed in as user ({ email, password }) or as a
 * guest. A second call stops the first app, which is how a test switches to another phone.
 */
export async function renderApp({ path, user, services: serviceOverrides, isOnline } = {}) {
  await lastStorageWrite;
  await stopApp();
  await AsyncStorage.clear();

  const app = {
    services: await startApp({ path, user, serviceOverrides, isOnline }),

    setOnline: async (isNowOnline) => setDeviceOnline(isNowOnline),

    /** A cold start on the same phone: storage and the sign-in remain; app.services is new. */
    async restart(options = {}) {
      await stopApp();
      app.services = await startApp({
        path: options.path,
        isOnline: options.isOnline,
        serviceOverrides,
      });
    },
  };
  return app;
}

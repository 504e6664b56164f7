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
import { findUnnamedControls } from './findUnnamedControls.js';
import { waitForStorageWrites } from './waitForStorageWrites.js';

const unnamedControls = new Set();
let runningApp = null;

export function takeUnnamedControls() {
  const controls = [...unnamedControls];
  unnamedControls.clear();
  return controls;
}

/** Ends the app like the operating system would: only AsyncStorage remains. */
export async function stopApp() {
  if (!runningApp) return;
  const { view, firebase } = runningApp;
  runningApp = null;
  await waitForStorageWrites();
  if (view?.toJSON()) {
    for (const control of findUnnamedControls(view.UNSAFE_root)) unnamedControls.add(control);
  }
  await cleanupAsync();
  await terminate(firebase.db);
  await deleteApp(firebase.app);
}

async function startApp({ path = '/', user, serviceOverrides, isOnline = true }) {
  // Signing in needs the network; a restart must begin without it.
  setDeviceOnline(isOnline || Boolean(user));
  const firebase = createTestFirebase();
  runningApp = { firebase };
  if (user) await signInWithEmailAndPassword(firebase.auth, user.email, user.password);
  setDeviceOnline(isOnline);

  const services = createTestServices({ firebase, ...serviceOverrides });
  const wrapper = ({ children }) => (
    <>
      <AppProviders services={services}>{children}</AppProviders>
      {services.paymentSheet.Sheet && <services.paymentSheet.Sheet />}
    </>
  );
  runningApp.view = renderRouter('src/app', { initialUrl: path, wrapper });
  // renderRouter enables fake timers, on which the Firebase SDK would stall.
  restoreDeviceTimers();
  return services;
}

/**
 * Starts the app on a phone with empty storage, signed in as user ({ email, password }) or as a
 * guest. A second call stops the first app, which is how a test switches to another phone.
 */
export async function renderApp({ path, user, services: serviceOverrides, isOnline } = {}) {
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

import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createServices } from '../src/services/createServices.js';
import { connectAppToEmulators, getEmulatorAddress } from './connectAppToEmulators.js';
import { createDevConfig } from './createDevConfig.js';
import { createFakeAppleSignIn } from './fakes/device/createFakeAppleSignIn.js';
import { createFakeLocation } from './fakes/device/createFakeLocation.js';
import { registerDevApp } from './registerDevApp.js';

// The emulators run on the computer that serves the bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
const emulatorAddress = getEmulatorAddress({ host: metroHost });
const services = createServices(createDevConfig(emulatorAddress));
connectAppToEmulators(services.firebase, emulatorAddress);

const fakeAppleSignIn = createFakeAppleSignIn();
// The Auth emulator accepts Apple's real tokens, but cannot revoke them.
const appleSignIn =
  Platform.OS === 'ios'
    ? { ...services.appleSignIn, revokeAuthorization: fakeAppleSignIn.revokeAuthorization }
    : fakeAppleSignIn;

registerDevApp({
  ...services,
  appleSignIn,
  location: createFakeLocation(),
  crashReporter: { captureError: console.error },
});

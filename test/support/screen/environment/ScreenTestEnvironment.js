import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

import { createBackend } from './createBackend.js';
import { createNetwork } from './createNetwork.js';

/** Gives the sandbox what must run in real Node: the network stack and firebase-admin. */
export default class ScreenTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.testHost = {
      network: createNetwork(),
      backend: await createBackend(),
    };
  }
}

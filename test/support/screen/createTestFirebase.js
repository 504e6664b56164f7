import { initializeApp } from 'firebase/app';
import { initializeFirestore } from 'firebase/firestore';

import { connectAppToEmulators, getEmulatorAddress } from '../../../dev/connectAppToEmulators.js';
import { createDevConfig } from '../../../dev/createDevConfig.js';
import { createFirebase } from '../../../src/services/createFirebase.js';

export function createTestFirebase() {
  const portOffset = process.env.STUDIOLO_PORT_OFFSET;
  const emulatorAddress = getEmulatorAddress({ host: '127.0.0.1', portOffset });
  const { firebaseOptions } = createDevConfig(emulatorAddress);
  // xhr2 cannot stream a response, and Firestore skips detecting that if its handshake measures
  // 0 ms, as it can on a fake clock. createFirebase then returns this app and database.
  initializeFirestore(initializeApp(firebaseOptions), { experimentalForceLongPolling: true });
  const firebase = createFirebase(firebaseOptions);
  connectAppToEmulators(firebase, emulatorAddress);
  return firebase;
}

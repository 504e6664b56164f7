import { connectAppToEmulators, getEmulatorAddress } from '../../../dev/connectAppToEmulators.js';
import { createDevConfig } from '../../../dev/createDevConfig.js';
import { createFirebase } from '../../../src/services/createFirebase.js';

export function createTestFirebase() {
  const portOffset = process.env.STUDIOLO_PORT_OFFSET;
  const emulatorAddress = getEmulatorAddress({ host: '127.0.0.1', portOffset });
  const firebase = createFirebase(createDevConfig(emulatorAddress).firebaseOptions);
  connectAppToEmulators(firebase, emulatorAddress);
  return firebase;
}

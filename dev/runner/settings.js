import { fileURLToPath } from 'node:url';

import { FUNCTIONS_REGION } from '../../src/domain/deployment.js';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PROJECT_ID = 'demo-studiolo';
export const LOOPBACK_HOST = '127.0.0.1';
export const PORT_OFFSET = Number(process.env.STUDIOLO_PORT_OFFSET ?? 0);
export const DEFAULT_METRO_PORT = 8081;

export const PORTS = {
  auth: 9099 + PORT_OFFSET,
  firestore: 8080 + PORT_OFFSET,
  firestoreWebsocket: 9150 + PORT_OFFSET,
  functions: 5001 + PORT_OFFSET,
  eventarc: 9299 + PORT_OFFSET,
  tasks: 9499 + PORT_OFFSET,
  hub: 4400 + PORT_OFFSET,
  logging: 4500 + PORT_OFFSET,
  metro: DEFAULT_METRO_PORT + PORT_OFFSET,
  backOffice: 5173 + PORT_OFFSET,
};

// Without these, firebase-admin probes the cloud metadata address for credentials.
export const NO_METADATA_SERVER_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: LOOPBACK_HOST,
};

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function getFunctionsUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** The variables that point firebase-admin, the seed and the tests at the emulators. */
export function getEmulatorEnvironment(publicHost = LOOPBACK_HOST) {
  return {
    ...NO_METADATA_SERVER_ENVIRONMENT,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    FUNCTIONS_URL: getFunctionsUrl(publicHost),
  };
}

import './functions/disableMetadataServer.js';

import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createContext, systemClock } from '../functions/createContext.js';
import { FUNCTIONS_REGION } from '../src/domain/deployment.js';
import { createFakePaymentGateway } from './fakes/createFakePaymentGateway.js';
import { createFakePushGateway } from './fakes/createFakePushGateway.js';
import { createFirestoreStore } from './fakes/stores.js';

const OPERATOR = {
  legalName: 'Studiolo GmbH',
  address: { street: 'Musterstraße 1', postcode: '10115', city: 'Berlin' },
  taxNumber: 'DE123456789',
  vatMode: 'rate',
  vatPercent: 19,
  timeZone: 'Europe/Berlin',
};

/** Creates a server context on the emulators, with fake gateways whose state is in `createStore(db)`. */
export function createEmulatorContext({
  projectId,
  clock = systemClock,
  createStore = createFirestoreStore,
  logger = console,
}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('FIRESTORE_EMULATOR_HOST is not set');
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  const store = createStore(db);
  const functionsUrl =
    process.env.FUNCTIONS_URL ?? `http://127.0.0.1:5001/${projectId}/${FUNCTIONS_REGION}`;
  return createContext({
    db,
    auth: getAuth(app),
    clock,
    paymentGateway: createFakePaymentGateway({ store }),
    pushGateway: createFakePushGateway({ store }),
    qrSigningKey: 'development-signing-key',
    config: { functionsUrl, operator: OPERATOR },
    logger,
  });
}

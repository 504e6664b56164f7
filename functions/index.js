import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import * as logger from 'firebase-functions/logger';

import { readConfig, readQrSigningKey } from './config.js';
import { createContext, systemClock } from './createContext.js';
import { createFunctions } from './createFunctions.js';
import { createUnconfiguredPaymentGateway } from './gateways/paymentGateway.js';
import { createUnconfiguredPushGateway } from './gateways/pushGateway.js';

function readSettings() {
  return { config: readConfig(process.env), qrSigningKey: readQrSigningKey(process.env) };
}

// K_SERVICE is set in an instance, and not while the CLI analyzes the code. An error here fails the
// deployment and keeps the previous revision, whereas onInit waits for the first request.
if (process.env.K_SERVICE) readSettings();

let context;

onInit(() => {
  const app = initializeApp();
  context = createContext({
    db: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    paymentGateway: createUnconfiguredPaymentGateway(),
    pushGateway: createUnconfiguredPushGateway(),
    logger,
    ...readSettings(),
  });
});

export const {
  executeOperation,
  uploadPhoto,
  runJob,
  onMessageCreated,
  runScheduledTasks,
  paymentWebhook,
  getPhoto,
  getInvoicePdf,
  getCoursePage,
  backOffice,
} = createFunctions({ getContext: () => context, secrets: ['QR_SIGNING_KEY'] });

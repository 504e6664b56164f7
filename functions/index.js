import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import * as logger from 'firebase-functions/logger';

import { readConfig, readRequiredVariable } from './config.js';
import { createContext, systemClock } from './createContext.js';
import { createFunctions } from './createFunctions.js';
import { createUnconfiguredPaymentGateway } from './gateways/paymentGateway.js';
import { createUnconfiguredPushGateway } from './gateways/pushGateway.js';

let context;

// Runs when an instance starts, and not while the CLI analyzes the code for deployment.
onInit(() => {
  const config = readConfig(process.env);
  const qrSigningKey = readRequiredVariable(process.env, 'QR_SIGNING_KEY');
  const app = initializeApp();
  context = createContext({
    db: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    paymentGateway: createUnconfiguredPaymentGateway(),
    pushGateway: createUnconfiguredPushGateway(),
    qrSigningKey,
    config,
    logger,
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

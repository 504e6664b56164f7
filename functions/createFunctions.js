import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '../src/domain/deployment.js';
import { OperationError } from '../src/domain/errors.js';
import { collectFromAreas } from './areas.js';
import { handlePaymentWebhook } from './gateways/handlePaymentWebhook.js';
import { runJob } from './jobs/runJob.js';
import { uploadPhotoOperation } from './media/uploadPhoto.js';
import { executeOperation } from './operations.js';
import { runOperation } from './runOperation.js';
import { runScheduledTasks } from './runScheduledTasks.js';

const BACKGROUND_TIMEOUT_SECONDS = 240;

async function toCallableResult(promise) {
  try {
    // The callable protocol encodes a Date as an empty object; JSON makes it an ISO string.
    return JSON.parse(JSON.stringify((await promise) ?? null));
  } catch (error) {
    if (!(error instanceof OperationError)) throw error;
    const { code, details, message } = error;
    throw new HttpsError('failed-precondition', message, { code, details });
  }
}

/** `getContext` is called on each request, because secrets are not readable during deployment. */
export function createFunctions({ getContext, secrets = [] }) {
  const options = { region: FUNCTIONS_REGION, memory: '512MiB', secrets };
  const backgroundOptions = { ...options, timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS };
  const httpHandlers = [
    ...collectFromAreas('httpHandlers'),
    ['paymentWebhook', handlePaymentWebhook],
  ];

  return {
    executeOperation: onCall(options, ({ data, auth }) =>
      toCallableResult(
        executeOperation(getContext(), { name: data?.name, input: data?.input, caller: auth }),
      ),
    ),
    uploadPhoto: onCall({ ...options, memory: '1GiB', concurrency: 4 }, ({ data, auth }) =>
      toCallableResult(
        runOperation(getContext(), uploadPhotoOperation, { input: data, caller: auth }),
      ),
    ),
    runJob: onDocumentCreated({ ...backgroundOptions, document: 'jobs/{jobId}' }, (event) =>
      runJob(getContext(), event.params.jobId),
    ),
    runScheduledTasks: onSchedule({ ...backgroundOptions, schedule: 'every 1 minutes' }, () =>
      runScheduledTasks(getContext()),
    ),
    ...Object.fromEntries(
      [...collectFromAreas('documentTriggers')].map(([name, { document, handler }]) => [
        name,
        onDocumentCreated({ ...backgroundOptions, document, retry: true }, (event) =>
          handler(getContext(), event.params),
        ),
      ]),
    ),
    ...Object.fromEntries(
      httpHandlers.map(([name, handler]) => [
        name,
        onRequest(options, (request, response) => handler(getContext(), request, response)),
      ]),
    ),
  };
}

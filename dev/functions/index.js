import './disableMetadataServer.js';

import { onCall } from 'firebase-functions/https';

import { createFunctions } from '../../functions/createFunctions.js';
import { FUNCTIONS_REGION } from '../../src/domain/deployment.js';
import { createEmulatorContext } from '../createEmulatorContext.js';
import { deliverWebhooks } from '../factories/background.js';

let context;

function getContext() {
  context ??= createEmulatorContext({ projectId: process.env.GCLOUD_PROJECT });
  return context;
}

export const {
  executeOperation,
  uploadPhoto,
  runJob,
  onMessageCreated,
  paymentWebhook,
  getPhoto,
  getInvoicePdf,
  getCoursePage,
  backOffice,
} = createFunctions({ getContext });

// What the fake payment sheet and the fake push service on the device can ask for.
const CONTROLS = {
  async confirmPayment({ input }) {
    const result = await getContext().paymentGateway.confirmPayment(input);
    await deliverWebhooks(getContext());
    return result;
  },
  takePushMessages: ({ auth }) => (auth ? getContext().pushGateway.takeMessages(auth.uid) : []),
};

export const controlFakeGateways = onCall({ region: FUNCTIONS_REGION }, ({ data, auth }) =>
  CONTROLS[data.method]({ input: data.input, auth }),
);

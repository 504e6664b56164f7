import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createUser } from '../../dev/factories/index.js';
import { createTestContext } from '../../test/support/createTestContext.js';
import { readConfig } from '../config.js';

const runFile = promisify(execFile);
// Inside the repository, so that the bundle finds its packages in node_modules.
const BUNDLE_DIRECTORY = 'build/functions-test';

const PRODUCTION_VARIABLES = {
  K_SERVICE: 'executeoperation',
  FUNCTIONS_URL: 'https://functions.example',
  QR_SIGNING_KEY: 'test-signing-key',
  OPERATOR_LEGAL_NAME: 'Studiolo GmbH',
  OPERATOR_STREET: 'Musterstraße 1',
  OPERATOR_POSTCODE: '10115',
  OPERATOR_CITY: 'Berlin',
  OPERATOR_TAX_NUMBER: 'DE123456789',
  OPERATOR_VAT_PERCENT: '19',
  OPERATOR_TIME_ZONE: 'Europe/Berlin',
};

beforeAll(() => runFile(process.execPath, ['scripts/buildFunctions.js', BUNDLE_DIRECTORY]));

async function callBundle(operationName, variables = {}) {
  const context = createTestContext();
  const user = await createUser(context);
  const args = ['test/support/loadProductionFunctions.js', `${BUNDLE_DIRECTORY}/index.js`];
  const { stdout } = await runFile(process.execPath, [...args, operationName, user.id], {
    env: {
      ...process.env,
      ...PRODUCTION_VARIABLES,
      ...variables,
      GCLOUD_PROJECT: context.db.projectId,
    },
  });
  return JSON.parse(stdout);
}

test('exposes exactly the production functions, all in the EU region', async () => {
  const region = ['europe-west3'];

  expect((await callBundle('getFeeSchedule')).regions).toEqual({
    backOffice: region,
    executeOperation: region,
    getCoursePage: region,
    getInvoicePdf: region,
    getPhoto: region,
    onMessageCreated: region,
    paymentWebhook: region,
    runJob: region,
    runScheduledTasks: region,
    uploadPhoto: region,
  });
});

test('refuses payment calls until a gateway is configured', async () => {
  expect((await callBundle('getFeeSchedule')).errorCode).toBe('payments-unavailable');
});

test('fails to load with the name of a missing environment variable', async () => {
  await expect(callBundle('getFeeSchedule', { OPERATOR_TAX_NUMBER: '' })).rejects.toThrow(
    'environment variable OPERATOR_TAX_NUMBER is not set',
  );
});

test.each([
  ['FUNCTIONS_URL', 'functions.example'],
  ['LINK_DOMAIN', 'https://links.example'],
  ['APPLE_TEAM_ID', 'Studiolo GmbH'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ['OPERATOR_VAT_PERCENT', '19%'],
  ['OPERATOR_TIME_ZONE', 'Berlin'],
])('rejects %s=%s', (name, value) => {
  expect(() => readConfig({ ...PRODUCTION_VARIABLES, [name]: value })).toThrow(
    `environment variable ${name} has invalid value ${value}`,
  );
});

test('removes a trailing slash from FUNCTIONS_URL', () => {
  const variables = { ...PRODUCTION_VARIABLES, FUNCTIONS_URL: 'https://functions.example/' };

  expect(readConfig(variables).functionsUrl).toBe('https://functions.example');
});

test('splits ANDROID_CERTIFICATE_FINGERPRINTS at commas', () => {
  const fingerprints = ['AB', '01'].map((byte) => Array(32).fill(byte).join(':'));
  const variables = {
    ...PRODUCTION_VARIABLES,
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints.join(', '),
  };

  expect(readConfig(variables).androidFingerprints).toEqual(fingerprints);
});

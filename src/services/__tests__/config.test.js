import { parseConfig } from '../config.js';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example.com/',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_IMPRINT_URL: 'https://example.com/imprint',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};

test.each(Object.keys(VARIABLES))('names %s when it is unset', (name) => {
  expect(() => parseConfig({ ...VARIABLES, [name]: undefined })).toThrow(name);
});

test('treats a blank variable as missing', () => {
  expect(() => parseConfig({ ...VARIABLES, EXPO_PUBLIC_TERMS_URL: ' ' })).toThrow(
    'Missing environment variables: EXPO_PUBLIC_TERMS_URL',
  );
});

test('does not require a Sentry DSN', () => {
  expect(parseConfig(VARIABLES).sentryDsn).toBeNull();
});

test('removes a trailing slash from functionsUrl', () => {
  expect(parseConfig(VARIABLES).functionsUrl).toBe('https://functions.example.com');
});

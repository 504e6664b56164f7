import { parseConfig } from '../config.js';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example/',
};

test('reads the configuration from the variables', () => {
  expect(parseConfig(VARIABLES)).toEqual({
    firebaseOptions: { apiKey: 'api-key', projectId: 'project-id', appId: 'app-id' },
    functionsUrl: 'https://functions.example',
  });
});

test('names a missing variable', () => {
  expect(() => parseConfig({ ...VARIABLES, EXPO_PUBLIC_FIREBASE_APP_ID: '' })).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_APP_ID',
  );
});

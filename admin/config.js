const REQUIRED_VARIABLE_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_FUNCTIONS_URL',
];

/** Builds the configuration from environment `variables`; throws if a required one is unset. */
export function parseConfig(variables) {
  const missingNames = REQUIRED_VARIABLE_NAMES.filter((name) => !variables[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
  }
  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsUrl: variables.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/$/, ''),
  };
}

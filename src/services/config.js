/** Builds the app configuration from environment `variables`; throws if a required one is unset. */
export function parseConfig(variables) {
  const missingNames = [];
  function readRequired(name) {
    const value = variables[name]?.trim() ?? '';
    if (!value) missingNames.push(name);
    return value;
  }

  const config = {
    firebaseOptions: {
      apiKey: readRequired('EXPO_PUBLIC_FIREBASE_API_KEY'),
      projectId: readRequired('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
      appId: readRequired('EXPO_PUBLIC_FIREBASE_APP_ID'),
    },
    functionsUrl: readRequired('EXPO_PUBLIC_FUNCTIONS_URL').replace(/\/$/, ''),
    linkDomain: variables.EXPO_PUBLIC_LINK_DOMAIN || null,
    termsUrl: readRequired('EXPO_PUBLIC_TERMS_URL'),
    privacyUrl: readRequired('EXPO_PUBLIC_PRIVACY_URL'),
    imprintUrl: readRequired('EXPO_PUBLIC_IMPRINT_URL'),
    supportEmail: readRequired('EXPO_PUBLIC_SUPPORT_EMAIL'),
    sentryDsn: variables.EXPO_PUBLIC_SENTRY_DSN || null,
  };
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
  }
  return config;
}

export function readConfig() {
  // Expo inlines a variable only where the source spells out `process.env.<NAME>`.
  return parseConfig({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_LINK_DOMAIN: process.env.EXPO_PUBLIC_LINK_DOMAIN,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    EXPO_PUBLIC_IMPRINT_URL: process.env.EXPO_PUBLIC_IMPRINT_URL,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  });
}

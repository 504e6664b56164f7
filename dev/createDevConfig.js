import { FUNCTIONS_REGION } from '../src/domain/deployment.js';

/** The app configuration for the emulators; `functionsOrigin` is their scheme, host and port. */
export function createDevConfig({ functionsOrigin, projectId = 'demo-studiolo' }) {
  return {
    firebaseOptions: { apiKey: 'demo-api-key', projectId, appId: 'demo-app-id' },
    functionsUrl: `${functionsOrigin}/${projectId}/${FUNCTIONS_REGION}`,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    imprintUrl: 'https://example.com/imprint',
    supportEmail: 'support@example.com',
    sentryDsn: null,
  };
}

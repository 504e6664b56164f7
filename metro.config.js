import { getSentryExpoConfig } from '@sentry/react-native/metro.js';

// Expo's default configuration, plus the debug ids that match a crash to its source map.
export default getSentryExpoConfig(import.meta.dirname, { includeWebReplay: false });

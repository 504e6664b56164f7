import * as Sentry from '@sentry/react-native';
import { removePersonalData } from './removePersonalData.js';

/** Sentry sends in the background, so an unreachable server does not affect the app. */
export function createCrashReporter({ sentryDsn }) {
  if (!sentryDsn) return { captureError() {} };

  Sentry.init({
    dsn: sentryDsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs and console output, and native crashes bypass beforeSend.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: removePersonalData,
  });
  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}

import DateTimePicker from '@react-native-community/datetimepicker';
import { createAppleSignIn } from './appleSignIn.js';
import { createBrightness } from './brightness.js';
import { calendar } from './calendar.js';
import { createCrashReporter } from './crashReporter.js';
import { createFirebase } from './createFirebase.js';
import { externalApps } from './externalApps.js';
import { fileSharing } from './fileSharing.js';
import { haptics } from './haptics.js';
import { localNotifications } from './localNotifications.js';
import { location } from './location.js';
import { MapView } from './MapView.js';
import { configureForegroundNotifications } from './notificationEvents.js';
import { PdfViewer } from './PdfViewer.js';
import { photoPicker } from './photoPicker.js';
import { pushGateway } from './pushGateway.js';
import { QrScanner } from './QrScanner.js';
import { unconfiguredPaymentSheet } from './unconfiguredPaymentSheet.js';

/** Creates the phone's real services. Only entry points import this module. */
export function createServices(config) {
  const crashReporter = createCrashReporter(config);
  configureForegroundNotifications();

  return {
    config,
    firebase: createFirebase(config.firebaseOptions),
    appleSignIn: createAppleSignIn(config.firebaseOptions),
    paymentSheet: unconfiguredPaymentSheet,
    pushGateway,
    location,
    brightness: createBrightness({ crashReporter }),
    haptics,
    photoPicker,
    fileSharing,
    calendar,
    localNotifications,
    externalApps,
    crashReporter,
    MapView,
    PdfViewer,
    QrScanner,
    DateTimePicker,
  };
}

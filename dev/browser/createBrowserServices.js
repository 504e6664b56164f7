import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../src/domain/deployment.js';
import { connectAppToEmulators, getEmulatorAddress } from '../connectAppToEmulators.js';
import { createDevConfig } from '../createDevConfig.js';
import { createFakeAppleSignIn } from '../fakes/device/createFakeAppleSignIn.js';
import { createFakeCamera } from '../fakes/device/createFakeCamera.js';
import { createFakeLocation } from '../fakes/device/createFakeLocation.js';
import { createRecordingServices } from '../fakes/device/createRecordingServices.js';
import { DateInput } from './DateInput.js';
import { DrawnMap } from './DrawnMap.js';
import { fileDownloads } from './fileDownloads.js';
import { filePicker } from './filePicker.js';
import { PdfFrame } from './PdfFrame.js';

function createBrowserFirebase(firebaseOptions) {
  const app = initializeApp(firebaseOptions);
  return {
    app,
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createBrowserServices(settings) {
  const { portOffset, locationPermission, cameraPermission, notificationPermission } = settings;
  // The emulators listen on IPv4, and `localhost` can resolve to ::1.
  const host = window.location.hostname.replace('localhost', '127.0.0.1');
  const emulatorAddress = getEmulatorAddress({ host, portOffset });
  const config = createDevConfig(emulatorAddress);
  const firebase = createBrowserFirebase(config.firebaseOptions);
  connectAppToEmulators(firebase, emulatorAddress);
  const recordingServices = createRecordingServices();
  if (notificationPermission) {
    recordingServices.localNotifications.setPermission(notificationPermission);
  }

  return {
    ...recordingServices,
    config,
    firebase,
    appleSignIn: createFakeAppleSignIn(),
    location: createFakeLocation(locationPermission),
    photoPicker: filePicker,
    fileSharing: fileDownloads,
    crashReporter: { captureError: console.error },
    MapView: DrawnMap,
    PdfViewer: PdfFrame,
    QrScanner: createFakeCamera(cameraPermission).QrScanner,
    DateTimePicker: DateInput,
  };
}

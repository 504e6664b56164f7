import { createDevConfig } from '../../dev/createDevConfig.js';
import { createFakeAppleSignIn } from '../../dev/fakes/device/createFakeAppleSignIn.js';
import { createFakeCamera } from '../../dev/fakes/device/createFakeCamera.js';
import { createFakeLocation } from '../../dev/fakes/device/createFakeLocation.js';
import { createFakePaymentSheet } from '../../dev/fakes/device/createFakePaymentSheet.js';
import { createFakePhotoPicker } from '../../dev/fakes/device/createFakePhotoPicker.js';
import { createFakePushGateway } from '../../dev/fakes/device/createFakePushGateway.js';
import {
  createHeadlessDatePicker,
  createHeadlessMap,
  createHeadlessPdfViewer,
} from '../../dev/fakes/device/createHeadlessViews.js';
import { createRecordingServices } from '../../dev/fakes/device/createRecordingServices.js';
import { getEmulatorAddress } from '../../dev/connectAppToEmulators.js';

/**
 * The app's services with fake hardware, plus the controls `camera`, `map`, `datePicker` and `pdf`
 * (see docs/device-services.md). The caller renders `paymentSheet.Sheet` beside the app.
 */
export function createTestServices({ firebase, config, ...overrides }) {
  const emulatorAddress = getEmulatorAddress({
    host: '127.0.0.1',
    portOffset: process.env.STUDIOLO_PORT_OFFSET,
  });
  return {
    firebase,
    config: { ...createDevConfig(emulatorAddress), ...config },
    appleSignIn: createFakeAppleSignIn(),
    paymentSheet: createFakePaymentSheet(firebase),
    pushGateway: createFakePushGateway(firebase),
    location: createFakeLocation(),
    photoPicker: createFakePhotoPicker(),
    ...createRecordingServices(),
    ...createFakeCamera(),
    ...createHeadlessMap(),
    ...createHeadlessPdfViewer(),
    ...createHeadlessDatePicker(),
    ...overrides,
  };
}

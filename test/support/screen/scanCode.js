import { act } from '@testing-library/react-native';

import { setDeviceTime } from './deviceClock.js';

const TIME_BETWEEN_SCANS_MS = 5000;

/** Shows `text` to the open scanner, late enough that the last code counts as out of view. */
export async function scanCode(app, text) {
  setDeviceTime(new Date(Date.now() + TIME_BETWEEN_SCANS_MS));
  await act(async () => app.services.camera.scanCode(text));
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { waitUntil } from '../waitUntil.js';

// Longer than the throttle with which the query cache is saved.
const QUIET_PERIOD_MS = 250;

/** Resolves once AsyncStorage has had no write for QUIET_PERIOD_MS. */
export async function waitForStorageWrites() {
  let writeCount = null;
  let lastWriteTime;
  await waitUntil(() => {
    if (writeCount !== AsyncStorage.multiSet.mock.calls.length) {
      writeCount = AsyncStorage.multiSet.mock.calls.length;
      lastWriteTime = performance.now();
    }
    return performance.now() - lastWriteTime >= QUIET_PERIOD_MS;
  });
}

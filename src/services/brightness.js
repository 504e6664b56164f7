import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { createSerialQueue } from './createSerialQueue.js';

export function createBrightness({ crashReporter }) {
  // Without the queue, a quick restore() could finish before maximize() sets the level.
  const enqueueTask = createSerialQueue();
  let previousLevel = null;

  async function maximizeLevel() {
    previousLevel ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  async function restoreLevel() {
    if (previousLevel === null) return;
    // On Android, setting a level would keep overriding adaptive brightness.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(previousLevel);
    previousLevel = null;
  }

  return {
    maximize: () => enqueueTask(maximizeLevel).catch(crashReporter.captureError),
    restore: () => enqueueTask(restoreLevel).catch(crashReporter.captureError),
  };
}

import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { createSerialQueue } from './createSerialQueue.js';

// The level overrides only the app's window. It is never read: with adaptive brightness,
// getBrightnessAsync needs a system setting that may not exist.
const androidWindow = {
  maximizeLevel: () => Brightness.setBrightnessAsync(1),
  restoreLevel: () => Brightness.restoreSystemBrightnessAsync(),
};

function createIosDisplay() {
  let previousLevel = null;
  return {
    async maximizeLevel() {
      previousLevel ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(1);
    },
    async restoreLevel() {
      if (previousLevel === null) return;
      await Brightness.setBrightnessAsync(previousLevel);
      previousLevel = null;
    },
  };
}

export function createBrightness({ crashReporter }) {
  // Without the queue, a quick restore() could finish before maximize() sets the level.
  const enqueueTask = createSerialQueue();
  const display = Platform.OS === 'android' ? androidWindow : createIosDisplay();

  return {
    maximize: () => enqueueTask(display.maximizeLevel).catch(crashReporter.captureError),
    restore: () => enqueueTask(display.restoreLevel).catch(crashReporter.captureError),
  };
}

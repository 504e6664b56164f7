import '@expo/metro-runtime';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { drawSystemBars, isDesktopWindow, showPhoneFrame } from './browser/phoneFrame.js';
import { registerDevApp } from './registerDevApp.js';

if (isDesktopWindow()) {
  showPhoneFrame();
} else {
  drawSystemBars();
  const settings = globalThis.studioloPreview ?? {};
  registerDevApp(createBrowserServices(settings), settings);
}

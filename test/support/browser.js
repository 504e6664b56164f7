import { openPreviewPage } from '../../dev/runner/previewPage.js';

export { launchBrowser } from '../../dev/runner/browser.js';
export { PROJECT_ID } from '../../dev/runner/settings.js';
export { clearEmulators } from './clearEmulators.js';
export { waitUntil } from './waitUntil.js';

/** Opens the browser preview at path, signed in as user ({ email, password }) if given. */
export async function openApp(browser, { path = '/', ...options } = {}) {
  const page = await openPreviewPage(browser, { previewUrl: process.env.PREVIEW_URL, ...options });
  await page.goto(path);
  return page;
}

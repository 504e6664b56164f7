import { startProcess, waitForOutput } from './processes.js';
import { LOOPBACK_HOST, PORTS } from './settings.js';

const VITE_ARGUMENTS = ['node_modules/vite/bin/vite.js', '--config', 'dev/admin/vite.config.js'];
const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export const BACK_OFFICE_URL = `http://${LOOPBACK_HOST}:${PORTS.backOffice}`;

/** Serves the back office's dev entry. Returns the Vite process. */
export async function startBackOffice({ shouldReload = false } = {}) {
  const child = startProcess(process.execPath, VITE_ARGUMENTS, {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { NODE_ENV: 'development', STUDIOLO_WATCH_FILES: shouldReload ? '1' : '' },
  });
  await waitForOutput(child, { name: 'Vite', readyText: 'ready in' });
  child.stderr.pipe(process.stderr);
  return child;
}

/** Opens the route `path` in a new browser context, and signs in as `user` if given. */
export async function openBackOffice(browser, { path = '/', user, language = 'en' } = {}) {
  const browserContext = await browser.newContext({
    viewport: DESKTOP_VIEWPORT,
    locale: language,
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
  });
  const page = await browserContext.newPage();
  // The first page load waits for Vite to bundle the dependencies.
  await page.goto(`${BACK_OFFICE_URL}/#${path}`, { timeout: 120_000 });
  if (user) {
    await page.locator('input[name=email]').fill(user.email);
    await page.locator('input[name=password]').fill(user.password);
    await page.keyboard.press('Enter');
  }
  return page;
}

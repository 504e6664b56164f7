import { once } from 'node:events';

import { createEmulatorContext } from '../../../dev/createEmulatorContext.js';
import { createAdmin } from '../../../dev/factories/index.js';
import { openBackOffice, startBackOffice } from '../../../dev/runner/backOffice.js';
import { clearEmulators, launchBrowser, PROJECT_ID } from '../../support/browser.js';

/**
 * Serves the back office on empty emulators for the tests of the calling file. `openPage(path, user)`
 * signs in as `user`, by default as the admin that `getAdmin()` returns.
 */
export function setUpBackOffice() {
  const context = createEmulatorContext({ projectId: PROJECT_ID });
  let admin;
  let browser;
  let viteProcess;

  beforeAll(async () => {
    await clearEmulators(PROJECT_ID);
    [admin, browser, viteProcess] = await Promise.all([
      createAdmin(context),
      launchBrowser(),
      startBackOffice(),
    ]);
  });

  afterEach(() => Promise.all(browser.contexts().map((browserContext) => browserContext.close())));

  afterAll(async () => {
    viteProcess.kill();
    // The next test file needs the same port.
    await Promise.all([once(viteProcess, 'exit'), browser.close(), context.db.terminate()]);
  });

  return {
    context,
    getAdmin: () => admin,
    openPage: (path, user = admin) => openBackOffice(browser, { path, user }),
  };
}

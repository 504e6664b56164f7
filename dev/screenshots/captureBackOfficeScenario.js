import { openBackOffice } from '../runner/backOffice.js';
import { TEST_LOGINS } from '../testLogins.js';
import { collectPageErrors, setProfileLanguage } from './captureScenario.js';

const QUERY_URL_PATTERN = /:runQuery/;

async function waitForContent(page) {
  await page.locator('h1').waitFor();
  await page.waitForFunction(() => !document.querySelector('[role=progressbar], [aria-busy=true]'));
  await page.evaluate(() => document.fonts.ready);
}

/** Like captureScenario, at desktop size. With `isRowOpen`, the first row's detail pane is open. */
export async function captureBackOfficeScenario(
  scenario,
  { browser, server, language, outputPath },
) {
  const { login, path, state, isRowOpen, steps } = scenario;
  const pageErrors = new Set();
  const user = TEST_LOGINS[login];
  let page;
  try {
    if (user) await setProfileLanguage(server.context, user, language);
    page = await openBackOffice(browser, { user, language });
    collectPageErrors(page, pageErrors);
    if (user) await page.locator('input[name=email]').waitFor({ state: 'detached' });
    await waitForContent(page);
    if (state) await page.route(QUERY_URL_PATTERN, (route) => state === 'error' && route.abort());
    if (path) {
      await page.goto(new URL(`#${path}`, page.url()).href);
      await page.reload();
    }
    if (state === 'loading') {
      await page.locator('.list-pane [role=progressbar]').waitFor();
    } else {
      if (isRowOpen) {
        await page.locator('tbody a').first().click();
        await page.locator('.detail-heading').waitFor();
      }
      await steps?.({ page });
      await waitForContent(page);
    }
    return { failure: null, pageErrors };
  } catch (failure) {
    return { failure, pageErrors };
  } finally {
    await page?.screenshot({ path: outputPath }).catch(console.error);
    await page?.context().close();
  }
}

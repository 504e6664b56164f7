import { createI18n } from '../../src/i18n/createI18n.js';
import { openPreviewPage } from '../runner/previewPage.js';
import { TEST_LOGINS } from '../testLogins.js';
import { createPageControls } from './pageControls.js';

const NETWORK_ERROR_PATTERN = /Failed to load resource|Could not reach Cloud Firestore/;
// No route matches this path, so the app loads the session and no screen's data.
const SESSION_ONLY_PATH = '/session-only';
// Expo's overlay for console errors, which are printed instead.
const HIDDEN_OVERLAY_STYLE = '#error-toast { display: none !important; }';

export function collectPageErrors(page, errors) {
  page.on('pageerror', (error) => errors.add(error.message));
  page.on('console', (message) => {
    const isError = message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text());
    if (isError) errors.add(message.text());
  });
}

// A signed-in user sees the language of the profile, not of the device.
export async function setProfileLanguage({ auth, db }, { email }, language) {
  const { uid } = await auth.getUserByEmail(email);
  const profile = await db.doc(`users/${uid}`).get();
  if (profile.exists && profile.get('language') !== language)
    await profile.ref.update({ language });
}

// Runs in the page. The background tasks have stored data that would hide a loading or error state.
function keepOnlyStoredProfile() {
  for (const key of Object.keys(localStorage).filter((name) => name.endsWith('/queries'))) {
    const cache = JSON.parse(localStorage.getItem(key));
    cache.clientState.queries = cache.clientState.queries.filter(
      ({ meta }) => meta.persistence.group === 'profile',
    );
    localStorage.setItem(key, JSON.stringify(cache));
  }
}

async function navigateInState(page, controls, scenario) {
  const { path = '/', state, user, hasStoredProfile = true } = scenario;
  if (state === 'loading' || state === 'error') {
    if (user && hasStoredProfile) {
      await page.goto(SESSION_ONLY_PATH);
      await controls.waitForIdle();
      await page.addInitScript(keepOnlyStoredProfile);
    }
    await (state === 'loading' ? controls.stallServer() : controls.failServer());
  }
  await page.goto(path);
  if (state === 'offline') await controls.goOffline();
}

/** Writes the scenario's PNG, also when a step fails. Returns { failure, pageErrors }. */
export async function captureScenario(definition, run) {
  const { browser, bundleUrl, server, language, outputPath } = run;
  const pageErrors = new Set();
  let page;
  try {
    const scenario = { ...definition, ...(await definition.arrange?.(server)) };
    const user = TEST_LOGINS[scenario.login] ?? scenario.login;
    if (user) {
      await setProfileLanguage(server.context, user, language);
      await server.factories.runDueJobs(server.context);
    }

    // A push is shown as a toast, which would cover the picture.
    const pageOptions = { ...run, ...scenario, user, shouldReceivePushes: false };
    page = await openPreviewPage(browser, pageOptions);
    collectPageErrors(page, pageErrors);
    await page.route(/\/index\.bundle\?/, (route) => route.continue({ url: bundleUrl }));
    const controls = createPageControls(page);
    await navigateInState(page, controls, { ...scenario, user });
    const { t } = createI18n(language);
    await scenario.steps?.({ ...scenario, ...server, ...controls, page, t });
    if (!(await controls.waitForIdle())) pageErrors.add('The page was still loading when captured');
    return { failure: null, pageErrors };
  } catch (failure) {
    return { failure, pageErrors };
  } finally {
    await page?.screenshot({ path: outputPath, style: HIDDEN_OVERLAY_STYLE }).catch(console.error);
    await page?.context().close();
  }
}

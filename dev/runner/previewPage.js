import { createDevConfig } from '../createDevConfig.js';
import { PORT_OFFSET } from './settings.js';

const { apiKey } = createDevConfig({}).firebaseOptions;
const LOCALES = { en: 'en-GB', de: 'de-DE' };
const ACTION_TIMEOUT_MS = 30_000;
const BUNDLE_TIMEOUT_MS = 280_000;

/** Returns the localStorage entry in which Firebase Auth keeps a signed-in user. */
async function createAuthStorageEntry({ email, password }) {
  const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${apiKey}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`Sign-in of ${email} returned status ${response.status}`);
  const { localId, idToken, refreshToken, expiresIn } = await response.json();
  const user = {
    uid: localId,
    email,
    emailVerified: false,
    isAnonymous: false,
    providerData: [],
    stsTokenManager: {
      accessToken: idToken,
      refreshToken,
      expirationTime: Date.now() + expiresIn * 1000,
    },
  };
  return { name: `firebase:authUser:${apiKey}:[DEFAULT]`, value: JSON.stringify(user) };
}

function configurePreview(settings) {
  globalThis.studioloPreview = settings;
  // Without navigator.connection, NetInfo follows the online and offline events that Playwright fires.
  delete Navigator.prototype.connection;
}

/** Opens a blank phone-sized page for the preview at previewUrl, signed in as user if given. */
export async function openPreviewPage(browser, options) {
  const { previewUrl, user, width = 390, height = 844, language = 'en' } = options;
  const localStorage = user ? [await createAuthStorageEntry(user)] : [];
  const browserContext = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width, height },
    locale: LOCALES[language],
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  browserContext.setDefaultTimeout(ACTION_TIMEOUT_MS);
  browserContext.setDefaultNavigationTimeout(BUNDLE_TIMEOUT_MS);
  await browserContext.addInitScript(configurePreview, {
    portOffset: PORT_OFFSET,
    locationPermission: options.locationPermission,
    cameraPermission: options.cameraPermission,
    notificationPermission: options.notificationPermission,
    shouldReceivePushes: options.shouldReceivePushes,
  });
  // Fast Refresh would reload the page when someone edits a file.
  await browserContext.routeWebSocket(/\/(hot|message)$/, () => {});
  return browserContext.newPage();
}

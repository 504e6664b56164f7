import { setTimeout as delay } from 'node:timers/promises';

import { PORTS } from '../runner/settings.js';

const POLL_INTERVAL_MS = 100;
const QUIET_PERIOD_MS = 700;
const IDLE_TIMEOUT_MS = 30_000;

function isServerUrl({ port, pathname }) {
  const isPhoto = pathname.includes('/getPhoto/');
  return [PORTS.firestore, PORTS.functions].includes(Number(port)) && !isPhoto;
}

// Firestore's listen stream never ends.
function isListenStream(request) {
  return request.method() === 'GET' && request.url().includes('/channel?');
}

function readPageState() {
  const root = document.getElementById('root');
  const indicators = document.querySelectorAll(
    '[aria-busy="true"], [role="progressbar"]:not([aria-valuenow])',
  );
  return {
    content: `${document.body.innerText} ${document.querySelectorAll('*').length}`,
    isRendered: root.querySelectorAll('*').length > 10 && document.fonts.status === 'loaded',
    isBusy: [...indicators].some((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    ),
  };
}

/** Returns the functions with which a scenario waits for the page and breaks its network. */
export function createPageControls(page) {
  const pendingRequests = new Set();
  let isStalled = false;
  page.on('request', (request) => isListenStream(request) || pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('domcontentloaded', () => pendingRequests.clear());

  /** Resolves to false if requests, content changes or a loading indicator outlast the timeout. */
  async function waitForIdle() {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    let previousContent = null;
    let lastActivityTime = Date.now();
    while (Date.now() < deadline) {
      const { content, isRendered, isBusy } = await page.evaluate(readPageState);
      const isLoading = !isStalled && (isBusy || pendingRequests.size > 0);
      if (!isRendered || isLoading || content !== previousContent) lastActivityTime = Date.now();
      else if (Date.now() - lastActivityTime >= QUIET_PERIOD_MS) return true;
      previousContent = content;
      await delay(POLL_INTERVAL_MS);
    }
    return false;
  }

  return {
    waitForIdle,

    async stallServer() {
      isStalled = true;
      await page.route(isServerUrl, () => {});
    },

    async failServer() {
      await page.route(isServerUrl, (route) => route.abort());
    },

    async goOffline() {
      await waitForIdle();
      await page.context().setOffline(true);
    },
  };
}

import { chromium } from 'playwright-core';

import { getChromiumPath } from './prerequisites.js';

/** Launches headless Chromium, in which every host but the loopback interface is unreachable. */
export function launchBrowser() {
  return chromium.launch({
    executablePath: getChromiumPath(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
      '--disable-gpu',
      '--disable-quic',
    ],
    handleSIGINT: false,
    handleSIGTERM: false,
  });
}

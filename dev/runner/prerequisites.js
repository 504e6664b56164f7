import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { CommandError } from './processes.js';
import { LOOPBACK_HOST, PORTS } from './settings.js';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(name) {
  return process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidate) => existsSync(candidate));
}

export function assertEmulatorPrerequisites() {
  if (!findExecutable('java')) {
    throw new CommandError('java is not on PATH: install Java 17 or later.');
  }
  if (!findExecutable('firebase')) {
    throw new CommandError(
      'firebase is not on PATH: run "npm install --global firebase-tools@14".',
    );
  }
}

export function getChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findExecutable).find(Boolean);
  if (!chromiumPath) {
    throw new CommandError('chromium is not on PATH: install Chromium or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

export function isPortFree(port) {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

/** portNames are keys of PORTS. */
export async function assertPortsFree(portNames) {
  for (const portName of portNames) {
    if (!(await isPortFree(PORTS[portName]))) {
      throw new CommandError(
        `Port ${PORTS[portName]} (${portName}) is in use: stop its process or set STUDIOLO_PORT_OFFSET, e.g. to 1000.`,
      );
    }
  }
}

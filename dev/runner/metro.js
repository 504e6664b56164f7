import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { assertPortsFree } from './prerequisites.js';
import { startProcess, waitForOutput } from './processes.js';
import {
  DEFAULT_METRO_PORT,
  EXPO_ENVIRONMENT,
  PORT_OFFSET,
  PORTS,
  ROOT_DIRECTORY,
} from './settings.js';

const POLL_INTERVAL_MS = 200;

export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

export function startMetro({ lanAddress, stdio }) {
  return startProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--port', String(PORTS.metro)],
    {
      stdio,
      // SIGTERM lets Expo restore the terminal from raw mode.
      stopSignal: stdio === 'inherit' ? 'SIGTERM' : 'SIGKILL',
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_PORT_OFFSET: String(PORT_OFFSET),
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? 'localhost',
      },
    },
  );
}

async function isMetroServingProject(url) {
  const response = await fetch(`${url}/status`).catch(() => null);
  const projectRoot = response?.headers.get('X-React-Native-Project-Root') ?? '';
  return decodeURI(projectRoot) === path.join(ROOT_DIRECTORY, 'dev');
}

export async function waitForMetro() {
  const url = `http://localhost:${PORTS.metro}`;
  while (!(await isMetroServingProject(url))) await delay(POLL_INTERVAL_MS);
}

/** Returns the browser preview's URL; starts Metro unless one already serves this checkout. */
export async function ensurePreviewServer() {
  const runningUrl = `http://localhost:${DEFAULT_METRO_PORT}`;
  if (await isMetroServingProject(runningUrl)) return runningUrl;

  await assertPortsFree(['metro']);
  console.log('Starting Metro');
  const metroProcess = startMetro({ stdio: ['ignore', 'pipe', 'pipe'] });
  await waitForOutput(metroProcess, { name: 'Metro', readyText: 'Waiting on' });
  return `http://localhost:${PORTS.metro}`;
}

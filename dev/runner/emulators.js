import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';

import { assertEmulatorPrerequisites, assertPortsFree, isPortFree } from './prerequisites.js';
import {
  CommandError,
  createTemporaryDirectory,
  startProcess,
  waitForOutput,
} from './processes.js';
import {
  getEmulatorEnvironment,
  getFunctionsUrl,
  LOOPBACK_HOST,
  PORTS,
  PROJECT_ID,
  ROOT_DIRECTORY,
} from './settings.js';

export const DATABASE_EMULATORS = ['auth', 'firestore'];
export const ALL_EMULATORS = [...DATABASE_EMULATORS, 'functions'];

const POLL_INTERVAL_MS = 2000;
const ROUTINE_LOG_PATTERN =
  /^(i|✔) |^\s*$|request verification passed|requested "node" version|support for Java version/;

function createFirebaseConfig({ configDirectory, host, shouldReload }) {
  const getAddress = (name) => ({ host, port: PORTS[name] });
  return {
    firestore: {
      rules: path.join(ROOT_DIRECTORY, 'firestore.rules'),
      indexes: path.join(ROOT_DIRECTORY, 'firestore.indexes.json'),
    },
    functions: {
      source: path.relative(configDirectory, path.join(ROOT_DIRECTORY, 'dev/functions')),
      runtime: 'nodejs22',
      // A reload ends the workers, which would fail a test that is running.
      ignore: shouldReload ? [] : ['*.js', '*.json'],
    },
    emulators: {
      auth: getAddress('auth'),
      firestore: { ...getAddress('firestore'), websocketPort: PORTS.firestoreWebsocket },
      functions: getAddress('functions'),
      eventarc: { host: LOOPBACK_HOST, port: PORTS.eventarc },
      tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
      hub: { host: LOOPBACK_HOST, port: PORTS.hub },
      logging: { host: LOOPBACK_HOST, port: PORTS.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function printEmulatorLogs(child) {
  for (const stream of [child.stdout, child.stderr]) {
    createInterface({ input: stream }).on('line', (line) => {
      if (!ROUTINE_LOG_PATTERN.test(stripVTControlCharacters(line)))
        console.log(`[emulators] ${line}`);
    });
  }
}

/**
 * Starts the named emulators and points process.env at them. With lanAddress they accept
 * connections from the local network. Returns the Firebase CLI process.
 */
export async function startEmulators({ names = ALL_EMULATORS, lanAddress, shouldReload } = {}) {
  const hasFunctions = names.includes('functions');
  assertEmulatorPrerequisites();
  await assertPortsFree([...names, 'firestoreWebsocket', 'hub', 'logging']);
  if (hasFunctions) await assertPortsFree(['eventarc', 'tasks']);

  const configDirectory = createTemporaryDirectory();
  const host = lanAddress ? '0.0.0.0' : LOOPBACK_HOST;
  const config = createFirebaseConfig({ configDirectory, host, shouldReload });
  writeFileSync(path.join(configDirectory, 'firebase.json'), JSON.stringify(config));
  Object.assign(process.env, getEmulatorEnvironment(lanAddress));

  console.log(`Starting emulators: ${names.join(', ')}`);
  const args = ['emulators:start', '--only', names.join(','), '--project', PROJECT_ID];
  const child = startProcess('firebase', args, {
    cwd: configDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      // The hub's locator file is named after the project id, so each run needs its own TMPDIR.
      TMPDIR: configDirectory,
      JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? '-Xmx1536m -XX:+UseSerialGC',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      NO_UPDATE_NOTIFIER: '1',
    },
  });
  const output = await waitForOutput(child, { name: 'firebase', readyText: 'All emulators ready' });
  if (hasFunctions && !output.includes('Loaded functions definitions')) {
    throw new CommandError(`${output}\nThe Functions emulator could not load dev/functions.`);
  }
  printEmulatorLogs(child);
  return child;
}

/**
 * Rejects once a loopback Auth or Firestore emulator has closed its port. The Firebase CLI's exit does
 * not show this, because the CLI keeps running if a signal ends Java.
 */
export async function rejectOnEmulatorExit() {
  for (;;) {
    await delay(POLL_INTERVAL_MS);
    for (const name of DATABASE_EMULATORS) {
      if (await isPortFree(PORTS[name])) {
        throw new CommandError(`The ${name} emulator no longer listens on port ${PORTS[name]}.`);
      }
    }
  }
}

/** Starts a worker for each named function, so that the first real call has no cold start. */
export async function warmUpFunctions(functionNames = ['executeOperation', 'controlFakeGateways']) {
  const sendPreflight = (name) => fetch(`${getFunctionsUrl()}/${name}`, { method: 'OPTIONS' });
  await Promise.all(functionNames.map(sendPreflight));
}

async function sendHubRequest(action) {
  const url = `http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${action}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} returned status ${response.status}`);
}

export async function runWithoutTriggers(callback) {
  await sendHubRequest('disableBackgroundTriggers');
  try {
    return await callback();
  } finally {
    await sendHubRequest('enableBackgroundTriggers');
  }
}

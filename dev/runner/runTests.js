import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import {
  ALL_EMULATORS,
  DATABASE_EMULATORS,
  rejectOnEmulatorExit,
  startEmulators,
  warmUpFunctions,
} from './emulators.js';
import { checkIndexes } from './indexCheck.js';
import { ensurePreviewServer } from './metro.js';
import { getChromiumPath } from './prerequisites.js';
import { CommandError, createTemporaryDirectory, runCommand, runNodeProcess } from './processes.js';
import { getEmulatorEnvironment, PORT_OFFSET, ROOT_DIRECTORY } from './settings.js';
import { selectTestFiles } from './testFiles.js';

const JEST_PATH = 'node_modules/jest/bin/jest.js';
const MIN_CORES_FOR_SECOND_SUITE = 4;
const SECOND_SUITE_PORT_OFFSET = PORT_OFFSET + 10;
const NATIVE_MODULE_FLAGS = ['--experimental-vm-modules', '--disable-warning=ExperimentalWarning'];

// Screen and browser tests share the one project whose triggers fire, so they run serially.
const JEST_COMMANDS = {
  node: [...NATIVE_MODULE_FLAGS, JEST_PATH, '--config=test/jest.node.config.js'],
  screen: [JEST_PATH, '--config=test/jest.screen.config.js', '--runInBand'],
  browser: [
    ...NATIVE_MODULE_FLAGS,
    JEST_PATH,
    '--config=test/jest.browser.config.js',
    '--runInBand',
  ],
};

/** Paths come first; everything from the first flag on is passed to Jest. */
function parseArguments(args) {
  const flagIndex = args.findIndex((argument) => argument.startsWith('-'));
  if (flagIndex === -1) return { pathFilters: args, jestFlags: [] };
  return { pathFilters: args.slice(0, flagIndex), jestFlags: args.slice(flagIndex) };
}

function needsDatabase(filePath) {
  if (!filePath.startsWith('src/')) return true;
  return /test\/support|firebase/.test(readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'));
}

/** Returns whether it started any: the tests may need none, or use those of `npm run emulators`. */
async function startRequiredEmulators(filesByLayer) {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  if (filesByLayer.browser.length > 0) getChromiumPath();

  if (filesByLayer.screen.length > 0 || filesByLayer.browser.length > 0) {
    await startEmulators({ names: ALL_EMULATORS });
    await warmUpFunctions();
    return true;
  }
  if (FIRESTORE_EMULATOR_HOST && FIREBASE_AUTH_EMULATOR_HOST) {
    Object.assign(process.env, getEmulatorEnvironment(), {
      FIRESTORE_EMULATOR_HOST,
      FIREBASE_AUTH_EMULATOR_HOST,
    });
    return false;
  }
  if (!filesByLayer.node.some(needsDatabase)) return false;
  await startEmulators({ names: DATABASE_EMULATORS });
  return true;
}

function runJest(layer, files, jestFlags) {
  const args = [...JEST_COMMANDS[layer], '--forceExit', ...jestFlags];
  return runNodeProcess([...args, '--runTestsByPath', ...files]);
}

/** One serial run occupies two cores, so half of the files get emulators of their own. */
async function runScreenTestsOnTwoSuites(files, jestFlags) {
  const selectHalf = (remainder) => files.filter((_, index) => index % 2 === remainder);
  const results = await Promise.all([
    runJest('screen', selectHalf(0), jestFlags),
    runNodeProcess(['dev/runner/runTests.js', ...selectHalf(1), ...jestFlags], {
      env: { STUDIOLO_PORT_OFFSET: String(SECOND_SUITE_PORT_OFFSET), STUDIOLO_CHECK_INDEXES: '1' },
    }),
  ]);
  return results.every(Boolean);
}

async function runLayers(filesByLayer, { isFullRun, jestFlags }) {
  const layers = Object.keys(JEST_COMMANDS).filter((layer) => filesByLayer[layer].length > 0);
  const failedSteps = [];
  for (const layer of layers) {
    if (layer === 'browser') process.env.PREVIEW_URL = await ensurePreviewServer();
    const hasPassed =
      layer === 'screen' && isFullRun && availableParallelism() >= MIN_CORES_FOR_SECOND_SUITE
        ? await runScreenTestsOnTwoSuites(filesByLayer.screen, jestFlags)
        : await runJest(layer, filesByLayer[layer], jestFlags);
    if (!hasPassed) failedSteps.push(`${layer} tests`);
  }
  if (isFullRun || process.env.STUDIOLO_CHECK_INDEXES) {
    if (!(await checkIndexes())) failedSteps.push('index check');
  }
  if (failedSteps.length > 0) throw new CommandError(`Failed: ${failedSteps.join(', ')}`);
}

await runCommand(async () => {
  const { pathFilters, jestFlags } = parseArguments(process.argv.slice(2));
  const filesByLayer = selectTestFiles(pathFilters);
  if (Object.values(filesByLayer).flat().length === 0) {
    throw new CommandError(`No test file matches: ${pathFilters.join(' ')}`);
  }

  // The same on every machine, and different from the venues' time zones.
  process.env.TZ = 'UTC';
  process.env.STUDIOLO_PROJECT_ID_LOG = path.join(createTemporaryDirectory(), 'project-ids');
  const hasStartedEmulators = await startRequiredEmulators(filesByLayer);

  await Promise.race([
    runLayers(filesByLayer, { isFullRun: pathFilters.length === 0, jestFlags }),
    // Without its emulators, each remaining test would wait for its timeout: hours in total.
    ...(hasStartedEmulators ? [rejectOnEmulatorExit()] : []),
  ]);
});

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH } from '../dev/runner/metro.js';
import { CommandError, runNodeProcess } from '../dev/runner/processes.js';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../dev/runner/settings.js';

export const APP_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/app');
// Hermes ships no compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

/** Source maps take the debug information out of the bytecode, as in a native release build. */
export async function exportBundles({ projectDirectory, outputDirectory, platforms }) {
  const args = [
    ...['export', '--source-maps', '--output-dir', outputDirectory],
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  const options = { cwd: projectDirectory, env: EXPO_ENVIRONMENT };
  if (!(await runNodeProcess([EXPO_CLI_PATH, ...args], options))) {
    throw new CommandError(`expo export of projectDirectory ${projectDirectory} failed`);
  }
}

/** Returns `{ platform, bundlePath }` for each bundle of an export. */
export function listBundles(outputDirectory) {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return Object.entries(metadata.fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    bundlePath: path.join(outputDirectory, bundle),
  }));
}

import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH } from '../dev/runner/metro.js';
import { CommandError, runCommand, runNodeProcess } from '../dev/runner/processes.js';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../dev/runner/settings.js';
import { assertNoDevSources } from './assertNoDevSources.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/app');
const PLATFORMS = ['ios', 'android'];
// Hermes ships no compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

async function exportBundles() {
  const args = [
    ...['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  const hasSucceeded = await runNodeProcess([EXPO_CLI_PATH, ...args], { env: EXPO_ENVIRONMENT });
  if (!hasSucceeded) throw new CommandError('expo export failed');
}

await runCommand(async () => {
  await exportBundles();
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const sourcePaths = readJson(`${bundlePath}.map`).sources.map((sourcePath) =>
      sourcePath.replace(ROOT_DIRECTORY, ''),
    );
    assertNoDevSources(platform, sourcePaths);
    const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
    console.log(`${platform} bundle: ${sizeMb} MB, ${sourcePaths.length} modules`);
  }
});

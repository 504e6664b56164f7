import { readFileSync, statSync } from 'node:fs';

import { runCommand } from '../dev/runner/processes.js';
import { ROOT_DIRECTORY } from '../dev/runner/settings.js';
import { assertNoDevSources } from './assertNoDevSources.js';
import { APP_OUTPUT_DIRECTORY, exportBundles, listBundles } from './exportBundles.js';

await runCommand(async () => {
  await exportBundles({
    projectDirectory: ROOT_DIRECTORY,
    outputDirectory: APP_OUTPUT_DIRECTORY,
    platforms: ['ios', 'android'],
  });
  for (const { platform, bundlePath } of listBundles(APP_OUTPUT_DIRECTORY)) {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const sourcePaths = sources.map((sourcePath) => sourcePath.replace(ROOT_DIRECTORY, ''));
    assertNoDevSources(platform, sourcePaths);
    const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
    console.log(`${platform} bundle: ${sizeMb} MB, ${sourcePaths.length} modules`);
  }
});

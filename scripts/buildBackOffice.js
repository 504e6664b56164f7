import path from 'node:path';

import { build } from 'vite';

import { runCommand } from '../dev/runner/processes.js';
import { ROOT_DIRECTORY } from '../dev/runner/settings.js';
import { assertNoDevSources } from './assertNoDevSources.js';

// Inside the functions bundle, whose `backOffice` function serves these files.
const OUTPUT_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.argv[2] ?? 'build/functions/backOffice',
);

await runCommand(async () => {
  const { output } = await build({
    configFile: path.join(ROOT_DIRECTORY, 'admin/vite.config.js'),
    logLevel: 'error',
    build: { outDir: OUTPUT_DIRECTORY, emptyOutDir: true },
  });
  const chunks = output.filter(({ type }) => type === 'chunk');
  const sourcePaths = chunks
    .flatMap((chunk) => chunk.moduleIds)
    .map((moduleId) => moduleId.replace(ROOT_DIRECTORY, ''));
  assertNoDevSources('back office', sourcePaths);
  const sizeMb = (chunks.reduce((sum, { code }) => sum + code.length, 0) / 1e6).toFixed(2);
  console.log(`back office bundle: ${sizeMb} MB, ${sourcePaths.length} modules`);
});

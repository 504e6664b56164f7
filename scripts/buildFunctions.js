import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

import { CommandError, runCommand } from '../dev/runner/processes.js';
import { ROOT_DIRECTORY } from '../dev/runner/settings.js';
import { assertNoDevSources } from './assertNoDevSources.js';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const OUTPUT_DIRECTORY = path.resolve(ROOT_DIRECTORY, process.argv[2] ?? 'build/functions');
// Resolved by path at run time, so esbuild does not report them as imports.
const DATA_PACKAGES = [
  'dejavu-fonts-ttf',
  '@fontsource/unifont',
  '@expo-google-fonts/dm-sans',
  '@expo-google-fonts/fraunces',
];
// Bundled, because resolving their hundreds of ES modules would dominate the cold start.
const BUNDLED_PACKAGES = ['date-fns', 'date-fns-tz', 'jsvat-next', 'uuid', 'zod'];

function readRootJson(fileName) {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, fileName), 'utf8'));
}

function listImportedPackages(metafile) {
  return Object.values(metafile.outputs)
    .flatMap((output) => output.imports)
    .filter((entry) => entry.external && !isBuiltin(entry.path))
    .map((entry) => entry.path.match(/^(@[^/]+\/)?[^/]+/)[0]);
}

/** Pins each package to the version that the tests ran against. */
function createPackageJson(packageNames) {
  const { dependencies } = readRootJson('package.json');
  const { packages } = readRootJson('package-lock.json');
  const entries = [...new Set(packageNames)].sort().map((name) => {
    if (!dependencies[name]) {
      throw new CommandError(`functions imports ${name}, which is not in dependencies`);
    }
    return [name, packages[`node_modules/${name}`].version];
  });
  return {
    name: 'studiolo-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(entries),
  };
}

// In the bundle, import.meta.url is the output directory, so './data/' of any area resolves there.
function copyRuntimeFiles() {
  for (const name of readdirSync(SOURCE_DIRECTORY)) {
    const dataDirectory = path.join(SOURCE_DIRECTORY, name, 'data');
    if (name.startsWith('.env') && name !== '.env.example') {
      cpSync(path.join(SOURCE_DIRECTORY, name), path.join(OUTPUT_DIRECTORY, name));
    } else if (existsSync(dataDirectory)) {
      cpSync(dataDirectory, path.join(OUTPUT_DIRECTORY, 'data'), { recursive: true });
    }
  }
}

await runCommand(async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['functions/index.js'],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    // Keeps the modules behind import() out of the cold start.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node22',
    external: Object.keys(readRootJson('package.json').dependencies).filter(
      (name) => !BUNDLED_PACKAGES.includes(name),
    ),
    sourcemap: true,
    metafile: true,
  });
  assertNoDevSources('functions', Object.keys(metafile.inputs));

  const packageJson = createPackageJson([...listImportedPackages(metafile), ...DATA_PACKAGES]);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(packageJson, null, 2));
  copyRuntimeFiles();
  console.log(`functions bundle: ${Object.keys(metafile.inputs).length} modules`);
});

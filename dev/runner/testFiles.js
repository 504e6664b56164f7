import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './settings.js';

const TEST_ROOTS = ['admin', 'bench', 'dev', 'functions', 'scripts', 'src', 'test'];

function listTestFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true }).flatMap(
    (entry) => {
      const entryPath = path.posix.join(directory, entry.name);
      if (entry.isDirectory()) return entry.name === 'node_modules' ? [] : listTestFiles(entryPath);
      return entry.name.endsWith('.test.js') ? [entryPath] : [];
    },
  );
}

function getLayer(filePath) {
  if (filePath.endsWith('.screen.test.js')) return 'screen';
  if (filePath.endsWith('.browser.test.js')) return 'browser';
  return 'node';
}

/** Returns the test files whose path contains one of pathFilters (all if empty), by layer. */
export function selectTestFiles(pathFilters) {
  const substrings = pathFilters.map((filter) => path.relative(ROOT_DIRECTORY, filter));
  const isSelected = (filePath) =>
    substrings.length === 0 || substrings.some((substring) => filePath.includes(substring));

  const filesByLayer = { node: [], screen: [], browser: [] };
  const directories = readdirSync(ROOT_DIRECTORY).filter((name) => TEST_ROOTS.includes(name));
  for (const filePath of directories.flatMap(listTestFiles).filter(isSelected)) {
    filesByLayer[getLayer(filePath)].push(filePath);
  }
  return filesByLayer;
}

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  createImportVisitor,
  getFeatureName,
  getProjectPath,
  resolveImport,
  ROOT_DIRECTORY,
} from './projectPaths.js';

const RELATIVE_IMPORT_PATTERN = /from '(\.[^']+)'/g;
const dependenciesByFeature = new Map();

function readFeatureDependencies(featureName) {
  const directory = path.join(ROOT_DIRECTORY, 'src/features', featureName);
  if (!existsSync(directory)) return [];
  const importedPaths = readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.includes('__tests__'))
    .map((fileName) => path.join(directory, fileName))
    .flatMap((filePath) =>
      [...readFileSync(filePath, 'utf8').matchAll(RELATIVE_IMPORT_PATTERN)].map(([, specifier]) =>
        resolveImport(getProjectPath(filePath), specifier),
      ),
    );
  return [...new Set(importedPaths.map(getFeatureName).filter(Boolean))];
}

function getFeatureDependencies(featureName) {
  if (!dependenciesByFeature.has(featureName)) {
    dependenciesByFeature.set(featureName, readFeatureDependencies(featureName));
  }
  return dependenciesByFeature.get(featureName);
}

function findDependencyPath(fromFeature, toFeature, visitedFeatures = new Set()) {
  if (fromFeature === toFeature) return [toFeature];
  if (visitedFeatures.has(fromFeature)) return null;
  visitedFeatures.add(fromFeature);
  for (const dependency of getFeatureDependencies(fromFeature)) {
    const remainingPath = findDependencyPath(dependency, toFeature, visitedFeatures);
    if (remainingPath) return [fromFeature, ...remainingPath];
  }
  return null;
}

export const noFeatureCycle = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const importerPath = getProjectPath(context.filename);
    const importerFeature = getFeatureName(importerPath);
    if (!importerFeature) return {};

    return createImportVisitor(importerPath, (node, targetPath) => {
      const targetFeature = getFeatureName(targetPath);
      if (!targetFeature || targetFeature === importerFeature) return;
      const dependencyPath = findDependencyPath(targetFeature, importerFeature);
      if (!dependencyPath) return;
      const cycle = [importerFeature, ...dependencyPath].join(' -> ');
      context.report({ node, message: `Feature cycle ${cycle}: compose them in a route file.` });
    });
  },
};

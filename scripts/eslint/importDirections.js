import path from 'node:path';

import { createImportVisitor, getFeatureName, getProjectPath } from './projectPaths.js';

const BASE_LAYERS = ['src/domain', 'src/theme', 'src/i18n', 'assets'];
const SHARED_LAYERS = ['src/api', 'src/components', 'src/services', ...BASE_LAYERS];

// What each layer may import besides itself. The first key that contains the file applies.
const ALLOWED_IMPORTS = {
  'src/app': ['src/features', ...SHARED_LAYERS],
  'src/features': SHARED_LAYERS,
  'src/api': ['src/services', ...BASE_LAYERS],
  'src/components': ['src/services', ...BASE_LAYERS],
  'src/services': BASE_LAYERS,
  'src/i18n': ['src/domain'],
  'src/theme': ['assets'],
  'src/domain': [],
  src: ['assets'],
  functions: ['src/domain', 'src/i18n'],
  admin: BASE_LAYERS,
  'index.js': ['src'],
};

function isInside(projectPath, layer) {
  return projectPath === layer || projectPath.startsWith(`${layer}/`);
}

function findViolation(importerPath, targetPath) {
  if (!path.extname(targetPath)) return `Import of ${targetPath} needs its file extension.`;

  const layer = Object.keys(ALLOWED_IMPORTS).find((key) => isInside(importerPath, key));
  const allowedLayers = [layer, ...ALLOWED_IMPORTS[layer]];
  if (!allowedLayers.some((allowedLayer) => isInside(targetPath, allowedLayer))) {
    return `${layer} must not import ${targetPath}; allowed: ${allowedLayers.join(', ')}.`;
  }

  const importerFeature = getFeatureName(importerPath);
  const targetFeature = getFeatureName(targetPath);
  const indexPath = `src/features/${targetFeature}/index.js`;
  const isCrossFeature = importerFeature && targetFeature && importerFeature !== targetFeature;
  if (isCrossFeature && targetPath !== indexPath) {
    return `Feature ${importerFeature} must import ${targetFeature} through ${indexPath}.`;
  }
  return null;
}

export const importDirections = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const importerPath = getProjectPath(context.filename);
    return createImportVisitor(importerPath, (node, targetPath) => {
      const message = findViolation(importerPath, targetPath);
      if (message) context.report({ node, message });
    });
  },
};

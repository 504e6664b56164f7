import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function getProjectPath(absolutePath) {
  return path.relative(ROOT_DIRECTORY, absolutePath).replaceAll(path.sep, '/');
}

export function resolveImport(importerPath, specifier) {
  return path.posix.join(path.posix.dirname(importerPath), specifier);
}

export function getFeatureName(projectPath) {
  return projectPath.match(/^src\/features\/([^/]+)\//)?.[1];
}

/** Returns an ESLint visitor that calls onImport(node, targetPath) for each relative import. */
export function createImportVisitor(importerPath, onImport) {
  const visitNode = ({ source }) => {
    if (typeof source?.value === 'string' && source.value.startsWith('.')) {
      onImport(source, resolveImport(importerPath, source.value));
    }
  };
  return {
    ImportDeclaration: visitNode,
    ImportExpression: visitNode,
    ExportAllDeclaration: visitNode,
    ExportNamedDeclaration: visitNode,
  };
}

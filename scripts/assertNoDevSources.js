import path from 'node:path';

import { CommandError } from '../dev/runner/processes.js';

const NON_PRODUCTION_PATTERN = /^(dev|test|bench)\//;

/** sourcePaths are relative to the repository root. */
export function assertNoDevSources(bundleName, sourcePaths) {
  const devPaths = sourcePaths
    .map((sourcePath) => path.posix.normalize(sourcePath).replace(/^\//, ''))
    .filter((sourcePath) => NON_PRODUCTION_PATTERN.test(sourcePath));
  if (devPaths.length > 0) {
    throw new CommandError(`The ${bundleName} bundle contains dev code: ${devPaths.join(', ')}`);
  }
}

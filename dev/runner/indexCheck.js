import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findMissingIndexes } from './findMissingIndexes.js';
import { PROJECT_ID, ROOT_DIRECTORY } from './settings.js';

function readTestProjectIds() {
  const logPath = process.env.STUDIOLO_PROJECT_ID_LOG;
  return existsSync(logPath) ? readFileSync(logPath, 'utf8').trim().split('\n') : [];
}

// This endpoint is undocumented. The emulator itself runs queries without any index.
async function fetchUsedIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => index);
}

/** Prints the indexes that the tests' queries need and firestore.indexes.json lacks. */
export async function checkIndexes() {
  const usedIndexes = [];
  for (const projectId of [PROJECT_ID, ...readTestProjectIds()]) {
    usedIndexes.push(...(await fetchUsedIndexes(projectId)));
  }
  const configPath = path.join(ROOT_DIRECTORY, 'firestore.indexes.json');
  const missing = findMissingIndexes(usedIndexes, JSON.parse(readFileSync(configPath, 'utf8')));
  const isComplete = missing.indexes.length === 0 && missing.fieldOverrides.length === 0;

  if (isComplete) console.log('firestore.indexes.json covers every query that the tests ran.');
  else console.error(`firestore.indexes.json lacks:\n${JSON.stringify(missing, null, 2)}`);
  return isComplete;
}

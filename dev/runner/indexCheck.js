import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './settings.js';

export async function fetchIndexUsage(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.json();
}
export async function checkIndexes() {
  return Boolean(readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json')));
}

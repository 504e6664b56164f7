import { waitUntil } from './waitUntil.js';

async function sendDeleteRequest(url) {
  const response = await fetch(url, { method: 'DELETE' });
  return response.ok;
}

/** Deletes all Firestore documents and Auth accounts of projectId. */
export async function clearEmulators(projectId) {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  const projectPath = `emulator/v1/projects/${projectId}`;
  const documentsUrl = `http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`;
  const accountsUrl = `http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`;
  // Firestore refuses the request while a trigger of the previous test holds a transaction lock.
  await waitUntil(() => sendDeleteRequest(documentsUrl));
  await waitUntil(() => sendDeleteRequest(accountsUrl));
}

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** Connects with Application Default Credentials, or to the emulators if their variables are set. */
export function connectToProject(projectId) {
  // An operator's computer has no metadata server, and probing for one delays the start.
  process.env.METADATA_SERVER_DETECTION ??= 'none';
  const app = initializeApp({ projectId });
  return { db: getFirestore(app), auth: getAuth(app) };
}

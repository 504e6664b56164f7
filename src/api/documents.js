import { getDocFromServer, getDocsFromServer, Timestamp } from 'firebase/firestore';

import { runRequest } from './runRequest.js';

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, convertTimestamps(child)]),
  );
}

function convertDocument(snapshot) {
  if (!snapshot.exists()) return null;
  return { id: snapshot.id, ...convertTimestamps(snapshot.data({ serverTimestamps: 'estimate' })) };
}

/** A query snapshot becomes a list of `{ id, ...data }`, a document snapshot one of them or null. */
export function convertSnapshot(snapshot) {
  return snapshot.docs ? snapshot.docs.map(convertDocument) : convertDocument(snapshot);
}

// Offline, getDoc and getDocs succeed with a partial result, which would replace persisted data.

/** Returns `{ id, ...data }`, or null if the document does not exist. */
export async function fetchDocument(reference, options) {
  return convertSnapshot(await runRequest(() => getDocFromServer(reference), options));
}

export async function fetchDocuments(firestoreQuery, options) {
  return convertSnapshot(await runRequest(() => getDocsFromServer(firestoreQuery), options));
}

import { Timestamp } from 'firebase-admin/firestore';

import { OperationError } from '../../src/domain/errors.js';

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (Object.prototype.toString.call(value) !== '[object Object]') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, entry]) => [key, convertTimestamps(entry)]),
  );
}

/** Returns `{ id, ...data }` with every Timestamp as a Date, or null if there is no document. */
export function toDocument(snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...convertTimestamps(snapshot.data()) } : null;
}

export function assertFound(document, path) {
  if (!document) throw new OperationError('not-found', `document ${path} does not exist`);
  return document;
}

export async function readDocument({ db }, path) {
  return toDocument(await db.doc(path).get());
}

export async function requireDocument(context, path) {
  return assertFound(await readDocument(context, path), path);
}

/** Reads several documents in one request. A missing document is null. */
export async function readDocuments({ db }, paths) {
  if (paths.length === 0) return [];
  return (await db.getAll(...paths.map((path) => db.doc(path)))).map(toDocument);
}

export async function readQuery(query) {
  return (await query.get()).docs.map(toDocument);
}

/** Reads one page of `query` in document id order. `nextCursor` is null on the last page. */
export async function readPage(query, { cursor, pageSize }) {
  const orderedQuery = query.orderBy('__name__').limit(pageSize);
  const documents = await readQuery(cursor ? orderedQuery.startAfter(cursor) : orderedQuery);
  return { documents, nextCursor: documents.length === pageSize ? documents.at(-1).id : null };
}

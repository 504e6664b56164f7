import { useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';
import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import { useBackend } from './backend.js';

const PAGE_SIZE = 25;
const COUNT_REFETCH_INTERVAL_MS = 60_000;

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, convertTimestamps(child)]),
  );
}

function convertSnapshot(snapshot) {
  return snapshot.exists() ? { id: snapshot.id, ...convertTimestamps(snapshot.data()) } : null;
}

function createQuery(db, { collectionName, filters = [], order }, ...constraints) {
  return query(
    collection(db, collectionName),
    ...filters.map((filter) => where(...filter)),
    ...(order ? [orderBy(...order)] : []),
    ...constraints,
  );
}

/** Returns `{ id, ...data }`, or null if the document does not exist. */
export async function fetchDocument(db, path) {
  return convertSnapshot(await getDoc(doc(db, path)));
}

export async function fetchDocuments(db, list, maxCount) {
  const { docs } = await getDocs(createQuery(db, list, limit(maxCount)));
  return docs.map(convertSnapshot);
}

async function fetchReferencedDocuments(db, documents, { collectionName, idField }) {
  const ids = new Set(documents.map((document) => document[idField]).filter(Boolean));
  return Promise.all([...ids].map((id) => fetchDocument(db, `${collectionName}/${id}`)));
}

async function fetchPage(db, list, cursor) {
  const cursorConstraints = cursor ? [startAfter(cursor)] : [];
  // The extra document shows whether there is a next page.
  const { docs } = await getDocs(createQuery(db, list, ...cursorConstraints, limit(PAGE_SIZE + 1)));
  const documents = docs.slice(0, PAGE_SIZE).map(convertSnapshot);
  return {
    rows: list.reference
      ? await fetchReferencedDocuments(db, documents, list.reference)
      : documents,
    nextCursor: docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : null,
  };
}

function selectRows({ pages }) {
  return pages.flatMap((page) => page.rows);
}

export function useDocument(path) {
  const { db } = useBackend();
  return useQuery({ queryKey: ['document', path], queryFn: () => fetchDocument(db, path) });
}

/** Pages through a `list` as lists.js describes it. `data` holds the rows of all loaded pages. */
export function usePagedList(list) {
  const { db } = useBackend();
  return useInfiniteQuery({
    queryKey: ['list', list],
    queryFn: ({ pageParam }) => fetchPage(db, list, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectRows,
  });
}

/** The number of documents in all `lists`. A list counts as 0 until it has loaded. */
export function useDocumentCount(lists) {
  const { db } = useBackend();
  return useQueries({
    queries: lists.map((list) => ({
      queryKey: ['count', list],
      queryFn: async () => (await getCount(createQuery(db, list))).data().count,
      refetchInterval: COUNT_REFETCH_INTERVAL_MS,
    })),
    combine: (results) => results.reduce((sum, { data = 0 }) => sum + data, 0),
  });
}

import { useInfiniteQuery } from '@tanstack/react-query';
import { documentId, endAt, limit, orderBy, query, startAfter } from 'firebase/firestore';
import { useMemo } from 'react';

import { fetchDocuments } from './documents.js';

const DEFAULT_PAGE_SIZE = 30;

export function createCursor(item, order) {
  return [...order.map(([field]) => item[field]), item.id];
}

/**
 * Fetches `{ items, nextCursor }`. `source` is a Firestore query without order or limit, and `order`
 * lists `[field, direction]` pairs, which must name every field with a range filter. The cursor holds
 * the last document's field values instead of its snapshot, so that it can be persisted. `endCursor`
 * is the inclusive end of the query.
 */
export async function fetchPage({
  source,
  order,
  pageSize = DEFAULT_PAGE_SIZE,
  cursor = null,
  endCursor = null,
}) {
  const [, lastDirection] = order[order.length - 1];
  const items = await fetchDocuments(
    query(
      source,
      ...order.map(([field, direction]) => orderBy(field, direction)),
      orderBy(documentId(), lastDirection),
      ...(cursor ? [startAfter(...cursor)] : []),
      ...(endCursor ? [endAt(...endCursor)] : []),
      limit(pageSize),
    ),
  );
  if (items.length < pageSize) return { items, nextCursor: null };
  return { items, nextCursor: createCursor(items[items.length - 1], order) };
}

/** A `select` for an infinite query whose pages are `{ items }`. */
export function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/**
 * An infinite query over `createSource()` (see fetchPage for `order` and `pageSize`). Its `data` is
 * the flat list of loaded documents, and `loadMore` suits a list's `onEndReached`.
 */
export function usePagedQuery({ createSource, order, pageSize, ...options }) {
  const result = useInfiniteQuery({
    queryFn: ({ pageParam }) =>
      fetchPage({ source: createSource(), order, pageSize, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    ...options,
  });
  const pages = result.data?.pages;
  const data = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  function loadMore() {
    if (result.hasNextPage && !result.isFetching) result.fetchNextPage();
  }

  return { ...result, data, loadMore };
}

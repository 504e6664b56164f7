import { createCursor, fetchPage } from './pagedQuery.js';

function compareCursors(first, second) {
  const index = first.findIndex((value, i) => value < second[i] || value > second[i]);
  if (index === -1) return 0;
  return first[index] < second[index] ? -1 : 1;
}

/**
 * Like fetchPage for disjoint `sources` and an ascending `order`, and also returns `readCount`. The page
 * ends at the earliest `nextCursor`, because that source may have unread documents after it.
 */
export async function fetchMergedPage({ sources, order, pageSize, cursor }) {
  const pages = await Promise.all(
    sources.map((source) => fetchPage({ source, order, pageSize, cursor })),
  );
  const [nextCursor = null] = pages
    .map((page) => page.nextCursor)
    .filter(Boolean)
    .sort(compareCursors);
  const documents = pages.flatMap((page) => page.items);
  const items = documents
    .filter((item) => !nextCursor || compareCursors(createCursor(item, order), nextCursor) <= 0)
    .sort((a, b) => compareCursors(createCursor(a, order), createCursor(b, order)));
  return { items, nextCursor, readCount: documents.length };
}

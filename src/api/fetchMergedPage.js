import { createCursor, fetchPage } from './pagedQuery.js';

function compareCursors(first, second) {
  const index = first.findIndex((value, i) => value < second[i] || value > second[i]);
  if (index === -1) return 0;
  return first[index] < second[index] ? -1 : 1;
}

/**
 * Like fetchPage for disjoint `sources` and an ascending `order`, and also returns `readCount`. The page
 * ends where the earliest full page of a source ends, so the source with the most documents comes first.
 */
export async function fetchMergedPage({ sources, order, pageSize, cursor }) {
  const documents = [];
  let nextCursor = null;
  for (const source of sources) {
    const page = await fetchPage({ source, order, pageSize, cursor, endCursor: nextCursor });
    documents.push(...page.items);
    nextCursor = page.nextCursor ?? nextCursor;
  }
  const items = documents
    .filter((item) => !nextCursor || compareCursors(createCursor(item, order), nextCursor) <= 0)
    .sort((a, b) => compareCursors(createCursor(a, order), createCursor(b, order)));
  return { items, nextCursor, readCount: documents.length };
}

import { usePagedQuery } from './pagedQuery.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useDropExtraPages } from './useDropExtraPages.js';

// A row may read one more document, and a screen opens with at most 60 reads.
const PAGE_SIZE = 20;

/** A persisted usePagedQuery that is refetched whenever its screen opens. */
export function useHostingList(definition) {
  useDropExtraPages(definition.queryKey);
  return usePagedQuery({
    pageSize: PAGE_SIZE,
    staleTime: 0,
    ...createPersistenceOptions({ group: 'hostingLists' }),
    ...definition,
  });
}

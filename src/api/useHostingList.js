import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { usePagedQuery } from './pagedQuery.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';

// A row may read one more document, and a screen opens with at most 60 reads.
const PAGE_SIZE = 20;

function keepFirstPage(data) {
  if (!data || data.pages.length === 1) return undefined;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** A persisted usePagedQuery that is refetched whenever its screen opens. */
export function useHostingList(definition) {
  const queryClient = useQueryClient();
  // A refetch reads every cached page, so only the first outlives the screen.
  const dropLaterPages = useEffectEvent(() =>
    queryClient.setQueryData(definition.queryKey, keepFirstPage),
  );
  useEffect(() => () => dropLaterPages(), []);

  return usePagedQuery({
    pageSize: PAGE_SIZE,
    staleTime: 0,
    ...createPersistenceOptions({ group: 'hostingLists' }),
    ...definition,
  });
}

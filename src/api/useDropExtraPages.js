import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

function keepFirstPage(data) {
  // undefined leaves the cached data and its update time unchanged.
  if (!data || data.pages.length === 1) return undefined;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Keeps only the first page after unmount, because a later mount refetches every cached page. */
export function useDropExtraPages(queryKey) {
  const queryClient = useQueryClient();
  const dropExtraPages = useEffectEvent(() => {
    queryClient.setQueryData(queryKey, keepFirstPage);
  });
  useEffect(() => () => dropExtraPages(), []);
}

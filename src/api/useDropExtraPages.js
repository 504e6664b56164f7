import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

function keepFirstPage(data) {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Keeps only the first page after unmount, because a later mount refetches every cached page. */
export function useDropExtraPages(queryKey) {
  const queryClient = useQueryClient();
  const dropExtraPages = useEffectEvent(() => {
    queryClient.setQueryData(queryKey, keepFirstPage);
  });
  useEffect(() => () => dropExtraPages(), []);
}

import { useEffect } from 'react';

/**
 * Returns the documents of a paged `query` that pass `isVisible`. A page without any leaves nothing
 * to scroll, so the next one is fetched.
 */
export function useFilteredPages(query, isVisible) {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const documents = data?.filter(isVisible);
  const needsNextPage = documents?.length === 0 && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return documents;
}

import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';

import { queryKeys, useFirebase } from '../../api/index.js';
import { fetchListingPage, fetchMapListings } from '../../api/listings.js';
import { filterListings } from '../../domain/courseSearch.js';
import { useDiscoverStore } from './useDiscoverStore.js';

/** The stored results that match `search`. Undefined if none do, which says nothing of the server. */
function useLastListings(search) {
  const lastListings = useDiscoverStore((state) => state.lastListings);
  return useMemo(() => {
    const matches = search ? filterListings(lastListings, search, new Date()) : [];
    return matches.length > 0 ? matches : undefined;
  }, [lastListings, search]);
}

/** Presents `data` as the cached data of `query`, so that ConnectionBanner explains it. */
function attachFallbackData(query, data) {
  return { ...query, data, isRefetching: query.isFetching, isRefetchError: query.isError };
}

/** A tab stays mounted, so returning to it does not refetch by itself. */
function useRefetchOnFocus() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: queryKeys.discover('list'), type: 'active', stale: true };
      queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );
}

/** An infinite query with a flat `data`. Until the server answers, that is the stored results. */
export function useListings(search) {
  const { db } = useFirebase();
  const lastListings = useLastListings(search);
  const setLastListings = useDiscoverStore((state) => state.setLastListings);
  const query = useInfiniteQuery({
    queryKey: queryKeys.discover('list', search),
    queryFn: ({ pageParam }) => fetchListingPage(db, { search, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: search !== null,
  });
  useRefetchOnFocus();

  const pages = query.data?.pages;
  const listings = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  const firstPageItems = pages?.[0].items;
  useEffect(() => {
    if (firstPageItems?.length > 0) setLastListings(firstPageItems);
  }, [firstPageItems, setLastListings]);

  return listings ? { ...query, data: listings } : attachFallbackData(query, lastListings);
}

/** A query whose `data` is `{ items, hasMore }`. The previous pins stay while the map moves. */
export function useMapListings(search, region) {
  const { db } = useFirebase();
  const lastListings = useLastListings(search);
  const query = useQuery({
    queryKey: queryKeys.discover('map', search, region),
    queryFn: () => fetchMapListings(db, { search, region }),
    placeholderData: keepPreviousData,
  });
  if (query.data) return query;
  return attachFallbackData(query, lastListings && { items: lastListings, hasMore: false });
}

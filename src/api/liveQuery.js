import { useQuery } from '@tanstack/react-query';
import { onSnapshot } from 'firebase/firestore';

import { getRecoveryInterval } from './createQueryClient.js';
import { convertSnapshot } from './documents.js';
import { runRequest } from './runRequest.js';

const MAX_BACKOFF_FACTOR = 12;

// One Firestore listener for each cache entry, shared by all components that observe the entry.
const stopFunctionsByQuery = new WeakMap();

function hasNoListener(cachedQuery) {
  return !stopFunctionsByQuery.has(cachedQuery);
}

/** Listens to `source` for as long as `cachedQuery` has an enabled observer. */
function startListener({ client, cachedQuery, source, onData, onError }) {
  stopFunctionsByQuery.get(cachedQuery)?.();

  const unsubscribeFromFirestore = onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      // A snapshot from Firestore's memory cache can be empty or partial.
      if (!snapshot.metadata.fromCache) onData(convertSnapshot(snapshot));
    },
    (error) => {
      stopListener();
      onError(error);
    },
  );
  const unsubscribeFromCache = client.getQueryCache().subscribe((event) => {
    if (event.query !== cachedQuery) return;
    if (event.type === 'removed' || !cachedQuery.isActive()) stopListener();
  });

  function stopListener() {
    unsubscribeFromFirestore();
    unsubscribeFromCache();
    stopFunctionsByQuery.delete(cachedQuery);
  }

  stopFunctionsByQuery.set(cachedQuery, stopListener);
}

/**
 * The first server snapshot settles the fetch, and later ones update the cache. After a timeout
 * the listener stays open, so that a late snapshot still arrives.
 */
async function fetchAndListen({ client, queryKey, signal }, source) {
  const cachedQuery = client.getQueryCache().find({ queryKey });
  let isFetchPending = true;
  signal.addEventListener('abort', () => {
    isFetchPending = false;
  });

  function waitForFirstSnapshot(resolve, reject) {
    startListener({
      client,
      cachedQuery,
      source,
      onData: (data) => (isFetchPending ? resolve(data) : client.setQueryData(queryKey, data)),
      // The refetch opens a new listener, whose failure becomes the query's error.
      onError: (error) =>
        isFetchPending ? reject(error) : client.invalidateQueries({ queryKey, exact: true }),
    });
  }

  try {
    return await runRequest(() => new Promise(waitForFirstSnapshot));
  } finally {
    isFetchPending = false;
  }
}

/** A listener that never answers is replaced, ever more rarely so that a slow download can finish. */
function getListenerRestartInterval(cachedQuery) {
  const intervalMs = getRecoveryInterval(cachedQuery);
  const backoffFactor = Math.min(cachedQuery.state.errorUpdateCount, MAX_BACKOFF_FACTOR);
  return intervalMs && intervalMs * backoffFactor;
}

/** Options for useQuery or useQueries. `createSource()` returns a document reference or a query. */
export function createLiveQueryOptions({ createSource, ...options }) {
  return {
    queryFn: (context) => fetchAndListen(context, createSource()),
    staleTime: 0,
    refetchInterval: getListenerRestartInterval,
    refetchOnMount: hasNoListener,
    refetchOnWindowFocus: hasNoListener,
    ...options,
  };
}

/** Like useQuery, with `data` following the server: a document (or null), or a list of them. */
export function useLiveQuery(definition) {
  return useQuery(createLiveQueryOptions(definition));
}

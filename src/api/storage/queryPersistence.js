import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { deserializeValue, serializeValue } from './serialization.js';

export const QUERY_CACHE_NAME = 'queries';

// Android cannot read an AsyncStorage entry above 2 MB.
const MAX_CACHE_BYTES = 1_800_000;
const SAVE_THROTTLE_MS = 100;

/**
 * Spread into a query definition to keep its data across restarts, without expiry. The newest
 * `maxEntries` queries of a `group` are stored. When space runs out, essential ones are kept first.
 */
export function createPersistenceOptions({ group, maxEntries = 20, isEssential = false }) {
  return { gcTime: Infinity, meta: { persistence: { group, maxEntries, isEssential } } };
}

function countUtf8Bytes(text) {
  // An upper bound: a UTF-16 code unit outside ASCII takes at most 3 bytes.
  return text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

function compareByPriority(first, second) {
  return (
    Number(second.meta.persistence.isEssential) - Number(first.meta.persistence.isEssential) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function selectQueriesWithinLimits(queries) {
  const selectedQueries = [];
  const entryCountsByGroup = new Map();
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of [...queries].sort(compareByPriority)) {
    const { group, maxEntries } = query.meta.persistence;
    const entryCount = entryCountsByGroup.get(group) ?? 0;
    if (entryCount >= maxEntries) continue;
    const byteCount = countUtf8Bytes(serializeValue(query));
    if (byteCount > remainingBytes) continue;
    selectedQueries.push(query);
    entryCountsByGroup.set(group, entryCount + 1);
    remainingBytes -= byteCount;
  }
  return selectedQueries;
}

/** Stores the data of a query whose last refetch failed, and marks it for a refetch on restore. */
function normalizeState(query) {
  const overrides = {
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state: { ...query.state, ...overrides } };
}

function serializeClient(client) {
  const queries = selectQueriesWithinLimits(client.clientState.queries.map(normalizeState));
  return serializeValue({ ...client, clientState: { mutations: [], queries } });
}

function isPersisted(query) {
  return query.meta?.persistence !== undefined && query.state.data !== undefined;
}

/** Restores `queryClient` from `storage`, then saves each change. Returns a function that stops. */
export async function startQueryPersistence({ queryClient, storage, onError }) {
  const persister = createAsyncStoragePersister({
    storage,
    key: QUERY_CACHE_NAME,
    throttleTime: SAVE_THROTTLE_MS,
    serialize: serializeClient,
    deserialize: deserializeValue,
  });
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(onError);

  return queryClient.getQueryCache().subscribe((event) => {
    const hasDataChanged = event.type === 'removed' || event.action?.type === 'success';
    if (!hasDataChanged || !isPersisted(event.query)) return;
    persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: { shouldDehydrateQuery: isPersisted, shouldDehydrateMutation: () => false },
    }).catch(onError);
  });
}

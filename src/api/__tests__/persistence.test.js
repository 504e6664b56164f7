import { createQueryClient } from '../createQueryClient.js';
import { createPersistenceOptions, startQueryPersistence } from '../storage/queryPersistence.js';
import {
  createFakeAsyncStorage,
  flushPromises,
  openStorage,
  throwError,
} from './storageFixtures.js';

const TICKETS = createPersistenceOptions({ group: 'tickets', isEssential: true });
const DISCOVER = createPersistenceOptions({ group: 'discover', maxEntries: 1 });
const MESSAGES = createPersistenceOptions({ group: 'messages' });

function storeQuery(queryClient, queryKey, data, options, updatedAt = Date.now()) {
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity, ...options });
  queryClient.setQueryData(queryKey, data, { updatedAt });
}

async function startPersistence(queryClient, asyncStorage, userId) {
  const storage = await openStorage(asyncStorage, userId);
  await startQueryPersistence({ queryClient, storage, onError: throwError });
}

/** Saves the cache of `queryClient` once, and returns a new client restored from the same disk. */
async function restartWithCache(queryClient, { userId } = {}) {
  const asyncStorage = createFakeAsyncStorage();
  await startPersistence(queryClient, asyncStorage);
  storeQuery(queryClient, ['profile'], {}, createPersistenceOptions({ group: 'profile' }));
  while (asyncStorage.values.size === 0) await flushPromises();

  const restoredClient = createQueryClient();
  await startPersistence(restoredClient, asyncStorage, userId);
  return restoredClient;
}

test('restores a year-old query with its Dates', async () => {
  const queryClient = createQueryClient();
  const tickets = [{ id: 'ticket-1', start: new Date('2027-01-11T17:30:00Z') }];
  storeQuery(queryClient, ['tickets'], tickets, TICKETS, Date.now() - 365 * 86_400_000);

  const restoredClient = await restartWithCache(queryClient);

  expect(restoredClient.getQueryData(['tickets'])).toEqual(tickets);
});

test('stores only queries that opt in', async () => {
  const queryClient = createQueryClient();
  storeQuery(queryClient, ['finance'], [1], {});

  const restoredClient = await restartWithCache(queryClient);

  expect(restoredClient.getQueryData(['finance'])).toBeUndefined();
});

test('keeps the data of a query whose refetch failed', async () => {
  const queryClient = createQueryClient();
  storeQuery(queryClient, ['tickets'], ['ticket-1'], TICKETS);
  await queryClient.prefetchQuery({
    queryKey: ['tickets'],
    queryFn: () => Promise.reject(new Error('offline')),
    staleTime: 0,
  });

  const restoredClient = await restartWithCache(queryClient);

  expect(restoredClient.getQueryState(['tickets'])).toMatchObject({
    status: 'success',
    data: ['ticket-1'],
  });
});

test('stores the newest maxEntries queries of a group', async () => {
  const queryClient = createQueryClient();
  storeQuery(queryClient, ['discover', 'yoga'], ['older'], DISCOVER, 1000);
  storeQuery(queryClient, ['discover', 'dance'], ['newer'], DISCOVER, 2000);

  const restoredClient = await restartWithCache(queryClient);

  expect(restoredClient.getQueriesData({ queryKey: ['discover'] })).toEqual([
    [['discover', 'dance'], ['newer']],
  ]);
});

test('drops a newer query before an essential one at the size limit', async () => {
  const queryClient = createQueryClient();
  storeQuery(queryClient, ['tickets'], 'x'.repeat(1_000_000), TICKETS, 1000);
  storeQuery(queryClient, ['messages'], '€'.repeat(300_000), MESSAGES, 2000);

  const restoredClient = await restartWithCache(queryClient);

  expect(restoredClient.getQueryData(['tickets'])).toHaveLength(1_000_000);
  expect(restoredClient.getQueryData(['messages'])).toBeUndefined();
});

test('does not restore the queries of another user', async () => {
  const queryClient = createQueryClient();
  storeQuery(queryClient, ['tickets'], ['ticket-1'], TICKETS);

  const restoredClient = await restartWithCache(queryClient, { userId: 'user-2' });

  expect(restoredClient.getQueryData(['tickets'])).toBeUndefined();
});

test('a cleared storage stays empty after a late write', async () => {
  const asyncStorage = createFakeAsyncStorage();
  const storage = await openStorage(asyncStorage);
  await storage.setItem('stores/cart', '{}');

  await storage.clear();
  await storage.setItem('queries', '{}');

  expect([...asyncStorage.values.keys()]).toEqual([]);
});

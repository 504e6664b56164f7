import { useQuery } from '@tanstack/react-query';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { callOperation } from './callOperation.js';
import { fetchDocument } from './documents.js';
import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

/** `input` is `{ coordinates, capacity, schedule, courseId }`, or null while it is incomplete. */
export function useRoomSearch(input) {
  const { functions } = useFirebase();
  const { userId } = useSession();
  return useQuery({
    queryKey: queryKeys.rooms('search', userId, input),
    queryFn: () => callOperation(functions, 'searchRooms', input),
    select: ({ results }) => results,
    enabled: input !== null,
    staleTime: 0,
  });
}

/** Prices the unbooked dates of `schedule`. They depend on `latestOrder`, which is part of the key. */
export function useRoomQuote({ roomId, courseId, schedule, latestOrder }) {
  const { functions } = useFirebase();
  const { userId } = useSession();
  const input = { roomId, courseId, schedule };
  return useQuery({
    queryKey: queryKeys.rooms('quote', userId, input, latestOrder?.id, latestOrder?.status),
    queryFn: () => callOperation(functions, 'quoteRoom', input),
    enabled: Boolean(roomId && schedule),
    staleTime: 0,
  });
}

export function useListedRoom(roomId) {
  const { db } = useFirebase();
  return useQuery({
    queryKey: queryKeys.rooms('listed', roomId),
    queryFn: () => fetchDocument(doc(db, 'rooms', roomId)),
    ...createPersistenceOptions({ group: 'listedRooms', maxEntries: 10 }),
  });
}

/** The newest room order of the course, or null. */
export function useLatestRoomOrder(courseId, { enabled }) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.orders('latestRoomOrder', userId, courseId),
    createSource: () =>
      query(
        collection(db, 'orders'),
        where('userId', '==', userId),
        where('courseId', '==', courseId),
        where('type', '==', 'room'),
        orderBy('createdAt', 'desc'),
        limit(1),
      ),
    select: (orders) => orders[0] ?? null,
    enabled,
    ...createPersistenceOptions({ group: 'latestRoomOrders', maxEntries: 5 }),
  });
}

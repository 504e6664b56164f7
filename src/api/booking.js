import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { MAX_PASSES_PER_COURSE } from '../domain/passes.js';
import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

const MAX_WAITLIST_ENTRIES = 30;

function sortByVisits(passes) {
  return [...passes].sort((a, b) => a.visits - b.visits);
}

/** The passes that buyers can order for a course, the smallest first. */
export function usePassesOnSale(courseId) {
  const { db } = useFirebase();
  return useLiveQuery({
    queryKey: queryKeys.passes('onSale', courseId),
    createSource: () =>
      query(
        collection(db, 'passes'),
        where('courseId', '==', courseId),
        where('active', '==', true),
        limit(MAX_PASSES_PER_COURSE),
      ),
    select: sortByVisits,
    enabled: Boolean(courseId),
    ...createPersistenceOptions({ group: 'passesOnSale', maxEntries: 10 }),
  });
}

/** The user's entries for sessions that have not started, in the order of the sessions. */
export function useWaitlistEntries() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.waitlist('entries', userId),
    createSource: () =>
      query(
        collection(db, 'waitlistEntries'),
        where('userId', '==', userId),
        where('start', '>', new Date()),
        orderBy('start'),
        limit(MAX_WAITLIST_ENTRIES),
      ),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'waitlistEntries', maxEntries: 1 }),
  });
}

export function useWaitlistEntry(sessionId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.waitlist('entry', userId, sessionId),
    createSource: () => doc(db, 'waitlistEntries', `${sessionId}_${userId}`),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'waitlistEntry', maxEntries: 5 }),
  });
}

/** What holds seats of a course for the user: see `countAvailableSeats`. */
export function useOwnHolds(courseId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  const entriesQuery = useWaitlistEntries();
  const ordersQuery = useLiveQuery({
    queryKey: queryKeys.orders('pendingTickets', userId, courseId),
    createSource: () =>
      query(
        collection(db, 'orders'),
        where('userId', '==', userId),
        where('courseId', '==', courseId),
        where('type', '==', 'ticket'),
        where('status', '==', 'pending'),
        limit(1),
      ),
    enabled: userId !== null,
  });
  return {
    pendingOrder: ordersQuery.data?.[0] ?? null,
    waitlistEntries: entriesQuery.data ?? [],
    isLoading: entriesQuery.isLoading || ordersQuery.isLoading,
  };
}

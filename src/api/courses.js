import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { MAX_UPCOMING_SESSIONS } from '../domain/limits.js';
import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

export function useCourse(courseId) {
  const { db } = useFirebase();
  return useLiveQuery({
    queryKey: queryKeys.courses(courseId),
    createSource: () => doc(db, 'courses', courseId),
    enabled: Boolean(courseId),
    ...createPersistenceOptions({ group: 'courses', maxEntries: 10 }),
  });
}

/** The sessions that have neither ended nor been cancelled, in order. The first may have started. */
export function useScheduledSessions(courseId) {
  const { db } = useFirebase();
  return useLiveQuery({
    queryKey: queryKeys.sessions('scheduled', courseId),
    createSource: () =>
      query(
        collection(db, 'sessions'),
        where('courseId', '==', courseId),
        where('status', '==', 'scheduled'),
        orderBy('start'),
        limit(MAX_UPCOMING_SESSIONS + 1),
      ),
    enabled: Boolean(courseId),
    ...createPersistenceOptions({ group: 'sessions', maxEntries: 10 }),
  });
}

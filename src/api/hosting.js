import { useQueries, useQuery } from '@tanstack/react-query';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { MAX_UPCOMING_SESSIONS } from '../domain/limits.js';
import { callOperation } from './callOperation.js';
import { createLiveQueryOptions, useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';
import { useHostingList } from './useHostingList.js';

// More than Hosting shows, so that the stored list outlasts a day without a connection.
const MAX_NEXT_SESSIONS = 6;

function queryUpcomingSessions(db, ownerFilter, maxCount) {
  return query(
    collection(db, 'sessions'),
    ownerFilter,
    where('status', '==', 'scheduled'),
    orderBy('start'),
    limit(maxCount),
  );
}

export function useOwnCourses() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useHostingList({
    queryKey: queryKeys.courses('own', userId),
    createSource: () => query(collection(db, 'courses'), where('leaderId', '==', userId)),
    order: [['createdAt', 'desc']],
  });
}

/** The leader's next scheduled sessions over all courses. */
export function useNextSessions() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.hosting('nextSessions', userId),
    createSource: () =>
      queryUpcomingSessions(db, where('leaderId', '==', userId), MAX_NEXT_SESSIONS),
    ...createPersistenceOptions({ group: 'nextSessions', maxEntries: 1, isEssential: true }),
  });
}

function defineNextCourseSessionQuery(db, course) {
  return {
    queryKey: queryKeys.hosting('nextCourseSession', course.id),
    createSource: () => queryUpcomingSessions(db, where('courseId', '==', course.id), 1),
    select: ([session = null]) => session,
    enabled: course.status === 'published',
    ...createPersistenceOptions({ group: 'nextCourseSessions' }),
  };
}

/** `data` is the next scheduled session of a published course, or null if it has none. */
export function useNextCourseSession(course) {
  const { db } = useFirebase();
  return useLiveQuery(defineNextCourseSessionQuery(db, course));
}

/** The result of useNextCourseSession for each of `courses`, in their order. */
export function useNextCourseSessions(courses) {
  const { db } = useFirebase();
  return useQueries({
    queries: courses.map((course) =>
      createLiveQueryOptions(defineNextCourseSessionQuery(db, course)),
    ),
  });
}

/** The sessions of any status that have not ended (`period` 'upcoming') or have ('past'). */
export function useCourseSessions(courseId, period) {
  const { db } = useFirebase();
  const isUpcoming = period === 'upcoming';
  return useHostingList({
    queryKey: queryKeys.sessions(period, courseId, 'hosted'),
    createSource: () =>
      query(
        collection(db, 'sessions'),
        where('courseId', '==', courseId),
        where('end', isUpcoming ? '>' : '<=', new Date()),
      ),
    order: [['end', isUpcoming ? 'asc' : 'desc']],
  });
}

/** The cancelled sessions of a published course that lie ahead. */
export function useCancelledSessions(courseId) {
  const { db } = useFirebase();
  return useLiveQuery({
    queryKey: queryKeys.sessions('cancelled', courseId),
    createSource: () =>
      query(
        collection(db, 'sessions'),
        where('courseId', '==', courseId),
        where('status', '==', 'cancelled'),
        where('start', '>', new Date()),
        orderBy('start'),
        limit(MAX_UPCOMING_SESSIONS),
      ),
    enabled: Boolean(courseId),
  });
}

/** Never cached: an amount from an earlier look could omit a sale. */
export function useCancellationPreview(operationName, input) {
  const { functions } = useFirebase();
  return useQuery({
    queryKey: queryKeys.hosting(operationName, input),
    queryFn: () => callOperation(functions, operationName, input),
    staleTime: 0,
    gcTime: 0,
  });
}

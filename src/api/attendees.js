import { useQueries } from '@tanstack/react-query';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { selectSessionsToDownload } from '../domain/checkIn.js';
import { MAX_CAPACITY } from '../domain/limits.js';
import { createLiveQueryOptions, useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

const DOWNLOADED_SESSION_COUNT = 8;
// Cancelled tickets are listed too, so that a scan of one is recognized offline.
const MAX_LISTED_TICKETS = 2 * MAX_CAPACITY;

export function getAttendeesQueryKey(userId, sessionId) {
  return queryKeys.attendees('tickets', userId, sessionId);
}

function defineAttendeesQuery({ db, userId, sessionId }) {
  return {
    queryKey: getAttendeesQueryKey(userId, sessionId),
    createSource: () =>
      query(
        collection(db, 'tickets'),
        where('leaderId', '==', userId),
        where('sessionId', '==', sessionId),
        limit(MAX_LISTED_TICKETS),
      ),
    ...createPersistenceOptions({ group: 'attendees', isEssential: true }),
  };
}

export function useSessionTickets(sessionId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery(defineAttendeesQuery({ db, userId, sessionId }));
}

function useNextLeaderSessions() {
  const { db } = useFirebase();
  const { userId, profile } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.attendees('nextSessions', userId),
    createSource: () =>
      query(
        collection(db, 'sessions'),
        where('leaderId', '==', userId),
        where('status', '==', 'scheduled'),
        orderBy('start'),
        limit(DOWNLOADED_SESSION_COUNT),
      ),
    enabled: Boolean(profile?.roles.includes('leader')),
    ...createPersistenceOptions({ group: 'nextLeaderSessions', isEssential: true }),
  });
}

/** One session, which is available offline if it is among the leader's next ones. */
export function useLeaderSession(sessionId) {
  const { db } = useFirebase();
  const listedSession = useNextLeaderSessions().data?.find(({ id }) => id === sessionId);
  const documentQuery = useLiveQuery({
    queryKey: queryKeys.attendees('session', sessionId),
    createSource: () => doc(db, 'sessions', sessionId),
    ...createPersistenceOptions({ group: 'attendeeSessions', isEssential: true }),
  });
  return { ...documentQuery, data: listedSession ?? documentQuery.data };
}

/** Keeps the attendee lists of a leader's next sessions on the device. */
export function useAttendeeDownloads() {
  const { db } = useFirebase();
  const { userId } = useSession();
  const sessions = selectSessionsToDownload(useNextLeaderSessions().data ?? []);
  useQueries({
    queries: sessions.map(({ id }) =>
      createLiveQueryOptions(defineAttendeesQuery({ db, userId, sessionId: id })),
    ),
  });
}

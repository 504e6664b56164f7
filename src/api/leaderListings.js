import { collection, query, where } from 'firebase/firestore';

import { usePagedQuery } from './pagedQuery.js';
import { queryKeys } from './queryKeys.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useDropExtraPages } from './useDropExtraPages.js';
import { useFirebase } from './useFirebase.js';

function createNextListingsQuery(db, leaderId, now) {
  return query(
    collection(db, 'sessionListings'),
    where('leaderId', '==', leaderId),
    where('start', '>', now),
    where('previousSessionStart', '<=', now),
  );
}

/** The listing of the next session of each of the leader's courses, the earliest first. */
export function useLeaderListings(leaderId) {
  const { db } = useFirebase();
  const queryKey = queryKeys.discover('leader', leaderId);
  useDropExtraPages(queryKey);
  return usePagedQuery({
    queryKey,
    createSource: () => createNextListingsQuery(db, leaderId, new Date()),
    order: [
      ['start', 'asc'],
      ['previousSessionStart', 'asc'],
    ],
    pageSize: 20,
    staleTime: 0,
    ...createPersistenceOptions({ group: 'leaderListings', maxEntries: 5 }),
  });
}

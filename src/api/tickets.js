import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { useLiveQuery } from './liveQuery.js';
import { usePagedQuery } from './pagedQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

const MAX_UPCOMING_TICKETS = 360;

/** The user's tickets that had not ended when the listener started, cancelled ones included. */
export function useUpcomingTickets() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.tickets('upcoming', userId),
    createSource: () =>
      query(
        collection(db, 'tickets'),
        where('holderId', '==', userId),
        where('end', '>', new Date()),
        orderBy('end'),
        limit(MAX_UPCOMING_TICKETS),
      ),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'upcomingTickets', isEssential: true }),
  });
}

export function usePastTickets() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return usePagedQuery({
    queryKey: queryKeys.tickets('past', userId),
    createSource: () =>
      query(
        collection(db, 'tickets'),
        where('holderId', '==', userId),
        where('end', '<=', new Date()),
      ),
    order: [['end', 'desc']],
  });
}

/** One ticket. The upcoming list can lag behind a payment, so an unlisted ticket is read by id. */
export function useTicket(ticketId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  const listedTicket = useUpcomingTickets().data?.find(({ id }) => id === ticketId);
  const documentQuery = useLiveQuery({
    queryKey: queryKeys.tickets('detail', userId, ticketId),
    createSource: () => doc(db, 'tickets', ticketId),
    enabled: !listedTicket,
    ...createPersistenceOptions({ group: 'tickets', maxEntries: 10, isEssential: true }),
  });
  return { ...documentQuery, data: listedTicket ?? documentQuery.data };
}

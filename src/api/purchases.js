import { collection, doc, limit, query, where } from 'firebase/firestore';

import { MAX_TICKETS_PER_ORDER } from '../domain/limits.js';
import { useLiveQuery } from './liveQuery.js';
import { usePagedQuery } from './pagedQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

const persistenceOptions = createPersistenceOptions({ group: 'purchases' });

/** The user's orders in every status, newest first. */
export function usePurchases() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return usePagedQuery({
    queryKey: queryKeys.orders('purchases', userId),
    createSource: () => query(collection(db, 'orders'), where('userId', '==', userId)),
    order: [['createdAt', 'desc']],
    refetchOnMount: 'always',
    ...persistenceOptions,
  });
}

export function usePurchase(orderId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.orders('purchase', userId, orderId),
    createSource: () => doc(db, 'orders', orderId),
    ...persistenceOptions,
  });
}

export function usePurchaseTickets(orderId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.orders('purchaseTickets', userId, orderId),
    createSource: () =>
      query(
        collection(db, 'tickets'),
        where('holderId', '==', userId),
        where('orderId', '==', orderId),
        limit(MAX_TICKETS_PER_ORDER),
      ),
    ...persistenceOptions,
  });
}

export function usePurchaseRefunds(orderId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.orders('purchaseRefunds', userId, orderId),
    createSource: () =>
      query(
        collection(db, 'refunds'),
        where('userId', '==', userId),
        where('orderId', '==', orderId),
        limit(MAX_TICKETS_PER_ORDER),
      ),
    ...persistenceOptions,
  });
}

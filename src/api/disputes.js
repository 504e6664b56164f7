import { doc } from 'firebase/firestore';

import { getDisputeId } from '../domain/disputes.js';
import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

/** The problem that the buyer reported about an order, or null. */
export function useBuyerDispute(orderId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.disputes(userId, orderId),
    createSource: () => doc(db, 'disputes', getDisputeId(orderId, 'buyer')),
    ...createPersistenceOptions({ group: 'disputes' }),
  });
}

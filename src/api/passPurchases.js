import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

const MAX_PASS_PURCHASES = 100;

/** The user's unexpired passes, the one that expires first at the top. Some may have no visits left. */
export function usePassPurchases() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.passPurchases(userId),
    createSource: () =>
      query(
        collection(db, 'passPurchases'),
        where('userId', '==', userId),
        where('status', '==', 'active'),
        where('expiresAt', '>', new Date()),
        orderBy('expiresAt'),
        limit(MAX_PASS_PURCHASES),
      ),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'passPurchases', isEssential: true }),
  });
}

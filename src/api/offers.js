import { collection, doc, query, where } from 'firebase/firestore';

import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { useFirebase } from './useFirebase.js';
import { useHostingList } from './useHostingList.js';

// `collectionName` is 'passes' or 'discountCodes', which are query key subjects too.

export function useOwnOffers(collectionName) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useHostingList({
    queryKey: queryKeys[collectionName]('own', userId),
    createSource: () => query(collection(db, collectionName), where('leaderId', '==', userId)),
    order: [['createdAt', 'desc']],
  });
}

export function useOwnOffer(collectionName, offerId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys[collectionName]('own', userId, offerId),
    createSource: () => doc(db, collectionName, offerId),
    // A form takes its initial values once, so it must not start from an outdated document.
    gcTime: 0,
  });
}

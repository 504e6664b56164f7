import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { MAX_ROOMS, MAX_STUDIOS } from '../domain/rooms.js';
import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

function useOwnDocuments(collectionName, maxCount) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys[collectionName]('own', userId),
    createSource: () =>
      query(
        collection(db, collectionName),
        where('ownerId', '==', userId),
        orderBy('createdAt'),
        limit(maxCount),
      ),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: collectionName }),
  });
}

export function useOwnStudios() {
  return useOwnDocuments('studios', MAX_STUDIOS);
}

export function useOwnRooms() {
  return useOwnDocuments('rooms', MAX_ROOMS);
}

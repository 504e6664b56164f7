import { useQuery } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';

import { fetchDocument } from './documents.js';
import { queryKeys } from './queryKeys.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

export function usePublicProfile(userId) {
  const { db } = useFirebase();
  return useQuery({
    queryKey: queryKeys.publicProfiles(userId),
    queryFn: () => fetchDocument(doc(db, 'publicProfiles', userId)),
    enabled: Boolean(userId),
    ...createPersistenceOptions({ group: 'publicProfiles', maxEntries: 50 }),
  });
}

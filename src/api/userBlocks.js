import { useMutation } from '@tanstack/react-query';
import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { useMemo } from 'react';

import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { runRequest } from './runRequest.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

const MAX_LOADED_BLOCKS = 500;

export function useUserBlocks() {
  const { db } = useFirebase();
  const { userId, status } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.blocks(userId),
    createSource: () =>
      query(
        collection(db, 'userBlocks'),
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
        limit(MAX_LOADED_BLOCKS),
      ),
    enabled: status === 'signed-in',
    ...createPersistenceOptions({ group: 'blocks', maxEntries: 1, isEssential: true }),
  });
}

/** Returns a Set. */
export function useBlockedUserIds() {
  const { data: blocks } = useUserBlocks();
  return useMemo(() => new Set(blocks?.map(({ blockedUserId }) => blockedUserId)), [blocks]);
}

/** `mutate` takes `{ blockedUserId, isBlocked }`. */
export function useSetBlocked({ onSuccess, onError } = {}) {
  const { db } = useFirebase();
  const { userId } = useSession();

  function writeBlock({ blockedUserId, isBlocked }) {
    const reference = doc(db, 'userBlocks', `${userId}_${blockedUserId}`);
    return isBlocked
      ? setDoc(reference, { userId, blockedUserId, createdAt: serverTimestamp() })
      : deleteDoc(reference);
  }

  return useMutation({
    mutationFn: (input) => runRequest(() => writeBlock(input)),
    onSuccess,
    onError,
  });
}

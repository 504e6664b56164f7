import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import {
  collection,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { fetchDocument } from './documents.js';
import { useLiveQuery } from './liveQuery.js';
import { fetchPage, flattenPages } from './pagedQuery.js';
import { queryKeys } from './queryKeys.js';
import { runRequest } from './runRequest.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useDropExtraPages } from './useDropExtraPages.js';
import { useFirebase } from './useFirebase.js';

// A row costs two reads: the follow and the leader's profile.
const PAGE_SIZE = 15;

function getFollowReference(db, { userId, leaderId }) {
  return doc(db, 'follows', `${userId}_${leaderId}`);
}

/** `data` is the follow, or null if the user does not follow the leader. */
export function useFollow(leaderId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.follows('leader', userId, leaderId),
    createSource: () => getFollowReference(db, { userId, leaderId }),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'follows' }),
  });
}

function writeFollow(db, { userId, leaderId, shouldFollow }) {
  const reference = getFollowReference(db, { userId, leaderId });
  return shouldFollow
    ? setDoc(reference, { userId, leaderId, createdAt: serverTimestamp() })
    : deleteDoc(reference);
}

/** A mutation that takes `{ userId, leaderId, shouldFollow }`. */
export function useSaveFollow({ onSuccess, onError }) {
  const { db } = useFirebase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => runRequest(() => writeFollow(db, input)),
    onSuccess,
    onError,
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.follows('list') });
    },
  });
}

async function fetchLeaderPage(db, { userId, cursor }) {
  const { items: follows, nextCursor } = await fetchPage({
    source: query(collection(db, 'follows'), where('userId', '==', userId)),
    order: [['createdAt', 'desc']],
    pageSize: PAGE_SIZE,
    cursor,
  });
  const profiles = await Promise.all(
    follows.map(({ leaderId }) => fetchDocument(doc(db, 'publicProfiles', leaderId))),
  );
  // A leader who deleted their account has no profile.
  return { items: profiles.filter(Boolean), nextCursor };
}

/** The public profiles of the leaders that the user follows, the latest first. */
export function useFollowedLeaders() {
  const { db } = useFirebase();
  const { userId } = useSession();
  const queryKey = queryKeys.follows('list', userId);
  useDropExtraPages(queryKey);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchLeaderPage(db, { userId, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    staleTime: 0,
    ...createPersistenceOptions({ group: 'followedLeaders', maxEntries: 1 }),
  });
}

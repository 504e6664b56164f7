import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { collection, doc, limit, orderBy, query, updateDoc, where } from 'firebase/firestore';

import { getInboxEntryPath } from '../domain/chat.js';
import { callOperation } from './callOperation.js';
import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { runRequest } from './runRequest.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

export const INBOX_PAGE_SIZE = 30;
// A badge shows any count above 9 as "9+".
const MAX_UNREAD_COUNT = 10;

function getUnreadKey(userId) {
  return queryKeys.conversations('unread', userId);
}

function getInboxKey(userId, entryCount) {
  return queryKeys.conversations('inbox', userId, entryCount);
}

/** The user's `entryCount` most recently active conversations. */
export function useInbox(entryCount = INBOX_PAGE_SIZE) {
  const { db } = useFirebase();
  const { userId, status } = useSession();
  const isFirstPage = entryCount === INBOX_PAGE_SIZE;
  return useLiveQuery({
    queryKey: getInboxKey(userId, entryCount),
    createSource: () =>
      query(
        collection(db, 'inboxEntries'),
        where('userId', '==', userId),
        // A range filter skips null, which marks a direct chat that only the peer has opened.
        where('lastActivityAt', '>', new Date(0)),
        orderBy('lastActivityAt', 'desc'),
        limit(entryCount),
      ),
    enabled: status === 'signed-in',
    ...(isFirstPage
      ? createPersistenceOptions({ group: 'inbox', maxEntries: 1 })
      : { placeholderData: keepPreviousData }),
  });
}

/** The unread, unmuted conversations. A launch reads only these, for the tab badge. */
export function useUnreadEntries() {
  const { db } = useFirebase();
  const { userId, status } = useSession();
  return useLiveQuery({
    queryKey: getUnreadKey(userId),
    createSource: () =>
      query(
        collection(db, 'inboxEntries'),
        where('userId', '==', userId),
        where('isUnread', '==', true),
        where('isMuted', '==', false),
        limit(MAX_UNREAD_COUNT),
      ),
    enabled: status === 'signed-in',
    ...createPersistenceOptions({ group: 'unreadEntries', maxEntries: 1 }),
  });
}

/** `data` is null if the user is not a member. */
export function useInboxEntry(conversationId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  const queryClient = useQueryClient();
  return useLiveQuery({
    queryKey: queryKeys.conversations('entry', userId, conversationId),
    createSource: () => doc(db, getInboxEntryPath(userId, conversationId)),
    initialData: () =>
      [getUnreadKey(userId), getInboxKey(userId, INBOX_PAGE_SIZE)]
        .flatMap((queryKey) => queryClient.getQueryData(queryKey) ?? [])
        .find((entry) => entry.conversationId === conversationId),
    initialDataUpdatedAt: 0,
    ...createPersistenceOptions({ group: 'inboxEntries' }),
  });
}

/** Removes the stored entry of each conversation for which `shouldRemove(conversationId)`. */
export function removeCachedEntries(queryClient, userId, shouldRemove) {
  queryClient.removeQueries({
    queryKey: queryKeys.conversations('entry', userId),
    type: 'inactive',
    predicate: ({ queryKey }) => shouldRemove(queryKey.at(-1)),
  });
}

/** `mutate` takes `{ isMuted }` or `{ lastReadAt, isUnread: false }`. */
export function useUpdateInboxEntry(entry) {
  const { db } = useFirebase();
  const reference = doc(db, 'inboxEntries', entry.id);
  return useMutation({ mutationFn: (changes) => runRequest(() => updateDoc(reference, changes)) });
}

function useUncachedOperation(name, input) {
  const { functions } = useFirebase();
  const { userId } = useSession();
  return useQuery({
    queryKey: queryKeys.conversations(name, userId, input),
    queryFn: () => callOperation(functions, name, input),
    staleTime: 0,
    gcTime: 0,
  });
}

/** `data.status` is 'member', 'not-member' or 'full'. */
export function useCourseChatAccess(courseId) {
  return useUncachedOperation('joinCourseChat', { courseId });
}

/** `data.conversationId` is the direct chat with `userId`, which is created if necessary. */
export function useDirectChat({ userId, roomId }) {
  return useUncachedOperation('openDirectChat', { userId, roomId });
}

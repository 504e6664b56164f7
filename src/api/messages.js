import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { useMemo, useState } from 'react';

import { fetchDocument } from './documents.js';
import { useLiveQuery } from './liveQuery.js';
import { usePagedQuery } from './pagedQuery.js';
import { queryKeys } from './queryKeys.js';
import { runRequest } from './runRequest.js';
import { createSyncQueueHook } from './session/createSyncQueueHook.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

const PAGE_SIZE = 30;

async function writeMessage({ db, userId, senderName }, { id, payload }) {
  const reference = doc(db, 'messages', id);
  try {
    await runRequest(() =>
      setDoc(reference, {
        conversationId: payload.conversationId,
        senderId: userId,
        senderName,
        body: payload.body,
        isBroadcast: false,
        isRemoved: false,
        sentAt: serverTimestamp(),
      }),
    );
  } catch (error) {
    // The rules forbid updates, so they also refuse a retry whose first attempt was stored.
    const isStored = error.code === 'forbidden' && (await fetchDocument(reference)) !== null;
    if (!isStored) throw error;
  }
}

/** The rules require the current name, and the cached profile lacks a rename on another device. */
async function sendMessage({ db, userId, queryClient }, item) {
  const cachedName = queryClient.getQueryData(queryKeys.profile(userId))?.displayName ?? null;
  try {
    await writeMessage({ db, userId, senderName: cachedName }, item);
  } catch (error) {
    if (error.code !== 'forbidden') throw error;
    const profile = await fetchDocument(doc(db, 'users', userId));
    if (!profile || profile.displayName === cachedName) throw error;
    await writeMessage({ db, userId, senderName: profile.displayName }, item);
  }
}

/** An item's payload is `{ conversationId, body }`. */
export const useMessageQueue = createSyncQueueHook('messages', sendMessage);

/** Removes the stored messages of each conversation for which `shouldRemove(conversationId)`. */
export function removeCachedMessages(queryClient, userId, shouldRemove) {
  queryClient.removeQueries({
    queryKey: queryKeys.messages(userId),
    type: 'inactive',
    predicate: ({ queryKey: [, , conversationId] }) => shouldRemove(conversationId),
  });
}

/** Returns the distinct messages, newest first. A later list overrides an earlier one. */
function mergeMessages(lists) {
  const messagesById = new Map(lists.flat().map((message) => [message.id, message]));
  return [...messagesById.values()].sort((first, second) => second.sentAt - first.sentAt);
}

/**
 * Follows the newest page. Scrolling back fixes `anchor` at that page's oldest message: pages lead
 * back from it and a listener covers everything since, so new messages cannot open a gap.
 */
export function useMessages(conversationId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  const [anchor, setAnchor] = useState(null);
  const createSource = (...constraints) =>
    query(
      collection(db, 'messages'),
      where('conversationId', '==', conversationId),
      ...constraints,
    );

  const recentQuery = useLiveQuery({
    queryKey: queryKeys.messages(userId, conversationId, 'recent'),
    createSource: () => createSource(orderBy('sentAt', 'desc'), limit(PAGE_SIZE)),
    ...createPersistenceOptions({ group: 'messages' }),
  });
  const sinceAnchorQuery = useLiveQuery({
    queryKey: queryKeys.messages(userId, conversationId, 'since', anchor),
    createSource: () => createSource(where('sentAt', '>=', anchor), orderBy('sentAt', 'desc')),
    enabled: anchor !== null,
    gcTime: 0,
  });
  const earlierQuery = usePagedQuery({
    queryKey: queryKeys.messages(userId, conversationId, 'before', anchor),
    createSource: () => createSource(where('sentAt', '<', anchor)),
    order: [['sentAt', 'desc']],
    pageSize: PAGE_SIZE,
    enabled: anchor !== null,
    staleTime: Infinity,
    gcTime: 0,
  });

  const messages = useMemo(
    () =>
      mergeMessages([earlierQuery.data ?? [], sinceAnchorQuery.data ?? [], recentQuery.data ?? []]),
    [earlierQuery.data, sinceAnchorQuery.data, recentQuery.data],
  );
  // An anchor from stored messages could lie thousands of messages back.
  const isRecentPageCurrent = recentQuery.isSuccess && !recentQuery.isFetching;
  const hasEarlierMessages =
    anchor === null
      ? isRecentPageCurrent && recentQuery.data.length === PAGE_SIZE
      : earlierQuery.data === undefined || earlierQuery.hasNextPage;

  function loadEarlierMessages() {
    if (!hasEarlierMessages || earlierQuery.isFetching) return;
    if (anchor === null) setAnchor(recentQuery.data.at(-1).sentAt);
    else if (earlierQuery.data === undefined) earlierQuery.refetch();
    else earlierQuery.loadMore();
  }

  return {
    messages,
    recentQuery,
    history: {
      hasEarlierMessages,
      isLoading: earlierQuery.isFetching,
      hasFailed: earlierQuery.isError,
      loadEarlierMessages,
    },
  };
}

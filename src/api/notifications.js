import { useQueryClient } from '@tanstack/react-query';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useEffect } from 'react';

import { useLiveQuery } from './liveQuery.js';
import { usePagedQuery } from './pagedQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useDropExtraPages } from './useDropExtraPages.js';
import { useFirebase } from './useFirebase.js';
import { useOperation } from './useOperation.js';

// A badge shows any count above 9 as "9+".
const MAX_UNREAD_COUNT = 10;

function useUnreadNotifications() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.notifications('unread', userId),
    createSource: () =>
      query(
        collection(db, 'notifications'),
        where('userId', '==', userId),
        where('isRead', '==', false),
        orderBy('createdAt', 'desc'),
        limit(MAX_UNREAD_COUNT),
      ),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'unreadNotifications', maxEntries: 1 }),
  });
}

export function useUnreadNotificationCount() {
  return useUnreadNotifications().data?.length ?? 0;
}

/** The user's notifications, the latest first. The list is refetched when a new one arrives. */
export function useNotifications() {
  const { db } = useFirebase();
  const { userId } = useSession();
  const queryKey = queryKeys.notifications('list', userId);
  useDropExtraPages(queryKey);
  const notifications = usePagedQuery({
    queryKey,
    createSource: () => query(collection(db, 'notifications'), where('userId', '==', userId)),
    order: [['createdAt', 'desc']],
    staleTime: 0,
    ...createPersistenceOptions({ group: 'notifications', maxEntries: 1 }),
  });

  const { data, refetch } = notifications;
  const latestUnread = useUnreadNotifications().data?.[0];
  const isListBehind =
    latestUnread !== undefined &&
    data !== undefined &&
    (data.length === 0 || latestUnread.createdAt > data[0].createdAt);
  const latestUnreadId = latestUnread?.id;
  useEffect(() => {
    if (isListBehind) refetch({ cancelRefetch: false });
  }, [isListBehind, latestUnreadId, refetch]);

  return notifications;
}

/** Returns `showAsRead(isMatch)`, which marks the matching notifications of the cached list. */
export function useShowAsRead() {
  const { userId } = useSession();
  const queryClient = useQueryClient();

  return function showAsRead(isMatch) {
    const markItem = (item) => (isMatch(item) ? { ...item, isRead: true } : item);
    const markPage = (page) => ({ ...page, items: page.items.map(markItem) });
    queryClient.setQueryData(
      queryKeys.notifications('list', userId),
      (data) => data && { ...data, pages: data.pages.map(markPage) },
    );
  };
}

/** Returns `markRead(notificationId)`. After a failure the next refetch shows it as unread again. */
export function useMarkNotificationRead() {
  const showAsRead = useShowAsRead();
  const { mutate } = useOperation('markNotificationRead');

  return function markRead(notificationId) {
    showAsRead(({ id }) => id === notificationId);
    mutate({ notificationId });
  };
}

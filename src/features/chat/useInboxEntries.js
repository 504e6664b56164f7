import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  INBOX_PAGE_SIZE,
  removeCachedEntries,
  useInbox,
  useUnreadEntries,
} from '../../api/inbox.js';
import { useSession } from '../../api/index.js';
import { removeCachedMessages } from '../../api/messages.js';
import { mergeInboxEntries } from '../../domain/chat.js';

/** Removes the stored messages and entries of conversations of which the user is no longer a member. */
function useConversationCacheCleanup({ data: entries, isSuccess, isFetching }) {
  const queryClient = useQueryClient();
  const { userId } = useSession();
  // A stored or full page may omit conversations of which the user is still a member.
  const isComplete = isSuccess && !isFetching && entries.length < INBOX_PAGE_SIZE;

  useEffect(() => {
    if (!isComplete) return;
    const conversationIds = new Set(entries.map(({ conversationId }) => conversationId));
    const hasLeft = (conversationId) => !conversationIds.has(conversationId);
    removeCachedMessages(queryClient, userId, hasLeft);
    removeCachedEntries(queryClient, userId, hasLeft);
  }, [queryClient, userId, entries, isComplete]);
}

/** The rows of the Inbox, in the shape of a paged query. */
export function useInboxEntries() {
  const [entryCount, setEntryCount] = useState(INBOX_PAGE_SIZE);
  const firstPageQuery = useInbox();
  const extendedQuery = useInbox(entryCount);
  const { data: unreadEntries = [] } = useUnreadEntries();
  // If a further page fails, the first one stays on screen.
  const query = extendedQuery.data ? extendedQuery : firstPageQuery;
  useConversationCacheCleanup(firstPageQuery);

  return {
    ...query,
    // A stored page dates from the last visit, so it can lack conversations that the badge counts.
    data: query.data && mergeInboxEntries(query.data, unreadEntries),
    hasNextPage: query.data?.length === entryCount,
    fetchNextPage: () => setEntryCount(entryCount + INBOX_PAGE_SIZE),
  };
}

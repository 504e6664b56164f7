import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { INBOX_PAGE_SIZE, useInbox } from '../../api/inbox.js';
import { useSession } from '../../api/index.js';
import { removeCachedMessages, useMessageQueue } from '../../api/messages.js';

/** Sends queued messages, and removes the stored messages of chats that the user has left. */
export function ChatBackgroundTasks() {
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const { data: entries } = useInbox();
  useMessageQueue();

  useEffect(() => {
    // A full page may omit conversations of which the user is still a member.
    if (!entries || entries.length === INBOX_PAGE_SIZE) return;
    const conversationIds = new Set(entries.map(({ conversationId }) => conversationId));
    removeCachedMessages(queryClient, userId, (id) => !conversationIds.has(id));
  }, [queryClient, userId, entries]);

  return null;
}

import { useInbox } from '../../api/inbox.js';
import { useBlockedUserIds } from '../../api/userBlocks.js';
import { countUnreadEntries } from '../../domain/chat.js';

export function useUnreadChatCount() {
  const { data: entries = [] } = useInbox();
  return countUnreadEntries(entries, useBlockedUserIds());
}

import { useUnreadEntries } from '../../api/inbox.js';
import { useBlockedUserIds } from '../../api/userBlocks.js';
import { isEntryUnread } from '../../domain/chat.js';

export function useUnreadChatCount() {
  const { data: entries = [] } = useUnreadEntries();
  const blockedUserIds = useBlockedUserIds();
  return entries.filter((entry) => isEntryUnread(entry, blockedUserIds)).length;
}

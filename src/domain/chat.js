import { z } from 'zod';

import { createTextSchema, idSchema } from './fields.js';
import { MAX_MESSAGE_LENGTH } from './limits.js';

/** A null `courseId` addresses all published courses of the leader. */
export const broadcastSchema = z.object({
  courseId: idSchema.nullable(),
  body: createTextSchema(MAX_MESSAGE_LENGTH),
});

export function getInboxEntryPath(userId, conversationId) {
  return `inboxEntries/${userId}_${conversationId}`;
}

/** Returns the entry's last message, or null if it has none or its sender is blocked. */
export function getVisibleLastMessage({ lastMessage }, blockedUserIds) {
  return lastMessage && !blockedUserIds.has(lastMessage.senderId) ? lastMessage : null;
}

export function isEntryUnread(entry, blockedUserIds) {
  const message = getVisibleLastMessage(entry, blockedUserIds);
  return message !== null && message.senderId !== entry.userId && message.sentAt > entry.lastReadAt;
}

/** Muted conversations do not count. */
export function countUnreadEntries(entries, blockedUserIds) {
  return entries.filter((entry) => !entry.isMuted && isEntryUnread(entry, blockedUserIds)).length;
}

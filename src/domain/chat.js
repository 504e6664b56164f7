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

/** The value of an entry's `isUnread`, which is stored only so that a query can filter by it. */
export function hasUnreadMessage({ userId, lastMessage, lastReadAt }) {
  return lastMessage !== null && lastMessage.senderId !== userId && lastMessage.sentAt > lastReadAt;
}

export function isEntryUnread(entry, blockedUserIds) {
  return getVisibleLastMessage(entry, blockedUserIds) !== null && hasUnreadMessage(entry);
}

/** Returns the distinct entries of both lists, each in its latest version, most recent first. */
export function mergeInboxEntries(entries, otherEntries) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const entry of otherEntries) {
    const knownEntry = entriesById.get(entry.id);
    if (!knownEntry || entry.lastActivityAt > knownEntry.lastActivityAt) {
      entriesById.set(entry.id, entry);
    }
  }
  return [...entriesById.values()].sort((a, b) => b.lastActivityAt - a.lastActivityAt);
}

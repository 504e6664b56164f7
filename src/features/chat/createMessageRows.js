import { isSameDay } from 'date-fns/isSameDay';

const MAX_GROUP_GAP_MS = 5 * 60_000;

function convertQueueItem({ id, payload, createdAt, status }, userId) {
  return {
    id,
    senderId: userId,
    senderName: null,
    body: payload.body,
    isBroadcast: false,
    isRemoved: false,
    sentAt: createdAt,
    status: status === 'failed' ? 'failed' : 'sending',
  };
}

function isSameGroup(older, newer) {
  return (
    older.senderId === newer.senderId &&
    !older.isBroadcast &&
    !newer.isBroadcast &&
    isSameDay(older.sentAt, newer.sentAt) &&
    newer.sentAt - older.sentAt <= MAX_GROUP_GAP_MS
  );
}

/**
 * Returns the rows of a chat, newest first: the user's unsent `queueItems`, then the stored
 * `messages`. A row is a message with `status`, `isDayStart` and `isGroupStart`.
 */
export function createMessageRows({ messages, queueItems, userId, blockedUserIds }) {
  // Firestore reports a local write before the server has accepted it; the queue knows its status.
  const queuedIds = new Set(queueItems.map(({ id }) => id));
  const rows = [
    ...queueItems.map((item) => convertQueueItem(item, userId)).reverse(),
    ...messages
      .filter(({ id, senderId }) => !queuedIds.has(id) && !blockedUserIds.has(senderId))
      .map((message) => ({ ...message, status: 'sent' })),
  ];
  return rows.map((row, index) => {
    const olderRow = rows[index + 1];
    return {
      ...row,
      isDayStart: !olderRow || !isSameDay(olderRow.sentAt, row.sentAt),
      isGroupStart: !olderRow || !isSameGroup(olderRow, row),
    };
  });
}

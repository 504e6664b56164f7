import { getInboxEntryPath } from '../../src/domain/chat.js';
import { OperationError } from '../../src/domain/errors.js';
import { readDocuments, readQuery, requireDocument } from '../firestore/documents.js';
import { deriveId } from '../firestore/ids.js';
import { runTransaction } from '../firestore/transactions.js';
import { createInboxEntry, createPeerHeader } from './inboxEntries.js';

async function hasBookedRoom({ db }, room, renterId) {
  const bookings = await readQuery(
    db
      .collection('roomBookings')
      .where('roomId', '==', room.id)
      .where('renterId', '==', renterId)
      .limit(1),
  );
  return bookings.length > 0;
}

/** Any leader may ask about an active room. A provider may write only to the room's renters. */
async function canContact(context, room, peerId) {
  const { userId, user } = context;
  if (peerId === userId) return false;
  if (room.ownerId === userId) return hasBookedRoom(context, room, peerId);
  if (room.ownerId !== peerId) return false;
  return (room.active && user.roles.includes('leader')) || hasBookedRoom(context, room, userId);
}

async function assertNotBlocked(context, peerId) {
  const { userId } = context;
  const blocks = await readDocuments(context, [
    `userBlocks/${userId}_${peerId}`,
    `userBlocks/${peerId}_${userId}`,
  ]);
  if (blocks.some(Boolean)) {
    throw new OperationError('chat-unavailable', `a block exists for userIds ${userId}, ${peerId}`);
  }
}

/** Returns the one conversation of the caller and `userId`, and creates it on the first call. */
export async function openDirectChat(context, { userId: peerId, roomId }) {
  const { userId, user } = context;
  const room = await requireDocument(context, `rooms/${roomId}`);
  if (!(await canContact(context, room, peerId))) {
    throw new OperationError(
      'forbidden',
      `userIds ${userId} and ${peerId} are not renter and provider of roomId ${roomId}`,
    );
  }
  const peer = await requireDocument(context, `publicProfiles/${peerId}`);
  const memberIds = [userId, peerId].sort();
  const conversationId = deriveId('direct-chat', ...memberIds);
  const createEntry = (ownerId, profile) =>
    createInboxEntry(context, {
      ...createPeerHeader(profile),
      userId: ownerId,
      conversationId,
      type: 'direct',
      peerId: profile.id,
      roomTitle: room.title,
    });

  await runTransaction(context, async (transaction) => {
    const entryPath = getInboxEntryPath(userId, conversationId);
    const entry = await transaction.get(entryPath);
    if (entry) {
      const lastActivityAt = entry.lastActivityAt ?? context.clock.now();
      transaction.update(entryPath, { roomTitle: room.title, lastActivityAt });
      return;
    }
    await assertNotBlocked(context, peerId);
    transaction.set(`conversations/${conversationId}`, {
      type: 'direct',
      courseId: null,
      memberIds,
    });
    transaction.set(entryPath, createEntry(userId, peer));
    // Without lastActivityAt, the peer's Inbox omits the conversation until its first message.
    transaction.set(getInboxEntryPath(peerId, conversationId), {
      ...createEntry(peerId, user),
      lastActivityAt: null,
    });
  });
  return { conversationId };
}

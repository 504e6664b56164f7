import { randomUUID } from 'node:crypto';

import { handleMessageCreated } from '../../functions/chat/distributeMessage.js';
import { readQuery, requireDocument } from '../../functions/firestore/documents.js';
import { callOperation } from './accounts.js';

/** Writes a message as the app does, without running its trigger. Returns the message. */
export async function storeMessage(context, { conversationId, sender, ...overrides }) {
  const path = `messages/${randomUUID()}`;
  await context.db.doc(path).set({
    conversationId,
    senderId: sender.id,
    senderName: sender.displayName,
    body: 'Do I need to bring an apron?',
    isBroadcast: false,
    isRemoved: false,
    sentAt: context.clock.now(),
    ...overrides,
  });
  return requireDocument(context, path);
}

/** A course chat's `conversationId` is its courseId. Returns the message. */
export async function sendMessage(context, options) {
  const message = await storeMessage(context, options);
  await handleMessageCreated(context, { messageId: message.id });
  return message;
}

/** Without `course`, it addresses all courses of `leader`. Returns the messages. */
export async function sendBroadcast(context, { course, leader = course.leader, ...overrides }) {
  const { broadcastId } = await callOperation(context, leader, 'sendBroadcast', {
    requestId: randomUUID(),
    courseId: course?.id ?? null,
    body: 'We start 15 minutes later today.',
    ...overrides,
  });
  const messages = await readQuery(
    context.db.collection('messages').where('broadcastId', '==', broadcastId),
  );
  for (const { id } of messages) await handleMessageCreated(context, { messageId: id });
  return messages;
}

/** Returns the conversationId. */
export async function openDirectChat(context, { user, room, peer = room.provider }) {
  const input = { userId: peer.id, roomId: room.id };
  return (await callOperation(context, user, 'openDirectChat', input)).conversationId;
}

export async function blockUser({ db, clock }, { user, blockedUser }) {
  await db
    .doc(`userBlocks/${user.id}_${blockedUser.id}`)
    .set({ userId: user.id, blockedUserId: blockedUser.id, createdAt: clock.now() });
}

export async function unblockUser({ db }, { user, blockedUser }) {
  await db.doc(`userBlocks/${user.id}_${blockedUser.id}`).delete();
}

import { GrpcStatus } from 'firebase-admin/firestore';

import { hasUnreadMessage } from '../../src/domain/chat.js';
import { readDocument, readDocuments, readPage, toDocument } from '../firestore/documents.js';
import { runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { summarizeMessage } from './inboxEntries.js';
import { pushMessage } from './pushMessage.js';

/** A precondition replaces a transaction, whose locks would queue the triggers of a busy chat. */
async function storeLastMessage(context, entry, message) {
  const snapshot = await context.db.doc(`inboxEntries/${entry.id}`).get();
  const storedEntry = snapshot.exists ? toDocument(snapshot) : null;
  if (!storedEntry || storedEntry.lastMessage?.sentAt >= message.sentAt) return;
  const lastMessage = summarizeMessage(message);
  const isUnread = hasUnreadMessage({ ...storedEntry, lastMessage });
  try {
    await snapshot.ref.update(
      { lastMessage, lastActivityAt: message.sentAt, isUnread },
      { lastUpdateTime: snapshot.updateTime },
    );
  } catch (error) {
    if (![GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) throw error;
    await storeLastMessage(context, entry, message);
  }
}

async function excludeBlockers(context, entries, senderId) {
  const blocks = await readDocuments(
    context,
    entries.map(({ userId }) => `userBlocks/${userId}_${senderId}`),
  );
  return entries.filter((_, index) => blocks[index] === null);
}

/** Updates one page of the members' inbox entries and sends their pushes. */
export async function distributeMessage(context, { messageId, cursor = null, pageSize = 250 }) {
  const message = await readDocument(context, `messages/${messageId}`);
  if (!message) return null;
  const { documents, nextCursor } = await readPage(
    context.db.collection('inboxEntries').where('conversationId', '==', message.conversationId),
    { cursor, pageSize },
  );
  const entries = await excludeBlockers(context, documents, message.senderId);
  await Promise.all(entries.map((entry) => storeLastMessage(context, entry, message)));
  if (!message.isRemoved) await pushMessage(context, message, entries);
  return nextCursor && { payload: { messageId, cursor: nextCursor, pageSize } };
}

/** Runs at least once and in any order. A job continues after the first page of members. */
export async function handleMessageCreated(context, { messageId, pageSize }) {
  const continuation = await distributeMessage(context, { messageId, pageSize });
  if (!continuation) return;
  await runTransaction(context, (transaction) =>
    enqueueJob(context, transaction, 'distributeMessage', continuation.payload),
  );
}

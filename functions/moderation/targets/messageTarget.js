import { getInboxEntryPath } from '../../../src/domain/chat.js';
import { readDocument } from '../../firestore/documents.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';

async function createSnapshot(context, message) {
  const entry = await readDocument(
    context,
    getInboxEntryPath(context.userId, message.conversationId),
  );
  if (!entry) return null;
  const title = entry.type === 'course' ? entry.title : null;
  return { title, text: message.body, photos: [], stars: null };
}

function removeContent(context, transaction, message) {
  transaction.update(`messages/${message.id}`, { isRemoved: true, body: '' });
  enqueueJob(context, transaction, 'refreshMessagePreviews', { messageId: message.id });
  if (message.isBroadcast) {
    enqueueJob(context, transaction, 'deleteMessageNotifications', { messageId: message.id });
  }
}

export const messageTarget = {
  collectionName: 'messages',
  authorField: 'senderId',
  createSnapshot,
  getAppPath: (message) => `/chat/${message.conversationId}`,
  removeContent,
};

import { readPage } from '../firestore/documents.js';
import { runTransaction } from '../firestore/transactions.js';
import { createCourseHeader, createPeerHeader } from './inboxEntries.js';

/** The header is read in the transaction, so that the job of an earlier edit cannot restore it. */
async function updateHeaders(context, { entryQuery, readHeader, payload }) {
  const { cursor = null, pageSize = 250 } = payload;
  const { documents, nextCursor } = await readPage(entryQuery.select(), { cursor, pageSize });
  await runTransaction(context, async (transaction) => {
    const header = await readHeader(transaction);
    const entries = await transaction.getAll(documents.map(({ id }) => `inboxEntries/${id}`));
    for (const { id } of entries.filter(Boolean)) transaction.update(`inboxEntries/${id}`, header);
  });
  return nextCursor && { payload: { ...payload, cursor: nextCursor } };
}

/** Job: copies the title and picture of `payload.courseId` to one page of its members' entries. */
export function refreshCourseChatHeaders(context, payload) {
  const { courseId } = payload;
  return updateHeaders(context, {
    payload,
    entryQuery: context.db.collection('inboxEntries').where('conversationId', '==', courseId),
    readHeader: async (transaction) =>
      createCourseHeader(await transaction.require(`courses/${courseId}`)),
  });
}

/** Job: copies the name and photo of `payload.peerId` to one page of their direct chats. */
export function refreshDirectChatHeaders(context, payload) {
  const { peerId } = payload;
  return updateHeaders(context, {
    payload,
    entryQuery: context.db.collection('inboxEntries').where('peerId', '==', peerId),
    readHeader: async (transaction) =>
      createPeerHeader(await transaction.get(`publicProfiles/${peerId}`)),
  });
}

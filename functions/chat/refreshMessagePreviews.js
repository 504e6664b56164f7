import { readPage } from '../firestore/documents.js';
import { runTransaction } from '../firestore/transactions.js';
import { summarizeMessage } from './inboxEntries.js';

/** Copies a removed or anonymized message to the inbox entries whose last message it is. */
export async function refreshMessagePreviews(
  context,
  { messageId, cursor = null, pageSize = 250 },
) {
  const { documents, nextCursor } = await readPage(
    context.db.collection('inboxEntries').where('lastMessage.id', '==', messageId),
    { cursor, pageSize },
  );
  await runTransaction(context, async (transaction) => {
    const message = await transaction.require(`messages/${messageId}`);
    const entries = await transaction.getAll(documents.map(({ id }) => `inboxEntries/${id}`));
    for (const entry of entries.filter((current) => current?.lastMessage.id === messageId)) {
      transaction.update(`inboxEntries/${entry.id}`, { lastMessage: summarizeMessage(message) });
    }
  });
  return nextCursor && { payload: { messageId, cursor: nextCursor, pageSize } };
}

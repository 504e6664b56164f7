import { hasUnreadMessage } from '../../src/domain/chat.js';
import { readPage } from '../firestore/documents.js';
import { runTransaction } from '../firestore/transactions.js';

function isFlagMissing(entry) {
  return entry !== null && !entry.isUnread && hasUnreadMessage(entry);
}

/** Migration job: sets `isUnread` on one page of the inbox entries that predate the field. */
export async function backfillUnreadFlags(context, { cursor = null, pageSize = 250 }) {
  const { documents, nextCursor } = await readPage(context.db.collection('inboxEntries'), {
    cursor,
    pageSize,
  });
  const paths = documents.filter(isFlagMissing).map(({ id }) => `inboxEntries/${id}`);
  await runTransaction(context, async (transaction) => {
    for (const { id } of (await transaction.getAll(paths)).filter(isFlagMissing)) {
      transaction.update(`inboxEntries/${id}`, { isUnread: true });
    }
  });
  return nextCursor && { payload: { cursor: nextCursor, pageSize } };
}

import { readPage } from '../firestore/documents.js';

/** Job: deletes one page of the notifications that quote a removed broadcast. */
export async function deleteMessageNotifications(
  { db },
  { messageId, cursor = null, pageSize = 250 },
) {
  const { documents, nextCursor } = await readPage(
    db.collection('notifications').where('messageId', '==', messageId).select(),
    { cursor, pageSize },
  );
  const batch = db.batch();
  documents.forEach(({ id }) => batch.delete(db.doc(`notifications/${id}`)));
  await batch.commit();
  return nextCursor && { payload: { messageId, cursor: nextCursor, pageSize } };
}

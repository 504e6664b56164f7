import { assertOwner } from '../access.js';
import { requireDocument } from '../firestore/documents.js';

export async function markNotificationRead(context, { notificationId }) {
  const path = `notifications/${notificationId}`;
  assertOwner(context, await requireDocument(context, path), 'userId');
  await context.db.doc(path).update({ isRead: true });
}

export async function markAllNotificationsRead({ db, userId }, { pageSize = 400 }) {
  const unreadQuery = db
    .collection('notifications')
    .where('userId', '==', userId)
    .where('isRead', '==', false)
    .limit(pageSize);
  let page;
  do {
    page = await unreadQuery.get();
    const batch = db.batch();
    page.docs.forEach(({ ref }) => batch.update(ref, { isRead: true }));
    await batch.commit();
  } while (page.size === pageSize);
}

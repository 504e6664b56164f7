import { readPage, requireDocument } from '../firestore/documents.js';
import { deriveId } from '../firestore/ids.js';
import { deliverNotifications } from '../notifications/deliverNotifications.js';

export async function alertFollowers(context, { courseId, cursor = null, pageSize = 250 }) {
  const course = await requireDocument(context, `courses/${courseId}`);
  if (course.status !== 'published') return null;
  const leader = await requireDocument(context, `publicProfiles/${course.leaderId}`);
  const { documents: follows, nextCursor } = await readPage(
    context.db.collection('follows').where('leaderId', '==', course.leaderId),
    { cursor, pageSize },
  );
  await deliverNotifications(
    context,
    follows.map(({ userId }) => ({
      id: deriveId('new-course', courseId, userId),
      userId,
      type: 'new-course',
      params: { leaderName: leader.displayName, title: course.title },
      path: `/course/${courseId}`,
    })),
  );
  return nextCursor && { payload: { courseId, cursor: nextCursor, pageSize } };
}

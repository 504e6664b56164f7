import { OperationError } from '../../src/domain/errors.js';
import { assertOwner } from '../access.js';
import { readQuery, requireDocument } from '../firestore/documents.js';
import { deriveId } from '../firestore/ids.js';
import { runTransaction } from '../firestore/transactions.js';
import { incrementHourlyCounter } from '../rateLimit.js';

async function readAddressedCourses(context, courseId) {
  if (courseId === null) {
    return readQuery(
      context.db
        .collection('courses')
        .where('leaderId', '==', context.userId)
        .where('status', '==', 'published')
        .select(),
    );
  }
  const course = await requireDocument(context, `courses/${courseId}`);
  return assertOwner(context, course, 'leaderId').status === 'draft' ? [] : [course];
}

/** Posts one message in each addressed course chat. Their trigger sends the pushes. */
export async function sendBroadcast(context, { requestId, courseId, body }) {
  const { db, userId, user, clock } = context;
  const courses = await readAddressedCourses(context, courseId);
  if (courses.length === 0) {
    throw new OperationError('no-published-course', `courseId ${courseId} matches no course chat`);
  }
  const broadcastId = deriveId('broadcast', userId, requestId);

  await runTransaction(context, async (transaction) => {
    const storedMessages = await transaction.query(
      db.collection('messages').where('broadcastId', '==', broadcastId).limit(1),
    );
    if (storedMessages.length > 0) return;
    await incrementHourlyCounter(context, transaction, 'broadcasts');
    for (const course of courses) {
      transaction.set(`messages/${deriveId(broadcastId, course.id)}`, {
        conversationId: course.id,
        senderId: userId,
        senderName: user.displayName,
        body,
        isBroadcast: true,
        isRemoved: false,
        broadcastId,
        sentAt: clock.now(),
      });
    }
  });
  return { broadcastId, courseCount: courses.length };
}

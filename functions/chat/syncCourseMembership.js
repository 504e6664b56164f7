import { runTransaction } from '../firestore/transactions.js';

/** Makes `userId` a member of the course's conversation exactly while they hold a valid ticket. */
export async function syncCourseMembership(context, { courseId, userId }) {
  await runTransaction(context, async (transaction) => {
    const path = `conversations/${courseId}`;
    const [course, conversation] = await transaction.getAll([`courses/${courseId}`, path]);
    const tickets = await transaction.query(
      context.db
        .collection('tickets')
        .where('courseId', '==', courseId)
        .where('holderId', '==', userId)
        .where('status', '==', 'valid')
        .limit(1),
    );
    const memberIds = new Set(conversation?.memberIds).add(course.leaderId);
    if (tickets.length > 0) memberIds.add(userId);
    else if (userId !== course.leaderId) memberIds.delete(userId);
    transaction.set(path, { ...conversation, type: 'course', courseId, memberIds: [...memberIds] });
  });
}

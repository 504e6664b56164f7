import { getInboxEntryPath } from '../../src/domain/chat.js';
import { MAX_CHAT_MEMBERS } from '../../src/domain/limits.js';
import { readQuery } from '../firestore/documents.js';
import { runTransaction } from '../firestore/transactions.js';
import { createCourseHeader, createInboxEntry, summarizeMessage } from './inboxEntries.js';

async function hasValidTicket({ db }, transaction, { courseId, userId }) {
  const tickets = await transaction.query(
    db
      .collection('tickets')
      .where('courseId', '==', courseId)
      .where('holderId', '==', userId)
      .where('status', '==', 'valid')
      .limit(1),
  );
  return tickets.length > 0;
}

async function createCourseEntry(context, course, userId) {
  const [message] = await readQuery(
    context.db
      .collection('messages')
      .where('conversationId', '==', course.id)
      .orderBy('sentAt', 'desc')
      .limit(1),
  );
  return createInboxEntry(context, {
    ...createCourseHeader(course),
    userId,
    conversationId: course.id,
    type: 'course',
    lastMessage: message ? summarizeMessage(message) : null,
  });
}

/**
 * Makes `userId` a member of the course's conversation exactly while they lead the course or hold a
 * valid ticket. Returns 'member', 'not-member' or 'full'.
 */
function updateCourseMembership(context, { courseId, userId }) {
  return runTransaction(context, async (transaction) => {
    const path = `conversations/${courseId}`;
    const entryPath = getInboxEntryPath(userId, courseId);
    const [course, conversation, entry, user] = await transaction.getAll([
      `courses/${courseId}`,
      path,
      entryPath,
      `users/${userId}`,
    ]);
    if (!course || course.status === 'draft') return 'not-member';

    const isEntitled =
      user !== null &&
      (userId === course.leaderId ||
        (await hasValidTicket(context, transaction, { courseId, userId })));
    if (isEntitled === (entry !== null)) return isEntitled ? 'member' : 'not-member';

    const memberIds = new Set(conversation?.memberIds ?? [course.leaderId]);
    if (isEntitled) {
      if (memberIds.add(userId).size > MAX_CHAT_MEMBERS) return 'full';
      transaction.set(entryPath, await createCourseEntry(context, course, userId));
    } else {
      memberIds.delete(userId);
      transaction.delete(entryPath);
    }
    transaction.set(path, { type: 'course', courseId, memberIds: [...memberIds] });
    return isEntitled ? 'member' : 'not-member';
  });
}

export async function syncCourseMembership(context, payload) {
  await updateCourseMembership(context, payload);
}

/** Lets a buyer enter the chat before the syncCourseMembership job of the purchase has run. */
export async function joinCourseChat(context, { courseId }) {
  return { status: await updateCourseMembership(context, { courseId, userId: context.userId }) };
}

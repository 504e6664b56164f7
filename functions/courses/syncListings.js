import { readPage } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { readScheduledSessions, writeListings } from './listings.js';

const PAGE_SIZE = 20;

export function syncCourseListings(context, { courseId, leaderId }) {
  return runSellerTransaction(context, leaderId, async (transaction) => {
    const course = await transaction.require(`courses/${courseId}`);
    const sessions = await readScheduledSessions(context, transaction, courseId);
    await writeListings(context, transaction, course, sessions);
  });
}

function selectPublishedCourses({ db }) {
  return db.collection('courses').where('status', '==', 'published');
}

/** Syncs one page of `courseQuery`, and returns the job's continuation. */
async function syncPage(context, courseQuery, payload) {
  const { documents: courses, nextCursor } = await readPage(courseQuery, {
    cursor: payload.cursor,
    pageSize: PAGE_SIZE,
  });
  for (const { id: courseId, leaderId } of courses) {
    await syncCourseListings(context, { courseId, leaderId });
  }
  return nextCursor && { payload: { ...payload, cursor: nextCursor } };
}

export function syncLeaderListings(context, payload) {
  const courseQuery = selectPublishedCourses(context).where('leaderId', '==', payload.leaderId);
  return syncPage(context, courseQuery, payload);
}

export function syncAllListings(context, payload) {
  return syncPage(context, selectPublishedCourses(context), payload);
}

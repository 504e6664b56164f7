import { OperationError } from '../../src/domain/errors.js';
import { assertOwner, assertVerified } from '../access.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { writeListings } from './listings.js';
import { attachConfirmedBookings } from './roomRules.js';
import { createSession, planSlots } from './sessions.js';
import { assertLocationConfirmed } from './updatePublishedCourse.js';

async function readSlots(context, transaction, course) {
  const slots = planSlots(context, course);
  if (slots.length === 0) {
    throw new OperationError('no-upcoming-dates', `courseId ${course.id} has no upcoming date`, {
      field: 'schedule.startDate',
    });
  }
  return course.venueType === 'room'
    ? attachConfirmedBookings(context, transaction, course, slots)
    : slots;
}

/** Sessions exist only from publication on, which is why everyone may read them. */
export async function publishCourse(context, { courseId }) {
  const { userId } = context;
  await runSellerTransaction(context, userId, async (transaction) => {
    const path = `courses/${courseId}`;
    const draft = assertOwner(context, await transaction.require(path), 'leaderId');
    assertVerified(await transaction.require(`users/${userId}`));
    if (draft.status === 'published') return;
    if (draft.status === 'cancelled') {
      throw new OperationError('course-cancelled', `courseId ${courseId} is cancelled`);
    }
    assertLocationConfirmed(draft);

    const course = { ...draft, status: 'published', publishedAt: context.clock.now() };
    const slots = await readSlots(context, transaction, course);
    const sessions = slots.map((slot) => createSession(transaction, course, slot));
    transaction.set(path, course);
    await writeListings(context, transaction, course, sessions);
    enqueueJob(context, transaction, 'syncCourseMembership', { courseId, userId });
    enqueueJob(context, transaction, 'alertFollowers', { courseId });
  });
}

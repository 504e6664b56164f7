import { subDays } from 'date-fns/subDays';

import { requireDocument } from '../../functions/firestore/documents.js';
import { getReviewId } from '../../src/domain/reviews.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { callOperation } from './accounts.js';
import { checkInTicket } from './checkIn.js';
import { createPublishedCourse } from './courses.js';
import { createPaidOrder } from './orders.js';

export async function followLeader({ db, clock }, { user, leader }) {
  await db
    .doc(`follows/${user.id}_${leader.id}`)
    .set({ userId: user.id, leaderId: leader.id, createdAt: clock.now() });
}

/** A published course of three weekly sessions, of which the first ended about four days ago. */
export function createRunningCourse(context, options = {}) {
  const clock = createFakeClock(subDays(context.clock.now(), 7));
  return createPublishedCourse({ ...context, clock }, { schedule: { weekCount: 3 }, ...options });
}

/** Books the first session of `course` and checks the ticket in. Returns the buyer. */
export async function createAttendee(context, { course, buyer }) {
  const clock = createFakeClock(subDays(course.sessions[0].start, 1));
  const order = await createPaidOrder({ ...context, clock }, { course, buyer });
  await checkInTicket(context, { ticket: order.tickets[0] });
  return order.buyer;
}

/** Without `author`, a new attendee writes it. Returns the review with its `author`. */
export async function createReview(context, { course, author, stars = 5, text }) {
  const user = author ?? (await createAttendee(context, { course }));
  await callOperation(context, user, 'saveReview', { courseId: course.id, stars, text });
  const review = await requireDocument(context, `reviews/${getReviewId(course.id, user.id)}`);
  return { ...review, author: user };
}

/** `target` is the message, review, course or room. Returns the report. */
export async function createReport(context, { reporter, target, reason = 'spam', ...input }) {
  const { reportId } = await callOperation(context, reporter, 'createReport', {
    ...input,
    targetId: target.id,
    reason,
  });
  return requireDocument(context, `reports/${reportId}`);
}

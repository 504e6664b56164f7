import { OperationError } from '../../src/domain/errors.js';
import { assertOwner } from '../access.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { cancelWaitlist } from '../waitlist/closeWaitlist.js';
import { readScheduledSessions, writeListings } from './listings.js';

/**
 * Cancels those of `sessionIds` that are scheduled, and queues their refunds. `reason` is the refund
 * reason: 'seller-cancelled', 'room-cancelled' or 'admin'.
 */
export async function applySessionCancellation(
  context,
  transaction,
  { courseId, sessionIds, reason },
) {
  const course = await transaction.require(`courses/${courseId}`);
  const sessions = await readScheduledSessions(context, transaction, courseId);
  const isSeriesCancelled = course.status === 'cancelled' && sessionIds.length > 1;
  for (const session of sessions) {
    if (session.status !== 'scheduled' || !sessionIds.includes(session.id)) continue;
    transaction.update(`sessions/${session.id}`, { status: 'cancelled' });
    // The waitlists of a whole series can exceed one transaction.
    if (isSeriesCancelled) {
      enqueueJob(context, transaction, 'cancelSessionWaitlist', {
        sessionId: session.id,
        leaderId: course.leaderId,
      });
    } else {
      await cancelWaitlist(context, transaction, session);
    }
    enqueueJob(context, transaction, 'refundSessionTickets', {
      sessionId: session.id,
      reason,
      isSeriesCancelled,
    });
    if (session.roomBookingId) {
      enqueueJob(context, transaction, 'cancelSessionBooking', {
        roomBookingId: session.roomBookingId,
        cancelledAt: context.clock.now(),
      });
    }
  }
  const updatedSessions = await transaction.getAll(sessions.map(({ id }) => `sessions/${id}`));
  await writeListings(context, transaction, course, updatedSessions);
}

/** Cancels the course and its future sessions, and queues the refund of unused pass visits. */
export async function applyCourseCancellation(context, transaction, { courseId, reason }) {
  const course = await transaction.require(`courses/${courseId}`);
  transaction.update(`courses/${courseId}`, { status: 'cancelled' });
  const sessions = await readScheduledSessions(context, transaction, courseId);
  const sessionIds = sessions
    .filter(({ start }) => start > context.clock.now())
    .map(({ id }) => id);
  await applySessionCancellation(context, transaction, { courseId, sessionIds, reason });
  enqueueJob(context, transaction, 'refundCoursePasses', { courseId, reason });
  if (course.venueType === 'room') {
    enqueueJob(context, transaction, 'withdrawCourseRoomOrders', { courseId });
  }
}

/** Job: closes the waitlist of one session of a cancelled series. */
export async function cancelSessionWaitlist(context, { sessionId, leaderId }) {
  await runSellerTransaction(context, leaderId, async (transaction) => {
    await cancelWaitlist(context, transaction, await transaction.require(`sessions/${sessionId}`));
  });
}

export async function cancelSession(context, { sessionId }) {
  await runSellerTransaction(context, context.userId, async (transaction) => {
    const session = await transaction.require(`sessions/${sessionId}`);
    assertOwner(context, session, 'leaderId');
    if (session.end <= context.clock.now()) {
      throw new OperationError('session-ended', `sessionId ${sessionId} has ended`);
    }
    await applySessionCancellation(context, transaction, {
      courseId: session.courseId,
      sessionIds: [sessionId],
      reason: 'seller-cancelled',
    });
  });
}

export async function cancelCourse(context, { courseId }) {
  await runSellerTransaction(context, context.userId, async (transaction) => {
    const course = await transaction.require(`courses/${courseId}`);
    assertOwner(context, course, 'leaderId');
    if (course.status === 'draft') {
      throw new OperationError('invalid-input', `courseId ${courseId} is a draft`);
    }
    if (course.status === 'cancelled') return;
    await applyCourseCancellation(context, transaction, { courseId, reason: 'seller-cancelled' });
  });
}

import { countSeatsLeft, isSessionOnSale } from '../../src/domain/course.js';
import { getOfferDeadline } from '../../src/domain/deadlines.js';
import { changeSeatsTaken } from '../courses/changeSeatsTaken.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { getEntryPath, readWaitlist } from './waitlist.js';

/**
 * Holds a session's free seats for the first waiting users whose quantity fits. It runs in the
 * transaction that frees the seats, so that no other buyer can take them first.
 */
export async function offerFreeSeats(context, transaction, sessionId) {
  const now = context.clock.now();
  const session = await transaction.require(`sessions/${sessionId}`);
  if (!isSessionOnSale(session, now)) return;
  const course = await transaction.require(`courses/${session.courseId}`);
  const offerExpiresAt = getOfferDeadline(session.start, now);
  let seatsLeft = countSeatsLeft(course, session);

  for (const { userId, status, quantity } of await readWaitlist(transaction, session)) {
    if (status !== 'waiting' || quantity > seatsLeft) continue;
    seatsLeft -= quantity;
    await changeSeatsTaken(transaction, sessionId, quantity);
    transaction.update(getEntryPath(sessionId, userId), {
      status: 'offered',
      heldSeats: quantity,
      offerExpiresAt,
    });
    enqueueNotification(context, transaction, {
      userId,
      type: 'waitlist-offer',
      params: {
        count: quantity,
        title: course.title,
        start: session.start.toISOString(),
        expiresAt: offerExpiresAt.toISOString(),
        timeZone: course.timeZone,
      },
      path: `/waitlist/${sessionId}`,
    });
  }
}

import { OperationError } from '../../src/domain/errors.js';
import { readScheduledSessions, writeListings } from '../courses/listings.js';
import { createSession } from '../courses/sessions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { createCourseLocation, writeActiveBookings } from './bookings.js';
import { notifyAboutBookings } from './notifications.js';
import { findOverlappingRequestIds, readIntervals } from './occupancy.js';

async function addSessions(context, transaction, course, items) {
  const scheduledSessions = await readScheduledSessions(context, transaction, course.id);
  const newSessions = items.map(({ id, start, end }) =>
    createSession(transaction, course, { start, end, roomBookingId: id }),
  );
  await writeListings(context, transaction, course, [...scheduledSessions, ...newSessions]);
}

/** Confirms the bookings of a paid order, and gives its course the location and new sessions. */
export async function confirmBookings(context, transaction, order) {
  const coursePath = `courses/${order.courseId}`;
  const [course, room] = await transaction.requireAll([coursePath, `rooms/${order.roomId}`]);
  if (course.status === 'cancelled') {
    throw new OperationError('course-cancelled', `courseId ${course.id} is cancelled`);
  }
  await writeActiveBookings(context, transaction, order, 'confirmed');

  const intervals = await readIntervals(transaction, order, order.items);
  for (const orderId of findOverlappingRequestIds(intervals, order.items)) {
    enqueueJob(context, transaction, 'declineOverlappedRequest', { orderId });
  }

  const location = createCourseLocation(room);
  transaction.update(coursePath, location);
  if (course.status === 'published') {
    await addSessions(context, transaction, { ...course, ...location }, order.items);
  }
  notifyAboutBookings(
    context,
    transaction,
    order,
    order.captureMethod === 'manual'
      ? { recipient: 'renter', type: 'room-request-accepted' }
      : { recipient: 'provider', type: 'room-booked' },
  );
  return order.items;
}

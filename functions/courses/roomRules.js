import { isDeepStrictEqual } from 'node:util';

import { isSameSlot } from '../../src/domain/availability.js';
import { OperationError } from '../../src/domain/errors.js';
import { ACTIVE_BOOKING_STATUSES } from '../../src/domain/roomBookings.js';
import { listUpcomingSlots } from '../../src/domain/schedule.js';
import { releaseUnpaidRoomOrder } from '../rooms/openOrders.js';

const BOOKED_FIELD_NAMES = ['venueType', 'schedule', 'capacity'];

export async function readUpcomingBookings({ db, clock }, transaction, courseId) {
  const bookings = await transaction.query(
    db
      .collection('roomBookings')
      .where('courseId', '==', courseId)
      .where('status', 'in', ACTIVE_BOOKING_STATUSES)
      .where('start', '>', clock.now()),
  );
  // The query also matches the bookings that this transaction has released.
  return bookings.filter(({ status }) => ACTIVE_BOOKING_STATUSES.includes(status));
}

/** Once a room is booked, time and venue are fixed and the capacity is at most the room's. */
export async function applyRoomRules(context, transaction, { course, previousCourse }) {
  const hasChangedVenueType = course.venueType !== previousCourse.venueType;
  const fixedError = new OperationError(
    'room-booking-fixed',
    `schedule and venueType of courseId ${course.id} cannot change`,
    { field: 'schedule' },
  );
  if (hasChangedVenueType && course.status === 'published') throw fixedError;
  if (previousCourse.venueType !== 'room') return;

  if (BOOKED_FIELD_NAMES.some((name) => !isDeepStrictEqual(course[name], previousCourse[name]))) {
    await releaseUnpaidRoomOrder(context, transaction, course.id);
  }
  const bookings = await readUpcomingBookings(context, transaction, course.id);
  if (bookings.length === 0) return;
  const slots = listUpcomingSlots(course.schedule, bookings[0].timeZone, context.clock.now());
  const keepsEveryBooking = bookings.every((booking) =>
    slots.some((slot) => isSameSlot(slot, booking)),
  );
  if (hasChangedVenueType || !keepsEveryBooking) throw fixedError;

  const room = await transaction.require(`rooms/${bookings[0].roomId}`);
  if (course.capacity > Math.max(room.capacity, previousCourse.capacity)) {
    throw new OperationError(
      'capacity-exceeds-room',
      `capacity ${course.capacity} exceeds capacity ${room.capacity} of roomId ${room.id}`,
      { field: 'capacity', limit: room.capacity },
    );
  }
}

/** Returns `slots` with the id of each one's confirmed booking, or throws if one has none. */
export async function attachConfirmedBookings(context, transaction, course, slots) {
  const bookings = await readUpcomingBookings(context, transaction, course.id);
  return slots.map((slot) => {
    const booking = bookings.find(
      (candidate) => candidate.status === 'confirmed' && isSameSlot(slot, candidate),
    );
    if (!booking) {
      throw new OperationError(
        'room-not-confirmed',
        `courseId ${course.id} has no confirmed booking at ${slot.start.toISOString()}`,
      );
    }
    return { ...slot, roomBookingId: booking.id };
  });
}

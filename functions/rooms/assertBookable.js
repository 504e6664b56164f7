import { isSameSlot } from '../../src/domain/availability.js';
import { OperationError } from '../../src/domain/errors.js';
import { findFixedRoomId, listUnbookedSlots, readCourseEntries } from './courseBookings.js';
import { findConflicts, readIntervals } from './occupancy.js';

export function assertCourseFitsRoom({ course, room, entries }) {
  if (course.status === 'cancelled') {
    throw new OperationError('course-cancelled', `courseId ${course.id} is cancelled`);
  }
  if (course.venueType !== 'room') {
    throw new OperationError('invalid-input', `courseId ${course.id} has venueType own`);
  }
  const fixedRoomId = findFixedRoomId(course, entries);
  if (fixedRoomId !== null && fixedRoomId !== room.id) {
    throw new OperationError(
      'room-booking-fixed',
      `courseId ${course.id} is bound to roomId ${fixedRoomId}`,
    );
  }
  if (course.capacity > room.capacity) {
    throw new OperationError(
      'capacity-exceeds-room',
      `capacity ${course.capacity} exceeds capacity ${room.capacity} of roomId ${room.id}`,
      { field: 'capacity', limit: room.capacity },
    );
  }
}

/** Throws unless the room is open and free in every slot of `order`, apart from its own holds. */
export async function assertSlotsFree(transaction, order) {
  const room = await transaction.require(`rooms/${order.roomId}`);
  if (room.isRemoved) {
    throw new OperationError('room-unavailable', `an admin removed roomId ${room.id}`);
  }
  const intervals = await readIntervals(transaction, order, order.items);
  const conflicts = findConflicts({
    room,
    slots: order.items,
    intervals: intervals.filter(({ orderId }) => orderId !== order.id),
  });
  if (conflicts.length === 0) return;
  const dates = conflicts.map(({ date }) => date);
  throw new OperationError(
    'slot-unavailable',
    `roomId ${room.id} is unavailable on ${dates.join(', ')}`,
    { dates, conflicts, count: dates.length },
  );
}

/** After an order has expired, its course may have changed or booked these slots elsewhere. */
export async function assertCourseNeedsSlots(context, transaction, order) {
  const [course, room] = await transaction.requireAll([
    `courses/${order.courseId}`,
    `rooms/${order.roomId}`,
  ]);
  const entries = await readCourseEntries(context, transaction, course.id);
  assertCourseFitsRoom({ course, room, entries });
  const { timeZone } = room;
  const slots = listUnbookedSlots(context, { schedule: course.schedule, timeZone, entries });
  if (!order.items.every((item) => slots.some((slot) => isSameSlot(slot, item)))) {
    throw new OperationError(
      'expired',
      `courseId ${course.id} no longer needs every slot of orderId ${order.id}`,
    );
  }
}

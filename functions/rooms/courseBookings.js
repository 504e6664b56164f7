import { toLocalDate } from '../../src/domain/dates.js';
import { OperationError } from '../../src/domain/errors.js';
import { isRentableSchedule } from '../../src/domain/rooms.js';
import { planSlots } from '../courses/sessions.js';

// `courseBookings/{courseId}` holds `entries: [{ id, orderId, roomId, start, isUnpaid }]`: the
// upcoming slots of a course that need no further booking. It saves each order a query.

export function getCourseBookingsPath(courseId) {
  return `courseBookings/${courseId}`;
}

export function listUpcomingEntries({ clock }, document) {
  return (document?.entries ?? []).filter(({ start }) => start > clock.now());
}

export async function readCourseEntries(context, transaction, courseId) {
  return listUpcomingEntries(context, await transaction.get(getCourseBookingsPath(courseId)));
}

/** Removes the entries with `removedIds` and adds `newEntries`. Returns the resulting entries. */
export async function updateCourseEntries(context, transaction, change) {
  const { courseId, removedIds, newEntries = [] } = change;
  const storedEntries = await readCourseEntries(context, transaction, courseId);
  const entries = [...storedEntries.filter(({ id }) => !removedIds.includes(id)), ...newEntries];
  if (entries.length > 0) transaction.set(getCourseBookingsPath(courseId), { entries });
  else transaction.delete(getCourseBookingsPath(courseId));
  return entries;
}

/** A new order replaces the course's unpaid one, whose slots therefore count as unbooked. */
export function findUnpaidOrderId(entries) {
  return entries.find(({ isUnpaid }) => isUnpaid)?.orderId;
}

export function omitUnpaidEntries(entries) {
  return entries.filter(({ isUnpaid }) => !isUnpaid);
}

/** Returns the room that a booked or published course is bound to, or null. */
export function findFixedRoomId(course, entries) {
  return course?.status === 'published' ? course.roomId : (entries[0]?.roomId ?? null);
}

export function assertRentableSchedule(schedule) {
  if (isRentableSchedule(schedule)) return;
  throw new OperationError(
    'invalid-room-slot',
    `startTime ${schedule.startTime} and durationMinutes ${schedule.durationMinutes} must be ` +
      'multiples of 15 minutes, and durationMinutes at least 60',
    { field: 'schedule' },
  );
}

export function listUnbookedSlots(context, { schedule, timeZone, entries }) {
  const bookedDates = new Set(entries.map(({ start }) => toLocalDate(start, timeZone)));
  return planSlots(context, { schedule, timeZone }).filter(
    ({ start }) => !bookedDates.has(toLocalDate(start, timeZone)),
  );
}

import { OperationError } from '../../src/domain/errors.js';
import { calculateRent } from '../../src/domain/rooms.js';
import { assertOwner } from '../access.js';
import { deriveId } from '../firestore/ids.js';
import { assertCourseFitsRoom } from './assertBookable.js';
import {
  assertRentableSchedule,
  listUnbookedSlots,
  omitUnpaidEntries,
  readCourseEntries,
} from './courseBookings.js';

export function assertRoomActive(room) {
  if (!room.active) throw new OperationError('room-unavailable', `roomId ${room.id} is not active`);
}

export async function priceRoomOrder(
  context,
  transaction,
  { orderId, roomId, courseId, sellerId },
) {
  const [room, course, seller] = await transaction.requireAll([
    `rooms/${roomId}`,
    `courses/${courseId}`,
    `users/${sellerId}`,
  ]);
  const { schedule } = assertOwner(context, course, 'leaderId');
  const entries = omitUnpaidEntries(await readCourseEntries(context, transaction, courseId));
  assertRoomActive(room);
  assertCourseFitsRoom({ course, room, entries });
  assertRentableSchedule(schedule);

  const { timeZone } = room;
  const slots = listUnbookedSlots(context, { schedule, timeZone, entries });
  if (slots.length === 0) {
    throw new OperationError('nothing-to-book', `courseId ${courseId} has no unbooked slot`);
  }
  const { durationMinutes } = schedule;
  const priceCents = calculateRent({ room, renterId: context.userId, durationMinutes });
  const needsAnswer = room.bookingMode === 'request' && room.ownerId !== context.userId;
  return {
    title: room.title,
    roomId,
    studioId: room.studioId,
    studioName: room.studioName,
    address: room.address,
    houseRules: room.houseRules,
    sellerName: seller.displayName,
    courseId,
    courseTitle: course.title,
    timeZone,
    captureMethod: needsAnswer ? 'manual' : 'automatic',
    requestedAt: null,
    acceptedAt: null,
    cancellations: {},
    items: slots.map((slot, index) => ({
      id: deriveId('roomBooking', orderId, index),
      ...slot,
      priceCents,
    })),
  };
}

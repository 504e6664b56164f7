import { isOverlapping } from '../../src/domain/availability.js';
import { ACTIVE_BOOKING_STATUSES, getBookingStatus } from '../../src/domain/roomBookings.js';
import { createLookup, findMismatches } from './comparisons.js';

/** If any two bookings overlap, so do two that are adjacent in order of start. */
function findOverlaps(bookings) {
  const sortedBookings = [...bookings].sort((a, b) => a.start - b.start);
  return sortedBookings.slice(1).flatMap((booking, index) => {
    const previousBooking = sortedBookings[index];
    return isOverlapping(previousBooking, booking)
      ? [`roomBookings/${booking.id}: overlaps confirmed booking ${previousBooking.id}`]
      : [];
  });
}

/** A booking without an interval in roomOccupancy can be booked twice; the reverse blocks a slot. */
function auditBookings({ roomBookings, roomOccupancy, orders }) {
  const bookingsById = new Map(roomBookings.map((booking) => [booking.id, booking]));
  const intervalIds = new Set(
    roomOccupancy.flatMap(({ intervals }) => intervals.map(({ id }) => id)),
  );
  return orders
    .filter(({ type }) => type === 'room')
    .flatMap((order) =>
      order.items.flatMap(({ id }) => {
        const status = getBookingStatus(order, id);
        return findMismatches(`roomBookings/${id}`, {
          status: [bookingsById.get(id)?.status, status],
          'its presence in roomOccupancy': [
            intervalIds.has(id),
            ACTIVE_BOOKING_STATUSES.includes(status),
          ],
        });
      }),
    );
}

/** No confirmed bookings overlap, and every booking agrees with its order and the occupancy. */
export function auditRooms(data) {
  const confirmedBookings = data.roomBookings.filter(({ status }) => status === 'confirmed');
  const getBookings = createLookup(confirmedBookings, (booking) => booking.roomId);
  const roomIds = new Set(confirmedBookings.map(({ roomId }) => roomId));
  return [
    ...[...roomIds].flatMap((roomId) => findOverlaps(getBookings(roomId))),
    ...auditBookings(data),
  ];
}

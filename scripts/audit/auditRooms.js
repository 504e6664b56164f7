import { isOverlapping } from '../../src/domain/availability.js';
import { createLookup } from './comparisons.js';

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

export function auditRooms({ roomBookings }) {
  const confirmedBookings = roomBookings.filter(({ status }) => status === 'confirmed');
  const getBookings = createLookup(confirmedBookings, (booking) => booking.roomId);
  const roomIds = new Set(confirmedBookings.map(({ roomId }) => roomId));
  return [...roomIds].flatMap((roomId) => findOverlaps(getBookings(roomId)));
}

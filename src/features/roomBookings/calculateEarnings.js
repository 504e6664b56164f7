import { toLocalDate } from '../../domain/dates.js';
import { getServiceEnd } from '../../domain/deadlines.js';
import { sumCents } from '../../domain/money.js';

/** A booking that ends at midnight belongs to the day before. */
function getBookingDate({ availableAt }, timeZone) {
  return toLocalDate(new Date(getServiceEnd(availableAt) - 1), timeZone);
}

function listPaidBookingIds(ledgerEntries) {
  const centsByBookingId = new Map();
  for (const { itemId, grossCents } of ledgerEntries) {
    centsByBookingId.set(itemId, (centsByBookingId.get(itemId) ?? 0) + grossCents);
  }
  return [...centsByBookingId].filter(([, cents]) => cents > 0).map(([itemId]) => itemId);
}

/**
 * Returns what `rooms` earn on `dates`, from the same ledger entries as Finance. A booking that is
 * paid and not among the active `bookings` is a renter's late cancellation.
 */
export function calculateEarnings({ ledgerEntries, bookings, rooms, dates }) {
  const timeZonesByRoomId = new Map(rooms.map(({ id, timeZone }) => [id, timeZone]));
  const selectedEntries = ledgerEntries.filter((entry) => {
    const timeZone = timeZonesByRoomId.get(entry.subjectId);
    return timeZone !== undefined && dates.includes(getBookingDate(entry, timeZone));
  });
  const activeIds = new Set(bookings.map(({ id }) => id));
  const paidIds = listPaidBookingIds(selectedEntries);
  const bookingCount = paidIds.filter((id) => activeIds.has(id)).length;
  return {
    netCents: sumCents(selectedEntries, 'netCents'),
    bookingCount,
    lateCancellationCount: paidIds.length - bookingCount,
  };
}

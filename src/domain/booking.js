import { countSeatsLeft } from './course.js';
import { MAX_QUANTITY, MAX_TICKETS_PER_ORDER } from './limits.js';
import { calculateDiscount } from './pricing.js';

export function isOfferOpen(waitlistEntry, now) {
  return waitlistEntry?.status === 'offered' && waitlistEntry.offerExpiresAt > now;
}

export function isWaitingForOffer(waitlistEntry, now) {
  return waitlistEntry?.status === 'waiting' && waitlistEntry.start > now;
}

/**
 * The seats that one buyer can order: the free ones, those of the buyer's waitlist offer, and those
 * of the buyer's pending order, which a new order replaces.
 */
export function countAvailableSeats(course, session, { pendingOrder, waitlistEntries, now }) {
  const entry = waitlistEntries.find(({ sessionId }) => sessionId === session.id);
  const offeredSeats = isOfferOpen(entry, now) ? entry.heldSeats : 0;
  const orderedSeats = pendingOrder?.sessionIds.includes(session.id) ? pendingOrder.quantity : 0;
  return Math.min(course.capacity, countSeatsLeft(course, session) + offeredSeats + orderedSeats);
}

/** The largest quantity that one order can have for `sessionCount` sessions. */
export function getQuantityLimit(sessionCount) {
  return Math.min(MAX_QUANTITY, Math.floor(MAX_TICKETS_PER_ORDER / sessionCount));
}

/** `passPurchase` pays for every ticket, and excludes `discount`. Either may be null. */
export function calculateTicketTotals({ priceCents, ticketCount, discount, passPurchase }) {
  const subtotalCents = priceCents * ticketCount;
  const discountCents = passPurchase ? 0 : calculateDiscount(subtotalCents, discount);
  const totalCents = passPurchase ? 0 : subtotalCents - discountCents;
  return { subtotalCents, discountCents, totalCents };
}

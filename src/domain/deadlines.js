import { addHours } from 'date-fns/addHours';

export const HOLD_MINUTES = 15;
export const FREE_CANCELLATION_HOURS = 24;
export const PASS_RETURN_DAYS = 14;
export const WAITLIST_OFFER_HOURS = 2;
const EARNINGS_DELAY_HOURS = 48;

/** The last instant at which a ticket can be cancelled or moved to another session. */
export function getCancellationDeadline(sessionStart) {
  return addHours(sessionStart, -FREE_CANCELLATION_HOURS);
}

export function canCancelTicket(ticket, now) {
  return ticket.status === 'valid' && ticket.checkIn === 'none' && now <= ticket.cancellableUntil;
}

export function getPassReturnDeadline(purchasedAt) {
  return addHours(purchasedAt, PASS_RETURN_DAYS * 24);
}

export function getEarningsAvailableAt(serviceEnd) {
  return addHours(serviceEnd, EARNINGS_DELAY_HOURS);
}

/** The inverse of `getEarningsAvailableAt`. */
export function getServiceEnd(availableAt) {
  return addHours(availableAt, -EARNINGS_DELAY_HOURS);
}

export function getOfferDeadline(sessionStart, now) {
  const deadline = addHours(now, WAITLIST_OFFER_HOURS);
  return deadline < sessionStart ? deadline : sessionStart;
}

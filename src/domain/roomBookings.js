import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { sumCents } from './money.js';

export const REQUEST_HOURS = 48;
export const FREE_RENT_CANCELLATION_HOURS = 48;
export const ACTIVE_BOOKING_STATUSES = ['held', 'requested', 'confirmed'];

const STATUS_BY_FAILURE_REASON = {
  declined: 'declined',
  'slot-unavailable': 'declined',
  expired: 'expired',
};

export function getRequestDeadline(firstStart, now) {
  const deadline = addHours(now, REQUEST_HOURS);
  return deadline < firstStart ? deadline : firstStart;
}

/** The time left to answer a request: whole hours, and minutes only in the last hour. */
export function getMinutesToAnswer({ expiresAt }, now) {
  const minutes = Math.max(1, differenceInMinutes(expiresAt, now));
  return minutes < 60 ? minutes : minutes - (minutes % 60);
}

/** The last instant at which a renter's cancellation is refunded. */
export function getRentRefundDeadline(start) {
  return addHours(start, -FREE_RENT_CANCELLATION_HOURS);
}

export function isAwaitingAnswer(order) {
  return order.status === 'authorized' && order.acceptedAt === null;
}

/** Returns the status of a room order's bookings. A paid order is confirmed while any booking is. */
export function getOrderBookingStatus(order) {
  if (order.status === 'failed') {
    return STATUS_BY_FAILURE_REASON[order.failureReason] ?? 'cancelled';
  }
  if (isAwaitingAnswer(order)) return 'requested';
  if (order.paidAt === null) return 'held';
  return order.items.every(({ id }) => order.cancellations[id]) ? 'cancelled' : 'confirmed';
}

export function getBookingStatus(order, bookingId) {
  return order.cancellations[bookingId] ? 'cancelled' : getOrderBookingStatus(order);
}

export function listCancellableItems(order, now) {
  return order.items.filter(
    (item) => getBookingStatus(order, item.id) === 'confirmed' && item.start > now,
  );
}

/** `cancelledBy` is 'renter' or 'provider'. */
export function isRentRefundable(item, { cancelledBy, cancelledAt }) {
  return cancelledBy === 'provider' || cancelledAt <= getRentRefundDeadline(item.start);
}

export function calculateRentRefund(items, cancellation) {
  return sumCents(
    items.filter((item) => isRentRefundable(item, cancellation)),
    'paidCents',
  );
}

/** Returns 'renter' or 'provider'. In one's own room, one acts as the renter. */
export function getBookingRole(order, userId) {
  return order.userId === userId ? 'renter' : 'provider';
}

import {
  calculateTicketTotals,
  countAvailableSeats,
  getQuantityLimit,
} from '../../domain/booking.js';
import { isSessionOnSale } from '../../domain/course.js';
import { MAX_QUANTITY, MAX_TICKETS_PER_ORDER, MIN_CHARGE_CENTS } from '../../domain/limits.js';
import { findPassRejection } from '../../domain/passes.js';
import { isBelowMinimumCharge } from '../../domain/pricing.js';
import { listBookedSessionIds } from '../../domain/tickets.js';

/** The first of the course's passes that covers the order, or else the first with its rejection. */
function findPassOption(course, passPurchases, redemption) {
  if (course.priceCents === 0) return null;
  const options = passPurchases
    .filter(({ courseId, visitsLeft }) => courseId === course.id && visitsLeft > 0)
    .map((passPurchase) => ({
      passPurchase,
      rejectionCode: findPassRejection(passPurchase, redemption),
    }));
  return options.find(({ rejectionCode }) => rejectionCode === null) ?? options[0] ?? null;
}

function findBlocker({ cart, course, bookableSessions, seatCount, totalCents }) {
  if (course.status === 'cancelled') return { code: 'course-cancelled' };
  if (bookableSessions.length < cart.sessionIds.length) return { code: 'dates-unavailable' };
  if (cart.quantity > seatCount) return { code: 'too-few-seats', details: { count: seatCount } };
  if (cart.quantity > getQuantityLimit(bookableSessions.length)) {
    return { code: 'too-many-tickets', details: { limit: MAX_TICKETS_PER_ORDER } };
  }
  if (isBelowMinimumCharge(totalCents)) {
    return { code: 'total-below-minimum', details: { totalCents, minimumCents: MIN_CHARGE_CENTS } };
  }
  return null;
}

/** The cart's only session, if the buyer takes all its free seats and could wait for more. */
function findWaitlistSession({ cart, course, bookableSessions, seatCount, holds }) {
  if (cart.sessionIds.length !== 1 || bookableSessions.length !== 1) return null;
  const [session] = bookableSessions;
  const isWaiting = holds.waitlistEntries.some(({ sessionId }) => sessionId === session.id);
  const canWaitForMore = seatCount < Math.min(MAX_QUANTITY, course.capacity);
  return cart.quantity >= seatCount && canWaitForMore && !isWaiting ? session : null;
}

/** Derives what Checkout shows and sends from the cart and the current server data. */
export function quoteTicketCart({ cart, course, sessions, passPurchases, tickets, holds, now }) {
  const countSeats = (session) => countAvailableSeats(course, session, { ...holds, now });
  const cartSessions = sessions.filter(({ id }) => cart.sessionIds.includes(id));
  const bookableSessions = cartSessions.filter(
    (session) => isSessionOnSale(session, now) && countSeats(session) > 0,
  );
  const seatCount = Math.min(course.capacity, ...bookableSessions.map(countSeats));
  const ticketCount = cart.sessionIds.length * cart.quantity;
  const passOption = findPassOption(course, passPurchases, {
    sessions: cartSessions,
    visitCount: ticketCount,
  });
  const passPurchase =
    cart.usesPass && passOption?.rejectionCode === null ? passOption.passPurchase : null;
  const discount = passPurchase ? null : cart.discount;
  const bookedIds = listBookedSessionIds(tickets, course.id);
  const { priceCents } = course;
  const totals = calculateTicketTotals({ priceCents, ticketCount, discount, passPurchase });

  return {
    ...totals,
    priceCents,
    ticketCount,
    seatCount,
    maxQuantity: Math.min(seatCount, getQuantityLimit(cart.sessionIds.length)),
    sessions: cartSessions,
    bookableSessionIds: bookableSessions.map(({ id }) => id),
    bookedSessionIds: cart.sessionIds.filter((id) => bookedIds.includes(id)),
    waitlistSession: findWaitlistSession({ cart, course, bookableSessions, seatCount, holds }),
    passOption,
    passPurchase,
    blocker: findBlocker({ cart, course, bookableSessions, seatCount, ...totals }),
    orderInput: {
      type: 'ticket',
      courseId: course.id,
      sessionIds: cart.sessionIds,
      quantity: cart.quantity,
      code: discount?.code ?? null,
      passPurchaseId: passPurchase?.id ?? null,
      expectedTotalCents: totals.totalCents,
    },
  };
}

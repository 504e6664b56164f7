import { getCancellationDeadline } from '../../../src/domain/deadlines.js';
import { OperationError } from '../../../src/domain/errors.js';
import { summarizeCourse } from '../../courses/listings.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { createQrToken } from '../qrTokens.js';
import { freeTicketSeat } from '../seats.js';
import { enqueueChangeNotification, hasNewAddress, hasNewTime } from '../sessionChanges.js';
import { returnPassVisit } from './passVisits.js';

/** The ticket fields that depend on the session. */
export function createSessionFields(context, ticketId, session) {
  return {
    sessionId: session.id,
    start: session.start,
    end: session.end,
    cancellableUntil: getCancellationDeadline(session.start),
    qrToken: createQrToken(context, { ticketId, sessionId: session.id }),
  };
}

function enqueueMembershipSync(context, transaction, { courseId, userId }) {
  enqueueJob(context, transaction, 'syncCourseMembership', { courseId, userId });
}

function createTicket(context, { order, item, course, session }) {
  return {
    ...summarizeCourse(course),
    ...createSessionFields(context, item.id, session),
    orderId: order.id,
    holderId: order.userId,
    holderName: order.buyerName,
    seatNumber: item.seatNumber,
    seatCount: order.quantity,
    status: 'valid',
    cancellationReason: null,
    paidCents: item.paidCents,
    passPurchaseId: order.passPurchaseId,
    checkIn: 'none',
    checkedInAt: null,
    createdAt: order.paidAt,
  };
}

/** Writes one ticket for each item, and returns the items with their session's current times. */
export async function issueTickets(context, transaction, order) {
  const course = await transaction.require(`courses/${order.courseId}`);
  const hasAddressChanged = hasNewAddress(context, order, course);
  const items = [];
  const changedTickets = [];
  for (const item of order.items) {
    const session = await transaction.require(`sessions/${item.sessionId}`);
    if (session.status === 'cancelled') {
      throw new OperationError('session-cancelled', `sessionId ${session.id} is cancelled`);
    }
    const ticket = createTicket(context, { order, item, course, session });
    // A change while the order was pending gives the same right as one after the payment.
    if (hasAddressChanged || hasNewTime(item, session)) {
      ticket.cancellableUntil = session.start;
      changedTickets.push({ id: item.id, ...ticket });
    }
    transaction.set(`tickets/${item.id}`, ticket);
    items.push({ ...item, start: session.start, end: session.end });
  }
  enqueueChangeNotification(context, transaction, changedTickets);
  enqueueMembershipSync(context, transaction, order);
  return items;
}

export async function revokeTicket(context, transaction, order, item, reason) {
  const path = `tickets/${item.id}`;
  const ticket = await transaction.require(path);
  if (ticket.status !== 'valid') return null;
  transaction.update(path, { status: 'cancelled', cancellationReason: reason });
  await freeTicketSeat(context, transaction, ticket.sessionId);
  if (ticket.passPurchaseId) await returnPassVisit(context, transaction, ticket.passPurchaseId);
  enqueueMembershipSync(context, transaction, order);
  return item.paidCents;
}

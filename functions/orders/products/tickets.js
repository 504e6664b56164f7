import { isEqual } from 'date-fns/isEqual';

import { getCancellationDeadline } from '../../../src/domain/deadlines.js';
import { OperationError } from '../../../src/domain/errors.js';
import { summarizeCourse } from '../../courses/listings.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { createQrToken } from '../qrTokens.js';
import { freeTicketSeat } from '../seats.js';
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

/** Writes one ticket for each item, and returns the items with their session's current times. */
export async function issueTickets(context, transaction, order) {
  const course = await transaction.require(`courses/${order.courseId}`);
  const items = [];
  for (const item of order.items) {
    const session = await transaction.require(`sessions/${item.sessionId}`);
    if (session.status === 'cancelled') {
      throw new OperationError('session-cancelled', `sessionId ${session.id} is cancelled`);
    }
    // A time that changed during the payment gives the same right as one that changes afterwards.
    const hasTimeChanged = !isEqual(item.start, session.start) || !isEqual(item.end, session.end);
    transaction.set(`tickets/${item.id}`, {
      ...summarizeCourse(course),
      ...createSessionFields(context, item.id, session),
      ...(hasTimeChanged && { cancellableUntil: session.start }),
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
    });
    items.push({ ...item, start: session.start, end: session.end });
  }
  enqueueJob(context, transaction, 'syncCourseMembership', {
    courseId: order.courseId,
    userId: order.userId,
  });
  return items;
}

export async function revokeTicket(context, transaction, order, item, reason) {
  const path = `tickets/${item.id}`;
  const ticket = await transaction.require(path);
  if (ticket.status !== 'valid') return null;
  transaction.update(path, { status: 'cancelled', cancellationReason: reason });
  await freeTicketSeat(context, transaction, ticket.sessionId);
  if (ticket.passPurchaseId) await returnPassVisit(context, transaction, ticket.passPurchaseId);
  enqueueJob(context, transaction, 'syncCourseMembership', {
    courseId: order.courseId,
    userId: order.userId,
  });
  return item.paidCents;
}

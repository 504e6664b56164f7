import { randomUUID } from 'node:crypto';

import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { addMinutes } from 'date-fns/addMinutes';

import { requireDocument } from '../../functions/firestore/documents.js';
import { refundOrderItems } from '../../functions/orders/refundOrderItems.js';
import { toLocalDate } from '../../src/domain/dates.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { callOperation } from './accounts.js';
import { createPublishedCourse } from './courses.js';

const TIME_ZONE = 'Europe/Berlin';

/** A published course whose first session starts in an hour, so that its check-in is open. */
export function createImminentCourse(context, { schedule, ...options } = {}) {
  const start = addMinutes(context.clock.now(), 60);
  return createPublishedCourse(context, {
    ...options,
    schedule: {
      startDate: toLocalDate(start, TIME_ZONE),
      startTime: formatInTimeZone(start, TIME_ZONE, 'HH:mm'),
      ...schedule,
    },
  });
}

/** Checks `ticket` in as its leader, by default 5 minutes before the start. Returns the ticket. */
export async function checkInTicket(context, options) {
  const { ticket, method = 'scanned', admittedAt = addMinutes(ticket.start, -5) } = options;
  const doorContext = { ...context, clock: createFakeClock(admittedAt) };
  await callOperation(doorContext, { id: ticket.leaderId }, 'checkInTicket', {
    admissionId: randomUUID(),
    ticketId: ticket.id,
    sessionId: ticket.sessionId,
    method,
    admittedAt: admittedAt.toISOString(),
  });
  return requireDocument(context, `tickets/${ticket.id}`);
}

export function refundTicketAsAdmin(context, { ticket }) {
  const request = { orderId: ticket.orderId, itemIds: [ticket.id], reason: 'admin' };
  return refundOrderItems(context, request);
}

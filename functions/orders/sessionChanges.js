import { isEqual } from 'date-fns/isEqual';

import { enqueueNotification } from '../notifications/enqueueNotification.js';

export function hasNewTime(previous, current) {
  return !isEqual(previous.start, current.start) || !isEqual(previous.end, current.end);
}

export function hasNewTimeOrAddress(previous, current) {
  return hasNewTime(previous, current) || previous.address !== current.address;
}

/** The notification `params` for a ticket or waitlist entry with a new time or address. */
export function createChangeParams({ title, start, timeZone, address }) {
  return { title, start: start.toISOString(), timeZone, address };
}

/** Notifies the holder of `ticket`, which already has its new time and address. */
export function enqueueTicketChange(context, transaction, ticket) {
  enqueueNotification(context, transaction, {
    userId: ticket.holderId,
    type: 'session-changed',
    params: createChangeParams(ticket),
    path: `/ticket/${ticket.id}`,
  });
}

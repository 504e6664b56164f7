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

/** Notifies a buyer once of `changedTickets`, which are in date order and have their new details. */
export function enqueueChangeNotification(context, transaction, changedTickets) {
  if (changedTickets.length === 0) return;
  const [firstTicket] = changedTickets;
  const isSeries = changedTickets.some(({ sessionId }) => sessionId !== firstTicket.sessionId);
  enqueueNotification(context, transaction, {
    userId: firstTicket.holderId,
    type: isSeries ? 'session-series-changed' : 'session-changed',
    params: createChangeParams(firstTicket),
    path: `/ticket/${firstTicket.id}`,
  });
}

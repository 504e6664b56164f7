import { createHmac } from 'node:crypto';

import { isEqual } from 'date-fns/isEqual';

import { enqueueNotification } from '../notifications/enqueueNotification.js';

/**
 * An order outlives its leader's account, whose venue can be a home, so it stores no address. The
 * key keeps a reader of the order from finding the address by hashing a list of them.
 */
export function createAddressDigest({ qrSigningKey }, orderId, { address }) {
  return createHmac('sha256', qrSigningKey).update(`address:${orderId}:${address}`).digest('hex');
}

export function hasNewAddress(context, { id, addressDigest }, course) {
  return addressDigest !== undefined && addressDigest !== createAddressDigest(context, id, course);
}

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
    type: 'session-changed',
    params: { ...createChangeParams(firstTicket), ...(isSeries && { context: 'series' }) },
    path: `/ticket/${firstTicket.id}`,
  });
}

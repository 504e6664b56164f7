import { countSeatsLeft, isSessionOnSale } from '../../src/domain/course.js';
import { OperationError } from '../../src/domain/errors.js';
import { changeSeatsTaken } from '../courses/changeSeatsTaken.js';
import { offerFreeSeats } from '../waitlist/offerFreeSeats.js';
import { getEntryPath, readOwnEntry } from '../waitlist/waitlist.js';

export function assertSessionOnSale({ clock }, session) {
  if (isSessionOnSale(session, clock.now())) return;
  throw new OperationError(
    session.status === 'cancelled' ? 'session-cancelled' : 'sales-closed',
    `sessionId ${session.id} has status ${session.status} and start ${session.start.toISOString()}`,
    { sessionId: session.id },
  );
}

export function assertSeatsLeft({ sessionId, quantity, seatsLeft }) {
  if (quantity <= seatsLeft) return;
  throw new OperationError(
    'sold-out',
    `quantity ${quantity} exceeds seatsLeft ${seatsLeft} for sessionId ${sessionId}`,
    { sessionId, seatsLeft },
  );
}

async function readOpenOffer({ clock }, transaction, session, userId) {
  const entry = await readOwnEntry(transaction, session, userId);
  return entry?.status === 'offered' && entry.offerExpiresAt > clock.now() ? entry : null;
}

/** Takes `quantity` seats, first from the user's waitlist offer and then from the free seats. */
export async function holdSeats(context, transaction, { sessionId, userId, quantity }) {
  const session = await transaction.require(`sessions/${sessionId}`);
  const course = await transaction.require(`courses/${session.courseId}`);
  assertSessionOnSale(context, session);
  const offer = await readOpenOffer(context, transaction, session, userId);
  const offeredSeats = Math.min(quantity, offer?.heldSeats ?? 0);
  const seatsLeft = countSeatsLeft(course, session) + offeredSeats;
  assertSeatsLeft({ sessionId, quantity, seatsLeft });

  if (offer) {
    transaction.update(getEntryPath(sessionId, userId), {
      heldSeats: offer.heldSeats - offeredSeats,
    });
  }
  await changeSeatsTaken(transaction, sessionId, quantity - offeredSeats);
}

/** Returns the seats of an unpaid order to the user's open offer, and frees the rest. */
export async function releaseHeldSeats(context, transaction, { sessionId, userId, quantity }) {
  const session = await transaction.require(`sessions/${sessionId}`);
  const offer = await readOpenOffer(context, transaction, session, userId);
  const returnedSeats = offer ? Math.min(quantity, offer.quantity - offer.heldSeats) : 0;
  if (offer) {
    transaction.update(getEntryPath(sessionId, userId), {
      heldSeats: offer.heldSeats + returnedSeats,
    });
  }
  await changeSeatsTaken(transaction, sessionId, returnedSeats - quantity);
}

/** Frees the seat of a cancelled or moved ticket and offers it to the waitlist. */
export async function freeTicketSeat(context, transaction, sessionId) {
  await changeSeatsTaken(transaction, sessionId, -1);
  await offerFreeSeats(context, transaction, sessionId);
}

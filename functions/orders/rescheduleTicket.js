import { OperationError } from '../../src/domain/errors.js';
import { findPassRejection } from '../../src/domain/passes.js';
import { assertOwner } from '../access.js';
import { moveEarnings } from '../billing/ledger.js';
import { summarizeCourse } from '../courses/listings.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { reduceWaitlistEntry } from '../waitlist/leaveWaitlist.js';
import { assertTicketChangeable } from './buyerActions.js';
import { createSessionFields } from './products/tickets.js';
import { assertSessionOnSale, freeTicketSeat, holdSeats } from './seats.js';

async function assertPassCoversSession(transaction, passPurchaseId, session) {
  const passPurchase = await transaction.require(`passPurchases/${passPurchaseId}`);
  const rejectionCode = findPassRejection(passPurchase, { sessions: [session], visitCount: 0 });
  if (rejectionCode) {
    throw new OperationError(
      rejectionCode,
      `passPurchaseId ${passPurchaseId} does not cover sessionId ${session.id}`,
    );
  }
}

/** Moves a ticket to another session of its course. The new qrToken invalidates the old one. */
export async function rescheduleTicket(context, { ticketId, sessionId }) {
  const { userId } = context;
  const path = `tickets/${ticketId}`;
  const { leaderId } = assertOwner(context, await requireDocument(context, path), 'holderId');

  await runSellerTransaction(context, leaderId, async (transaction) => {
    const [ticket, session] = await transaction.requireAll([path, `sessions/${sessionId}`]);
    if (ticket.sessionId === sessionId) return;
    if (ticket.courseId !== session.courseId) {
      throw new OperationError('invalid-input', `sessionId ${sessionId} is of another courseId`);
    }
    assertTicketChangeable(ticket, context.clock.now());
    // A cancelled session's tickets are about to be refunded.
    assertSessionOnSale(context, await transaction.require(`sessions/${ticket.sessionId}`));
    if (ticket.passPurchaseId) {
      await assertPassCoversSession(transaction, ticket.passPurchaseId, session);
    }

    await holdSeats(context, transaction, { sessionId, userId, quantity: 1 });
    await reduceWaitlistEntry(context, transaction, { sessionId, userId });
    await freeTicketSeat(context, transaction, ticket.sessionId);
    // A pending refreshTickets job covers only the session that the ticket leaves.
    transaction.update(path, {
      ...summarizeCourse(await transaction.require(`courses/${session.courseId}`)),
      ...createSessionFields(context, ticketId, session),
    });
    await moveEarnings(transaction, [ticketId], session);
  });
}

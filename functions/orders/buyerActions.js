import { canCancelTicket } from '../../src/domain/deadlines.js';
import { OperationError } from '../../src/domain/errors.js';
import { canReturnPass } from '../../src/domain/passes.js';
import { assertOwner } from '../access.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { summarizeOrder } from './createOrder.js';
import { applyRefund } from './refundOrderItems.js';
import { settleOrder } from './settleOrder.js';

export async function confirmOrder(context, { orderId }) {
  assertOwner(context, await requireDocument(context, `orders/${orderId}`), 'userId');
  return summarizeOrder(await settleOrder(context, orderId));
}

export function assertTicketChangeable(ticket, now) {
  if (canCancelTicket(ticket, now)) return;
  throw new OperationError(
    'cancellation-closed',
    `ticketId ${ticket.id} has status ${ticket.status}, checkIn ${ticket.checkIn} and ` +
      `cancellableUntil ${ticket.cancellableUntil.toISOString()}`,
  );
}

/** The deadline applies to `requestedAt`, which is earlier for an account deletion's job. */
export async function cancelTicket(context, { ticketId }, requestedAt = context.clock.now()) {
  const path = `tickets/${ticketId}`;
  const { leaderId } = assertOwner(context, await requireDocument(context, path), 'holderId');
  return runSellerTransaction(context, leaderId, async (transaction) => {
    const ticket = await transaction.require(path);
    if (ticket.status !== 'valid') return { refundCents: ticket.paidCents };
    const session = await transaction.require(`sessions/${ticket.sessionId}`);
    // The job of a cancelled session refunds the ticket, with the reason that decides who bears fees.
    if (session.status !== 'cancelled') {
      assertTicketChangeable(ticket, requestedAt);
      await applyRefund(context, transaction, {
        orderId: ticket.orderId,
        itemIds: [ticketId],
        reason: 'buyer-cancelled',
      });
    }
    return { refundCents: ticket.paidCents };
  });
}

export async function returnPass(context, { passPurchaseId }, requestedAt = context.clock.now()) {
  const path = `passPurchases/${passPurchaseId}`;
  const { leaderId } = assertOwner(context, await requireDocument(context, path), 'userId');
  return runSellerTransaction(context, leaderId, async (transaction) => {
    const passPurchase = await transaction.require(path);
    if (!canReturnPass(passPurchase, requestedAt)) {
      throw new OperationError(
        'pass-not-returnable',
        `passPurchaseId ${passPurchaseId} is used, refunded or past its return deadline`,
      );
    }
    const refundCents = await applyRefund(context, transaction, {
      orderId: passPurchase.orderId,
      itemIds: [passPurchaseId],
      reason: 'buyer-cancelled',
    });
    return { refundCents };
  });
}

import { OperationError } from '../../src/domain/errors.js';
import { calculateShare, sumCents } from '../../src/domain/money.js';
import { recordRefund } from '../billing/ledger.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { products } from './products/index.js';
import { queueRefund } from './queueRefund.js';

/**
 * Returns the platform fee and processing that go back to the seller when `amountCents` of `item`
 * is refunded. Each is the difference of two running totals, so partial refunds sum exactly.
 */
function createRefundLine(item, amountCents, reason) {
  const calculateReversal = (cents) =>
    calculateShare(cents, item.refundedCents + amountCents, item.paidCents) -
    calculateShare(cents, item.refundedCents, item.paidCents);
  return {
    itemId: item.id,
    amountCents,
    feeCents: calculateReversal(item.feeCents),
    // The gateway keeps its processing. The platform bears it unless the seller cancelled.
    processingCents: reason === 'seller-cancelled' ? 0 : calculateReversal(item.processingCents),
  };
}

/**
 * Takes back `itemIds` of a paid order, debits the ledger and queues the gateway refund. Items that
 * are already taken back are skipped. Returns the refunded cents.
 *
 * `reason` is 'buyer-cancelled', 'seller-cancelled', 'room-cancelled', 'admin' or 'chargeback'.
 */
export async function applyRefund(context, transaction, { orderId, itemIds, reason }) {
  const order = await transaction.require(`orders/${orderId}`);
  const orderItemIds = order.items.map(({ id }) => id);
  if (order.paidAt === null || !itemIds.every((id) => orderItemIds.includes(id))) {
    throw new OperationError('invalid-input', `itemIds are not paid items of orderId ${orderId}`);
  }

  const items = [];
  const lines = [];
  for (const item of order.items) {
    const amountCents = itemIds.includes(item.id)
      ? await products[order.type].revokeItem(context, transaction, order, item, reason)
      : null;
    if (amountCents > 0) lines.push(createRefundLine(item, amountCents, reason));
    items.push(
      amountCents === null
        ? item
        : { ...item, isRevoked: true, refundedCents: item.refundedCents + amountCents },
    );
  }
  transaction.update(`orders/${orderId}`, {
    items,
    refundedCents: sumCents(items, 'refundedCents'),
    status: items.every((item) => item.isRevoked) ? 'refunded' : 'paid',
  });

  const amountCents = sumCents(lines, 'amountCents');
  if (amountCents > 0) {
    const refundId = queueRefund(context, transaction, { order, amountCents, reason, lines });
    await recordRefund(context, transaction, { order, refundId, lines });
  }
  return amountCents;
}

/** `applyRefund` in a transaction of its own. */
export async function refundOrderItems(context, request) {
  const { sellerId } = await requireDocument(context, `orders/${request.orderId}`);
  return runSellerTransaction(context, sellerId, (transaction) =>
    applyRefund(context, transaction, request),
  );
}

import { getDisputeId } from '../../src/domain/disputes.js';
import { OperationError } from '../../src/domain/errors.js';
import { assertOwner } from '../access.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { applyRefund } from '../orders/refundOrderItems.js';
import { settleOrder } from '../orders/settleOrder.js';
import { recordAdminAction } from './recordAdminAction.js';
import { assertNotChargedBack, notifyBothParties } from './refundOrder.js';

/** While the dispute is open, payouts skip the order's earnings; see selectFrozenEntries. */
function openDispute(context, transaction, order, { source, category, description }) {
  transaction.set(`disputes/${getDisputeId(order.id, source)}`, {
    orderId: order.id,
    userId: order.userId,
    sellerId: order.sellerId,
    title: order.title,
    amountCents: order.totalCents - order.refundedCents,
    source,
    category,
    description,
    status: 'open',
    resolution: null,
    refundCents: 0,
    createdAt: context.clock.now(),
    resolvedAt: null,
  });
  notifyBothParties(context, transaction, order, { type: 'dispute-opened' });
}

export async function reportProblem(context, { orderId, ...report }) {
  const path = `orders/${orderId}`;
  const { sellerId } = assertOwner(context, await requireDocument(context, path), 'userId');
  await runSellerTransaction(context, sellerId, async (transaction) => {
    const order = await transaction.require(path);
    if (order.paidAt === null) {
      throw new OperationError('order-not-paid', `orderId ${orderId} has status ${order.status}`);
    }
    if (await transaction.get(`disputes/${getDisputeId(orderId, 'buyer')}`)) {
      throw new OperationError('problem-already-reported', `orderId ${orderId} has a dispute`);
    }
    openDispute(context, transaction, order, { ...report, source: 'buyer' });
  });
}

export async function recordChargeback(context, { reference: orderId, reason }) {
  // The chargeback's event can overtake that of the payment.
  const { sellerId } = await settleOrder(context, orderId);
  await runSellerTransaction(context, sellerId, async (transaction) => {
    const order = await transaction.require(`orders/${orderId}`);
    if (order.isChargedBack) return;
    transaction.update(`orders/${orderId}`, { isChargedBack: true });
    openDispute(context, transaction, order, {
      source: 'chargeback',
      category: 'other',
      description: reason,
    });
  });
}

function refundDisputedOrder(context, transaction, order, source) {
  if (source === 'buyer') assertNotChargedBack(order);
  // A late payment that was returned has no items to take back.
  if (order.paidAt === null) return 0;
  return applyRefund(context, transaction, {
    orderId: order.id,
    itemIds: order.items.map(({ id }) => id),
    reason: source === 'chargeback' ? 'chargeback' : 'admin',
  });
}

/**
 * With `shouldRefund`, the rest of the order is taken back and the seller is debited. After a
 * chargeback the buyer already has that money, so the gateway sends none.
 */
export async function resolveDispute(context, { disputeId, shouldRefund, reason }) {
  const targetPath = `disputes/${disputeId}`;
  const { sellerId } = await requireDocument(context, targetPath);
  await runSellerTransaction(context, sellerId, async (transaction) => {
    const { status, orderId, source } = await transaction.require(targetPath);
    if (status !== 'open') {
      throw new OperationError('dispute-resolved', `disputeId ${disputeId} has status ${status}`);
    }
    const order = await transaction.require(`orders/${orderId}`);
    const refundCents = shouldRefund
      ? await refundDisputedOrder(context, transaction, order, source)
      : 0;
    const newStatus = shouldRefund ? 'refunded' : 'dismissed';
    transaction.update(targetPath, {
      status: newStatus,
      resolution: reason,
      refundCents,
      resolvedAt: context.clock.now(),
    });
    const action = `dispute-${newStatus}`;
    notifyBothParties(context, transaction, order, {
      type: action,
      params: { reason, amountCents: refundCents },
    });
    recordAdminAction(context, transaction, {
      action,
      targetPath,
      reason,
      details: { refundCents },
    });
  });
}

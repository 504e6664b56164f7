import { OperationError } from '../../src/domain/errors.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { applyRefund } from '../orders/refundOrderItems.js';
import { recordAdminAction } from './recordAdminAction.js';

export function assertNotChargedBack(order) {
  if (order.isChargedBack) {
    throw new OperationError('order-charged-back', `orderId ${order.id} is charged back`);
  }
}

export function notifyBothParties(
  context,
  transaction,
  order,
  { type, sellerType = type, params = {} },
) {
  const recipients = [
    { userId: order.userId, type, path: `/purchases/${order.id}` },
    { userId: order.sellerId, type: sellerType, path: '/finance' },
  ];
  for (const recipient of recipients) {
    enqueueNotification(context, transaction, {
      ...recipient,
      params: { title: order.title, ...params },
    });
  }
}

export async function refundOrder(context, { orderId, itemIds, reason }) {
  const targetPath = `orders/${orderId}`;
  const { sellerId } = await requireDocument(context, targetPath);
  return runSellerTransaction(context, sellerId, async (transaction) => {
    const order = await transaction.require(targetPath);
    assertNotChargedBack(order);
    const refundCents = await applyRefund(context, transaction, {
      orderId,
      itemIds,
      reason: 'admin',
    });
    const isRepeat = order.items.every((item) => item.isRevoked || !itemIds.includes(item.id));
    if (isRepeat) return { refundCents };

    notifyBothParties(context, transaction, order, {
      type: 'order-cancelled-by-support',
      ...(refundCents > 0 && { sellerType: 'sale-refunded-by-support' }),
      params: { amountCents: refundCents, invoiceNumber: order.invoiceNumber },
    });
    const details = { itemIds, refundCents };
    recordAdminAction(context, transaction, {
      action: 'order-refunded',
      targetPath,
      reason,
      details,
    });
    return { refundCents };
  });
}

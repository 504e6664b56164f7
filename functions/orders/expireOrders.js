import { addMinutes } from 'date-fns/addMinutes';

import { readQuery, requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { runEachIndependently } from '../jobs/runEachIndependently.js';
import { createOrderPayment } from './createOrderPayment.js';
import { failOrder } from './failOrder.js';
import { settleOrder } from './settleOrder.js';

const BATCH_SIZE = 100;
const PAYMENT_POLL_MINUTES = 10;

async function expireOrder(context, { id: orderId, sellerId }) {
  // An unreachable gateway must not keep seats held; cancelOrderPayment settles the payment later.
  await settleOrder(context, orderId).catch((error) =>
    context.logger.error(`settleOrder failed for expiring orderId ${orderId}`, error),
  );
  await runSellerTransaction(context, sellerId, async (transaction) => {
    const { expiresAt } = await transaction.require(`orders/${orderId}`);
    if (expiresAt === null || expiresAt > context.clock.now()) return;
    await failOrder(context, transaction, { orderId, failureReason: 'expired' });
  });
}

/** Expires overdue orders, of one seller or of all, and returns their number. */
export async function expireOverdueOrders(context, { sellerId } = {}) {
  const orders = context.db.collection('orders');
  // Only an open order has an expiresAt.
  const overdueOrders = await readQuery(
    (sellerId ? orders.where('sellerId', '==', sellerId) : orders)
      .where('expiresAt', '<=', context.clock.now())
      .limit(BATCH_SIZE),
  );
  await runEachIndependently(overdueOrders, (order) => expireOrder(context, order));
  return overdueOrders.length;
}

/** Cancels a failed order's payment. A payment that can no longer be cancelled is settled. */
export async function cancelOrderPayment(context, { orderId }) {
  const order = await requireDocument(context, `orders/${orderId}`);
  if (order.status !== 'failed') return null;
  // Without a paymentRef, createOrder may still be creating the payment, or crashed after doing so.
  const paymentId = order.paymentRef ?? (await createOrderPayment(context, order)).id;
  const payment = await context.paymentGateway.cancelPayment({
    paymentId,
    idempotencyKey: `${orderId}_cancel`,
  });
  if (payment.status === 'succeeded') await settleOrder(context, orderId);
  return payment.status === 'processing'
    ? { runAt: addMinutes(context.clock.now(), PAYMENT_POLL_MINUTES) }
    : null;
}

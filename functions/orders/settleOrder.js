import { toLocalDate } from '../../src/domain/dates.js';
import { OperationError } from '../../src/domain/errors.js';
import { isOrderOpen } from '../../src/domain/orders.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { failOrder } from './failOrder.js';
import { markOrderPaid } from './markOrderPaid.js';
import { products } from './products/index.js';
import { queueRefund } from './queueRefund.js';
import { runOrderTransaction } from './runOrderTransaction.js';

/** The money of a settled order is accounted for: as a sale, or as the refund of a late payment. */
function isSettled(order) {
  return order.paidAt !== null || order.refundedCents > 0;
}

/** What a settlement reads, so that one request can fetch it. A path that is unused does no harm. */
function listSettlementPaths({ clock }, order) {
  const year = toLocalDate(clock.now(), order.timeZone).slice(0, 4);
  return [
    `orders/${order.id}`,
    `users/${order.sellerId}`,
    `verifications/${order.sellerId}`,
    `invoiceCounters/${order.sellerId}_${year}`,
    ...(products[order.type].listFulfillmentPaths?.(order) ?? []),
  ];
}

async function acceptPayment(context, transaction, orderId, payment) {
  const order = await transaction.require(`orders/${orderId}`);
  if (isSettled(order)) return order;
  const seller = await transaction.get(`users/${order.sellerId}`);
  if (!seller) {
    throw new OperationError('seller-unavailable', `sellerId ${order.sellerId} is deleted`);
  }
  if (order.status === 'failed') {
    if (order.failureReason !== 'expired' || seller.verificationStatus !== 'verified') {
      throw new OperationError(order.failureReason, `orderId ${order.id} cannot be reopened`);
    }
    await products[order.type].acquireHolds(context, transaction, order);
  }
  return markOrderPaid(context, transaction, order, payment.processingCents);
}

/** Refunds a payment for an order that cannot be delivered. The platform bears the processing. */
async function returnPayment(context, transaction, { orderId, failureReason, payment }) {
  const storedOrder = await transaction.require(`orders/${orderId}`);
  if (isSettled(storedOrder)) return storedOrder;
  const order = await failOrder(context, transaction, { orderId, failureReason });
  const changes = { refundedCents: order.totalCents, processingCents: payment.processingCents };
  transaction.update(`orders/${orderId}`, changes);
  queueRefund(context, transaction, {
    order,
    amountCents: order.totalCents,
    reason: 'late-payment',
    lines: [],
  });
  enqueueNotification(context, transaction, {
    userId: order.userId,
    type: 'payment-returned',
    params: { title: order.title, amountCents: order.totalCents },
    path: `/purchases/${orderId}`,
  });
  return { ...order, ...changes };
}

async function authorizeOrder(context, transaction, orderId) {
  const order = await transaction.require(`orders/${orderId}`);
  if (order.status === 'failed') {
    enqueueJob(context, transaction, 'cancelOrderPayment', { orderId });
  }
  if (order.status !== 'pending') return order;
  const expiresAt = await products[order.type].authorizeOrder(context, transaction, order);
  transaction.update(`orders/${orderId}`, { status: 'authorized', expiresAt });
  return { ...order, status: 'authorized', expiresAt };
}

/** Runs `accept`; if the product refuses the order, runs `refuse(transaction, errorCode)` instead. */
async function acceptOrRefuse(context, order, { paths = [], accept, refuse }) {
  try {
    return await runOrderTransaction(context, order, { paths, callback: accept });
  } catch (error) {
    if (!(error instanceof OperationError) || error.code === 'contention') throw error;
    return runSellerTransaction(context, order.sellerId, (transaction) =>
      refuse(transaction, error.code),
    );
  }
}

/**
 * Brings an order in line with its payment at the gateway, and returns the order. The app's
 * confirmation, the webhook and the expiry all end here, in any order and any number of times.
 */
export async function settleOrder(context, orderId) {
  const order = await requireDocument(context, `orders/${orderId}`);
  if (isSettled(order) || !order.paymentRef) return order;
  const payment = await context.paymentGateway.getPayment({ paymentId: order.paymentRef });
  const refuseOrder = (transaction, failureReason) =>
    failOrder(context, transaction, { orderId, failureReason });

  if (payment.status === 'succeeded') {
    return acceptOrRefuse(context, order, {
      paths: listSettlementPaths(context, order),
      accept: (transaction) => acceptPayment(context, transaction, orderId, payment),
      refuse: (transaction, failureReason) =>
        returnPayment(context, transaction, { orderId, failureReason, payment }),
    });
  }
  if (payment.status === 'authorized') {
    return acceptOrRefuse(context, order, {
      accept: (transaction) => authorizeOrder(context, transaction, orderId),
      refuse: refuseOrder,
    });
  }
  if (payment.status === 'cancelled' && isOrderOpen(order)) {
    return runSellerTransaction(context, order.sellerId, (transaction) =>
      refuseOrder(transaction, 'payment-failed'),
    );
  }
  return order;
}

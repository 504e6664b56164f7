import { OperationError } from '../../src/domain/errors.js';
import { readDocument } from '../firestore/documents.js';
import { deriveId } from '../firestore/ids.js';
import { getRateLimitPath, incrementHourlyCounter } from '../rateLimit.js';
import { buildOrder } from './buildOrder.js';
import { createOrderPayment } from './createOrderPayment.js';
import { expireOverdueOrders } from './expireOrders.js';
import { releaseOrder } from './failOrder.js';
import { markOrderPaid } from './markOrderPaid.js';
import { products } from './products/index.js';
import { runOrderTransaction } from './runOrderTransaction.js';
import { settleOrder } from './settleOrder.js';

// The refusals that an expired hold of another buyer can cause.
const HOLD_CONFLICT_CODES = ['sold-out', 'code-used-up', 'slot-unavailable'];

async function findReplacedOrder(context, transaction, request) {
  const orderId = await products[request.type].findReplacedOrderId?.(context, transaction, request);
  return orderId ? transaction.require(`orders/${orderId}`) : null;
}

/** Moves the holds of `replacedOrder` to `order`, and returns when the new holds expire. */
async function replaceOrder(context, transaction, replacedOrder, order) {
  const product = products[order.type];
  await releaseOrder(context, transaction, replacedOrder, 'replaced');
  await product.acquireHolds(context, transaction, order);
  await product.offerReleasedHolds?.(context, transaction, replacedOrder);
  // Otherwise repeated replacements could keep a seat from the waitlist for ever.
  const keepsOthersWaiting = await product.hasWaitlist?.(context, transaction, order);
  return keepsOthersWaiting ? replacedOrder.expiresAt : order.expiresAt;
}

async function holdOrder(context, transaction, request) {
  const product = products[request.type];
  const existingOrder = await transaction.get(`orders/${request.orderId}`);
  if (existingOrder) return existingOrder;
  await incrementHourlyCounter(context, transaction, 'orders');
  const seller = await transaction.get(`users/${request.sellerId}`);
  if (seller?.verificationStatus !== 'verified') {
    throw new OperationError('seller-unavailable', `sellerId ${request.sellerId} is not verified`);
  }

  const order = buildOrder(
    context,
    request,
    await product.priceOrder(context, transaction, request),
  );
  const replacedOrder = await findReplacedOrder(context, transaction, request);
  if (replacedOrder) {
    order.expiresAt = await replaceOrder(context, transaction, replacedOrder, order);
  } else {
    await product.acquireHolds(context, transaction, order);
  }

  if (order.totalCents === 0) return markOrderPaid(context, transaction, order, 0);
  transaction.set(`orders/${order.id}`, order);
  return order;
}

async function placeOrder(context, input) {
  const request = await products[input.type].prepareRequest(context, input);
  return runOrderTransaction(context, request, {
    paths: [
      `orders/${request.orderId}`,
      `users/${request.sellerId}`,
      getRateLimitPath(context, 'orders'),
      ...(request.preloadPaths ?? []),
    ],
    callback: (transaction) => holdOrder(context, transaction, request),
  });
}

async function findSellerId(context, { courseId, roomId }) {
  return roomId
    ? (await readDocument(context, `rooms/${roomId}`)).ownerId
    : (await readDocument(context, `courses/${courseId}`)).leaderId;
}

async function placeOrderAfterExpiry(context, input) {
  try {
    return await placeOrder(context, input);
  } catch (error) {
    if (!HOLD_CONFLICT_CODES.includes(error.code)) throw error;
    const sellerId = await findSellerId(context, input);
    if ((await expireOverdueOrders(context, { sellerId })) === 0) throw error;
    return placeOrder(context, input);
  }
}

export function summarizeOrder({ id, status, failureReason, totalCents, expiresAt, items }) {
  const itemIds = items.map((item) => item.id);
  return { orderId: id, status, failureReason, totalCents, expiresAt, itemIds };
}

/**
 * Holds what is ordered and creates its payment. The same `requestId` returns the same order. The
 * result has a `clientSecret` exactly if the buyer still has to pay.
 */
export async function createOrder(context, input) {
  const orderId = deriveId('order', context.userId, input.requestId);
  const order = await placeOrderAfterExpiry(context, { ...input, orderId });
  if (order.status !== 'pending') return { ...summarizeOrder(order), clientSecret: null };

  const payment = await createOrderPayment(context, order).catch((error) => {
    const message = `createOrderPayment failed for orderId ${orderId}`;
    context.logger.error(message, error);
    throw new OperationError('payments-unavailable', message);
  });
  if (payment.status !== 'open') {
    return { ...summarizeOrder(await settleOrder(context, orderId)), clientSecret: null };
  }
  return { ...summarizeOrder(order), clientSecret: payment.clientSecret };
}

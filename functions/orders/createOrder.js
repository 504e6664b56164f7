import { OperationError } from '../../src/domain/errors.js';
import { readDocument } from '../firestore/documents.js';
import { deriveId } from '../firestore/ids.js';
import { getRateLimitPath, incrementHourlyCounter } from '../rateLimit.js';
import { buildOrder } from './buildOrder.js';
import { expireOverdueOrders } from './expireOrders.js';
import { releaseOrder } from './failOrder.js';
import { markOrderPaid } from './markOrderPaid.js';
import { products } from './products/index.js';
import { runOrderTransaction } from './runOrderTransaction.js';
import { settleOrder } from './settleOrder.js';

// The refusals that an expired hold of another buyer can cause.
const HOLD_CONFLICT_CODES = ['sold-out', 'code-used-up', 'slot-unavailable'];

async function releaseReplacedOrder(context, transaction, request) {
  const orderId = await products[request.type].findReplacedOrderId?.(context, transaction, request);
  if (!orderId) return null;
  const order = await transaction.require(`orders/${orderId}`);
  return releaseOrder(context, transaction, order, 'replaced');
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
  const replacedOrder = await releaseReplacedOrder(context, transaction, request);
  await product.acquireHolds(context, transaction, order);
  if (replacedOrder) await product.offerReleasedHolds?.(context, transaction, replacedOrder);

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

async function createPayment(context, order) {
  try {
    return await context.paymentGateway.createPayment({
      amountCents: order.totalCents,
      captureMethod: order.captureMethod,
      reference: order.id,
      idempotencyKey: order.id,
    });
  } catch (error) {
    context.logger.error(`createPayment failed for orderId ${order.id}`, error);
    throw new OperationError(
      'payments-unavailable',
      `createPayment failed for orderId ${order.id}`,
    );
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

  const payment = await createPayment(context, order);
  if (!order.paymentRef) {
    await context.db.doc(`orders/${orderId}`).update({ paymentRef: payment.id });
  }
  if (payment.status !== 'open') {
    return { ...summarizeOrder(await settleOrder(context, orderId)), clientSecret: null };
  }
  return { ...summarizeOrder(order), clientSecret: payment.clientSecret };
}

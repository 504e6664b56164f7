import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

import { HOLD_MINUTES } from '../../src/domain/deadlines.js';
import { OperationError } from '../../src/domain/errors.js';
import { getOrderBookingStatus, isAwaitingAnswer } from '../../src/domain/roomBookings.js';
import { assertOwner, assertVerified } from '../access.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { failOrder } from '../orders/failOrder.js';
import { settleOrder } from '../orders/settleOrder.js';
import { assertSlotsFree } from './assertBookable.js';
import { writeActiveBookings } from './bookings.js';

export async function requireRoomOrder(context, orderId) {
  const order = await requireDocument(context, `orders/${orderId}`);
  if (order.type !== 'room') {
    throw new OperationError('invalid-input', `orderId ${orderId} has type ${order.type}`);
  }
  return order;
}

function createClosedError(order) {
  return new OperationError(
    'request-closed',
    `orderId ${order.id} has status ${order.status} and cannot be answered or withdrawn`,
  );
}

/** Holds the slots and queues the capture, so that it also happens if this process ends. */
async function holdRequest(context, transaction, orderId) {
  const order = await transaction.require(`orders/${orderId}`);
  if (order.acceptedAt !== null) return order;
  const acceptedAt = context.clock.now();
  if (!isAwaitingAnswer(order) || order.expiresAt <= acceptedAt) throw createClosedError(order);
  const course = await transaction.get(`courses/${order.courseId}`);
  if (!course || course.status === 'cancelled') {
    return failOrder(context, transaction, { orderId, failureReason: 'course-cancelled' });
  }
  await assertSlotsFree(transaction, order);

  // A request that is accepted just before its deadline must not expire during the capture.
  const expiresAt = max([order.expiresAt, addMinutes(acceptedAt, HOLD_MINUTES)]);
  const acceptedOrder = { ...order, acceptedAt, expiresAt };
  transaction.update(`orders/${orderId}`, { acceptedAt, expiresAt });
  await writeActiveBookings(context, transaction, acceptedOrder, 'held');
  enqueueJob(context, transaction, 'captureRoomPayment', { orderId });
  return acceptedOrder;
}

/** Captures the payment of an accepted request. `settleOrder` then confirms or releases its slots. */
export async function captureRoomPayment(context, { orderId }) {
  const { status, paymentRef } = await requireDocument(context, `orders/${orderId}`);
  if (status !== 'authorized') return;
  await context.paymentGateway.capturePayment({
    paymentId: paymentRef,
    idempotencyKey: `${orderId}_capture`,
  });
  await settleOrder(context, orderId);
}

/** Returns `{ status }`: 'confirmed', or 'held' while the gateway has not answered the capture. */
export async function acceptRoomRequest(context, { orderId }) {
  assertOwner(context, await requireRoomOrder(context, orderId), 'sellerId');
  assertVerified(context.user);
  await runSellerTransaction(context, context.userId, (transaction) =>
    holdRequest(context, transaction, orderId),
  );
  await captureRoomPayment(context, { orderId }).catch((error) =>
    context.logger.error(
      `captureRoomPayment failed for orderId ${orderId}; its job retries`,
      error,
    ),
  );

  const order = await requireDocument(context, `orders/${orderId}`);
  if (order.failureReason === 'payment-failed') {
    throw new OperationError('capture-failed', `payment of orderId ${orderId} was not captured`);
  }
  if (order.status === 'failed') throw createClosedError(order);
  return { status: getOrderBookingStatus(order) };
}

/** Fails an order that is neither accepted nor paid. A failed one stays as it is. */
function closeRequest(context, { id: orderId, sellerId }, failureReason) {
  return runSellerTransaction(context, sellerId, async (transaction) => {
    const order = await transaction.require(`orders/${orderId}`);
    if (order.status === 'failed') return;
    if (order.acceptedAt !== null || order.paidAt !== null) throw createClosedError(order);
    await failOrder(context, transaction, { orderId, failureReason });
  });
}

export async function declineRoomRequest(context, { orderId }) {
  const order = assertOwner(context, await requireRoomOrder(context, orderId), 'sellerId');
  if (order.requestedAt === null) throw createClosedError(order);
  await closeRequest(context, order, 'declined');
}

/** The renter takes back a request, or an order that is not paid yet. */
export async function withdrawRoomOrder(context, { orderId }) {
  const order = assertOwner(context, await requireRoomOrder(context, orderId), 'userId');
  await closeRequest(context, order, 'withdrawn');
}

export async function declineOverlappedRequest(context, { orderId }) {
  const { sellerId } = await requireDocument(context, `orders/${orderId}`);
  await runSellerTransaction(context, sellerId, async (transaction) => {
    // The overlapping booking may have been cancelled, and this request accepted, in the meantime.
    if ((await transaction.require(`orders/${orderId}`)).acceptedAt !== null) return;
    await failOrder(context, transaction, { orderId, failureReason: 'slot-unavailable' });
  });
}

import { isOrderOpen } from '../../src/domain/orders.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { products } from './products/index.js';

/** Fails an open order, releases its holds and queues the cancellation of its payment. */
export async function releaseOrder(context, transaction, openOrder, failureReason) {
  const changes = { status: 'failed', failureReason, expiresAt: null };
  const order = { ...openOrder, ...changes };
  transaction.update(`orders/${order.id}`, changes);
  await products[order.type].releaseHolds(context, transaction, order);
  enqueueJob(context, transaction, 'cancelOrderPayment', { orderId: order.id });
  return order;
}

/** Releases the order if it is open and offers what it held to others. Returns the order. */
export async function failOrder(context, transaction, { orderId, failureReason }) {
  const storedOrder = await transaction.require(`orders/${orderId}`);
  if (!isOrderOpen(storedOrder)) return storedOrder;
  const order = await releaseOrder(context, transaction, storedOrder, failureReason);
  await products[order.type].offerReleasedHolds?.(context, transaction, order);
  return order;
}

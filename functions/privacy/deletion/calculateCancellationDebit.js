import { calculateShare } from '../../../src/domain/money.js';
import { readDocuments } from '../../firestore/documents.js';

/** A pass is refunded for its unused visits, and anything else in full. */
function calculateTotalRefund(order, item, sale) {
  if (order.type !== 'pass') return item.paidCents;
  return calculateShare(item.paidCents, sale.refundedVisits + sale.visitsLeft, sale.visits);
}

/** The platform fee is reversed pro rata, and the seller bears the processing. */
function calculateItemDebit(order, sale) {
  const item = order.items.find(({ id }) => id === sale.id);
  if (item.paidCents === 0) return 0;
  const deductFee = (refundCents) =>
    refundCents - calculateShare(item.feeCents, refundCents, item.paidCents);
  return deductFee(calculateTotalRefund(order, item, sale)) - deductFee(item.refundedCents);
}

/**
 * Returns the cents by which the seller's balance falls if they cancel `sales`: tickets, room
 * bookings and pass purchases, each of which has the id of its order item.
 */
export async function calculateCancellationDebit(context, sales) {
  const orderPaths = new Set(sales.map(({ orderId }) => `orders/${orderId}`));
  const orders = await readDocuments(context, [...orderPaths]);
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  return sales.reduce(
    (total, sale) => total + calculateItemDebit(ordersById.get(sale.orderId), sale),
    0,
  );
}

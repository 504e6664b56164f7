import { OperationError } from '../../../src/domain/errors.js';
import { calculateShare } from '../../../src/domain/money.js';
import { calculatePassExpiry } from '../../../src/domain/passes.js';
import { summarizeCourse } from '../../courses/listings.js';
import { requireDocument } from '../../firestore/documents.js';
import { deriveId } from '../../firestore/ids.js';

export async function requirePublishedCourse(transaction, courseId) {
  const course = await transaction.require(`courses/${courseId}`);
  if (course.status !== 'published') {
    throw new OperationError(
      course.status === 'cancelled' ? 'course-cancelled' : 'not-found',
      `courseId ${courseId} is not published`,
    );
  }
  return course;
}

async function prepareRequest(context, input) {
  const { leaderId } = await requireDocument(context, `passes/${input.passId}`);
  return { ...input, sellerId: leaderId };
}

async function priceOrder(context, transaction, { orderId, passId }) {
  const { active, courseId, priceCents, visits, validDays } = await transaction.require(
    `passes/${passId}`,
  );
  if (!active) throw new OperationError('pass-unavailable', `passId ${passId} is not active`);
  const { title, timeZone } = await requirePublishedCourse(transaction, courseId);
  const item = { id: deriveId('pass', orderId), priceCents, visits, validDays };
  return { title, courseId, timeZone, passId, items: [item] };
}

async function fulfillOrder(context, transaction, order) {
  const course = await requirePublishedCourse(transaction, order.courseId);
  const pass = await transaction.require(`passes/${order.passId}`);
  const [{ id, visits, validDays, paidCents }] = order.items;
  transaction.update(`passes/${pass.id}`, { soldCount: pass.soldCount + 1 });
  transaction.set(`passPurchases/${id}`, {
    ...summarizeCourse(course),
    passId: pass.id,
    orderId: order.id,
    userId: order.userId,
    status: 'active',
    visits,
    visitsLeft: visits,
    refundedVisits: 0,
    refundReason: null,
    paidCents,
    purchasedAt: order.paidAt,
    expiresAt: calculatePassExpiry(order.paidAt, validDays, course.timeZone),
  });
  return order.items;
}

async function decrementSoldCount(transaction, passId) {
  // The deletion of a leader's account deletes their passes, and a chargeback can follow it.
  const pass = await transaction.get(`passes/${passId}`);
  if (pass) transaction.update(`passes/${passId}`, { soldCount: pass.soldCount - 1 });
}

/** Closes the pass and refunds its unused visits pro rata; a chargeback takes the whole price. */
async function revokeItem(context, transaction, order, item, reason) {
  const path = `passPurchases/${item.id}`;
  const passPurchase = await transaction.require(path);
  const refundedVisits = passPurchase.refundedVisits + passPurchase.visitsLeft;
  const totalRefundCents =
    reason === 'chargeback'
      ? item.paidCents
      : calculateShare(item.paidCents, refundedVisits, passPurchase.visits);
  const refundCents = Math.max(0, totalRefundCents - item.refundedCents);
  transaction.update(path, {
    status: 'refunded',
    visitsLeft: 0,
    refundedVisits,
    refundReason: passPurchase.refundReason ?? reason,
  });
  const completesFullRefund = refundCents > 0 && totalRefundCents === item.paidCents;
  if (completesFullRefund) await decrementSoldCount(transaction, order.passId);
  return passPurchase.status === 'refunded' && refundCents === 0 ? null : refundCents;
}

export const passProduct = {
  prepareRequest,
  priceOrder,
  acquireHolds: async () => {},
  releaseHolds: async () => {},
  fulfillOrder,
  revokeItem,
};

import { countSeatsLeft, isSessionOnSale } from '../../../src/domain/course.js';
import { OperationError } from '../../../src/domain/errors.js';
import { calculateDiscount } from '../../../src/domain/pricing.js';
import { assertFound, readDocuments } from '../../firestore/documents.js';
import { deriveId } from '../../firestore/ids.js';
import { assertCodeUsable, findDiscountCode } from '../../offers/discountCodes.js';
import { removeFromWaitlist } from '../../waitlist/leaveWaitlist.js';
import { offerFreeSeats } from '../../waitlist/offerFreeSeats.js';
import { assertSeatsLeft, holdSeats, releaseHeldSeats } from '../seats.js';
import { createAddressDigest } from '../sessionChanges.js';
import { requirePublishedCourse } from './passProduct.js';
import { redeemPassVisits } from './passVisits.js';
import { issueTickets, revokeTicket } from './tickets.js';

/** Points to the user's one pending ticket order for a course. */
export function getPendingOrderPath(userId, courseId) {
  return `pendingOrders/${userId}_${courseId}`;
}

function listSessionPaths({ sessionIds }) {
  return sessionIds.map((sessionId) => `sessions/${sessionId}`);
}

/** Refuses a sold-out session without a lock, unless the user may already hold some of its seats. */
async function prepareRequest(context, input) {
  const { courseId, quantity, code } = input;
  const paths = [
    `orders/${input.orderId}`,
    getPendingOrderPath(context.userId, courseId),
    `courses/${courseId}`,
    ...listSessionPaths(input),
  ];
  const [existingOrder, pendingOrder, course, ...sessions] = await readDocuments(context, paths);
  assertFound(course, `courses/${courseId}`);
  for (const session of existingOrder || pendingOrder ? [] : sessions.filter(Boolean)) {
    const isComparable = session.courseId === courseId && session.waitlistCount === 0;
    if (!isComparable || !isSessionOnSale(session, context.clock.now())) continue;
    const seatsLeft = countSeatsLeft(course, session);
    assertSeatsLeft({ sessionId: session.id, quantity, seatsLeft });
  }
  const sellerId = course.leaderId;
  const discountCode = code && (await findDiscountCode(context, { leaderId: sellerId, code }));
  return { ...input, sellerId, codeId: discountCode?.id ?? null, preloadPaths: paths };
}

async function findReplacedOrderId({ userId }, transaction, { courseId }) {
  return (await transaction.get(getPendingOrderPath(userId, courseId)))?.orderId;
}

async function priceOrder(context, transaction, request) {
  const { orderId, courseId, sessionIds, quantity, code, codeId, passPurchaseId } = request;
  const course = await requirePublishedCourse(transaction, courseId);
  const sessions = await transaction.requireAll(listSessionPaths(request));
  if (sessions.some((session) => session.courseId !== courseId)) {
    throw new OperationError('invalid-input', `sessionIds must belong to courseId ${courseId}`);
  }
  const priceCents = passPurchaseId ? 0 : course.priceCents;
  const items = sessions
    .sort((a, b) => a.start - b.start)
    .flatMap(({ id: sessionId, start, end }) =>
      Array.from({ length: quantity }, (_, index) => ({
        id: deriveId('ticket', orderId, sessionId, index),
        sessionId,
        start,
        end,
        seatNumber: index + 1,
        priceCents,
      })),
    );
  const discountCode = codeId && (await transaction.require(`discountCodes/${codeId}`));
  return {
    title: course.title,
    courseId,
    timeZone: course.timeZone,
    addressDigest: createAddressDigest(context, orderId, course),
    items,
    sessionIds,
    quantity,
    code,
    codeId,
    passPurchaseId,
    discountCents: calculateDiscount(items.length * priceCents, discountCode),
  };
}

async function acquireHolds(context, transaction, order) {
  const { userId, quantity, codeId, passPurchaseId } = order;
  const sessions = await transaction.requireAll(listSessionPaths(order));
  for (const sessionId of order.sessionIds) {
    await holdSeats(context, transaction, { sessionId, userId, quantity });
  }
  if (codeId) {
    const discountCode = await transaction.require(`discountCodes/${codeId}`);
    assertCodeUsable(context, discountCode, order.timeZone);
    transaction.update(`discountCodes/${codeId}`, { uses: discountCode.uses + 1 });
  }
  // An order with a pass is free and is fulfilled in this transaction, so visits are never released.
  if (passPurchaseId) {
    const visitCount = order.items.length;
    await redeemPassVisits(transaction, { passPurchaseId, userId, sessions, visitCount });
  }
  if (order.status === 'pending') {
    transaction.set(getPendingOrderPath(userId, order.courseId), { orderId: order.id, codeId });
  }
}

async function deletePendingOrderPointer(transaction, order) {
  const path = getPendingOrderPath(order.userId, order.courseId);
  if ((await transaction.get(path))?.orderId === order.id) transaction.delete(path);
}

async function releaseHolds(context, transaction, order) {
  const { userId, quantity, codeId } = order;
  await transaction.getAll(listSessionPaths(order));
  for (const sessionId of order.sessionIds) {
    await releaseHeldSeats(context, transaction, { sessionId, userId, quantity });
  }
  if (codeId) {
    const { uses } = await transaction.require(`discountCodes/${codeId}`);
    transaction.update(`discountCodes/${codeId}`, { uses: uses - 1 });
  }
  await deletePendingOrderPointer(transaction, order);
}

async function offerReleasedHolds(context, transaction, order) {
  for (const sessionId of order.sessionIds) await offerFreeSeats(context, transaction, sessionId);
}

async function hasWaitlist(context, transaction, order) {
  const sessions = await transaction.requireAll(listSessionPaths(order));
  return sessions.some(({ waitlistCount }) => waitlistCount > 0);
}

function listFulfillmentPaths(order) {
  const { userId, courseId } = order;
  return [`courses/${courseId}`, getPendingOrderPath(userId, courseId), ...listSessionPaths(order)];
}

async function fulfillOrder(context, transaction, order) {
  await deletePendingOrderPointer(transaction, order);
  for (const sessionId of order.sessionIds) {
    await removeFromWaitlist(context, transaction, { sessionId, userId: order.userId });
  }
  return issueTickets(context, transaction, order);
}

export const ticketProduct = {
  // Holding and fulfilling run no query, so concurrent orders can share a transaction.
  isBatchable: true,
  prepareRequest,
  findReplacedOrderId,
  priceOrder,
  acquireHolds,
  releaseHolds,
  offerReleasedHolds,
  hasWaitlist,
  listFulfillmentPaths,
  fulfillOrder,
  revokeItem: revokeTicket,
};

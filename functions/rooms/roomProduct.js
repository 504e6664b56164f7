import { getOrderBookingStatus, getRequestDeadline } from '../../src/domain/roomBookings.js';
import { assertAccess, assertVerified } from '../access.js';
import { requireDocument } from '../firestore/documents.js';
import { assertCourseNeedsSlots, assertSlotsFree } from './assertBookable.js';
import { releaseBookings, writeActiveBookings } from './bookings.js';
import { confirmBookings } from './confirmBookings.js';
import { findUnpaidOrderId, getCourseBookingsPath, readCourseEntries } from './courseBookings.js';
import { notifyAboutBookings } from './notifications.js';
import { listOccupancyPaths } from './occupancy.js';
import { priceRoomOrder } from './priceRoomOrder.js';
import { revokeBooking } from './revokeBooking.js';

const NOTIFICATIONS_BY_FAILURE_REASON = {
  declined: [{ recipient: 'renter', type: 'room-request-declined' }],
  'slot-unavailable': [{ recipient: 'renter', type: 'room-request-declined' }],
  'payment-failed': [
    { recipient: 'renter', type: 'room-payment-failed' },
    { recipient: 'provider', type: 'room-payment-failed' },
  ],
  'course-cancelled': [{ recipient: 'provider', type: 'room-request-withdrawn' }],
  withdrawn: [{ recipient: 'provider', type: 'room-request-withdrawn' }],
  expired: [
    { recipient: 'renter', type: 'room-request-expired' },
    { recipient: 'provider', type: 'room-request-missed' },
  ],
};

function listSubjectPaths({ roomId, courseId }) {
  return [`rooms/${roomId}`, `courses/${courseId}`, getCourseBookingsPath(courseId)];
}

async function prepareRequest(context, input) {
  assertAccess('leader', context);
  assertVerified(context.user);
  const { ownerId } = await requireDocument(context, `rooms/${input.roomId}`);
  return { ...input, sellerId: ownerId, preloadPaths: listSubjectPaths(input) };
}

async function findReplacedOrderId(context, transaction, { courseId }) {
  return findUnpaidOrderId(await readCourseEntries(context, transaction, courseId));
}

async function acquireHolds(context, transaction, order) {
  if (order.status === 'failed') await assertCourseNeedsSlots(context, transaction, order);
  await assertSlotsFree(transaction, order);
  await writeActiveBookings(context, transaction, order, 'held');
}

async function releaseHolds(context, transaction, order) {
  await releaseBookings(context, transaction, order, getOrderBookingStatus(order));
  if (order.requestedAt === null) return;
  for (const notification of NOTIFICATIONS_BY_FAILURE_REASON[order.failureReason] ?? []) {
    notifyAboutBookings(context, transaction, order, notification);
  }
}

async function authorizeOrder(context, transaction, order) {
  const now = context.clock.now();
  await assertSlotsFree(transaction, order);
  await writeActiveBookings(context, transaction, order, 'requested');
  transaction.update(`orders/${order.id}`, { requestedAt: now });
  notifyAboutBookings(context, transaction, order, {
    recipient: 'provider',
    type: 'room-requested',
  });
  return getRequestDeadline(order.items[0].start, now);
}

function listFulfillmentPaths(order) {
  return [...listSubjectPaths(order), ...listOccupancyPaths(order, order.items)];
}

export const roomProduct = {
  prepareRequest,
  findReplacedOrderId,
  priceOrder: priceRoomOrder,
  acquireHolds,
  releaseHolds,
  authorizeOrder,
  listFulfillmentPaths,
  fulfillOrder: confirmBookings,
  revokeItem: revokeBooking,
};

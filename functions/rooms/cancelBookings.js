import { OperationError } from '../../src/domain/errors.js';
import {
  calculateRentRefund,
  getBookingRole,
  isRentRefundable,
  listCancellableItems,
} from '../../src/domain/roomBookings.js';
import { assertOwner } from '../access.js';
import { applySessionCancellation } from '../courses/cancelSessions.js';
import { readScheduledSessions } from '../courses/listings.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { applyRefund } from '../orders/refundOrderItems.js';
import { markBookingCancelled } from './bookings.js';
import { notifyAboutBookings } from './notifications.js';
import { requireRoomOrder } from './requests.js';
import { enqueueSessionCancellation } from './revokeBooking.js';

/** Frees the slots of confirmed `items`, refunds what is refundable, and returns those cents. */
async function applyBookingCancellation(context, transaction, { order, items, cancellation }) {
  const { cancelledBy } = cancellation;
  const isRenter = cancelledBy === 'renter';
  for (const item of items) {
    await markBookingCancelled(context, transaction, { orderId: order.id, item, cancelledBy });
  }
  notifyAboutBookings(context, transaction, order, {
    recipient: isRenter ? 'provider' : 'renter',
    type: `room-cancelled-by-${cancelledBy}`,
    items,
  });
  return applyRefund(context, transaction, {
    orderId: order.id,
    itemIds: items.filter((item) => isRentRefundable(item, cancellation)).map(({ id }) => id),
    reason: isRenter ? 'buyer-cancelled' : 'seller-cancelled',
  });
}

/** Returns the items of `bookingIds`, without those that are already cancelled. */
function selectCancellableItems(order, bookingIds, now) {
  const openIds = bookingIds.filter((id) => !order.cancellations[id]);
  const items = listCancellableItems(order, now).filter(({ id }) => openIds.includes(id));
  if (items.length < openIds.length) {
    throw new OperationError(
      'booking-not-cancellable',
      `bookingIds must be confirmed, upcoming bookings of orderId ${order.id}`,
    );
  }
  return items;
}

/** The renter or the provider cancels. `expectedRefundCents` is the refund that the app showed. */
export async function cancelRoomBookings(context, { orderId, bookingIds, expectedRefundCents }) {
  const storedOrder = await requireRoomOrder(context, orderId);
  const cancelledBy = getBookingRole(storedOrder, context.userId);
  if (cancelledBy === 'provider') assertOwner(context, storedOrder, 'sellerId');

  return runSellerTransaction(context, storedOrder.sellerId, async (transaction) => {
    const order = await transaction.require(`orders/${orderId}`);
    const cancellation = { cancelledBy, cancelledAt: context.clock.now() };
    const items = selectCancellableItems(order, bookingIds, cancellation.cancelledAt);
    if (items.length === 0) return { refundCents: 0 };
    const refundCents = calculateRentRefund(items, cancellation);
    if (refundCents !== expectedRefundCents) {
      throw new OperationError(
        'rent-refund-changed',
        `refundCents ${refundCents} differs from expectedRefundCents ${expectedRefundCents}`,
        { refundCents },
      );
    }
    await applyBookingCancellation(context, transaction, { order, items, cancellation });
    enqueueSessionCancellation(context, transaction, order);
    return { refundCents };
  });
}

/** Cancels the booking of a cancelled session. The refund deadline applies to `cancelledAt`. */
export async function cancelSessionBooking(context, { roomBookingId, cancelledAt }) {
  const { orderId, providerId } = await requireDocument(context, `roomBookings/${roomBookingId}`);
  await runSellerTransaction(context, providerId, async (transaction) => {
    const order = await transaction.require(`orders/${orderId}`);
    if (order.cancellations[roomBookingId]) return;
    await applyBookingCancellation(context, transaction, {
      order,
      items: order.items.filter(({ id }) => id === roomBookingId),
      cancellation: { cancelledBy: 'renter', cancelledAt },
    });
  });
}

/** Cancels an order's upcoming bookings for its renter. The refund deadline applies to `cancelledAt`. */
export async function cancelRentedBookings(context, { id: orderId, sellerId }, cancelledAt) {
  await runSellerTransaction(context, sellerId, async (transaction) => {
    const order = await transaction.require(`orders/${orderId}`);
    const items = listCancellableItems(order, context.clock.now());
    if (items.length === 0) return;
    const cancellation = { cancelledBy: 'renter', cancelledAt };
    await applyBookingCancellation(context, transaction, { order, items, cancellation });
  });
}

function getSessionRefundReason(booking) {
  return booking.cancelledBy === 'renter' ? 'seller-cancelled' : 'room-cancelled';
}

/** Cancels every upcoming session of a course whose booking is cancelled. */
export async function cancelSessionsWithoutRoom(context, { courseId, leaderId }) {
  await runSellerTransaction(context, leaderId, async (transaction) => {
    const sessions = (await readScheduledSessions(context, transaction, courseId)).filter(
      ({ roomBookingId, end }) => roomBookingId !== null && end > context.clock.now(),
    );
    const bookings = await transaction.requireAll(
      sessions.map(({ roomBookingId }) => `roomBookings/${roomBookingId}`),
    );
    const sessionIdsByReason = new Map();
    bookings.forEach((booking, index) => {
      if (booking.status !== 'cancelled') return;
      const reason = getSessionRefundReason(booking);
      sessionIdsByReason.set(reason, [
        ...(sessionIdsByReason.get(reason) ?? []),
        sessions[index].id,
      ]);
    });
    for (const [reason, sessionIds] of sessionIdsByReason) {
      await applySessionCancellation(context, transaction, { courseId, sessionIds, reason });
    }
  });
}

import { canCancelTicket } from '../../../src/domain/deadlines.js';
import { isOrderOpen } from '../../../src/domain/orders.js';
import { canReturnPass } from '../../../src/domain/passes.js';
import {
  calculateRentRefund,
  getBookingRole,
  listCancellableItems,
} from '../../../src/domain/roomBookings.js';
import { cancelCourse } from '../../courses/cancelSessions.js';
import { runSellerTransaction } from '../../firestore/transactions.js';
import { failOrder } from '../../orders/failOrder.js';
import { applyRefund } from '../../orders/refundOrderItems.js';
import { cancelRoomBookings, cancelSessionBooking } from '../../rooms/cancelBookings.js';
import { leaveWaitlist } from '../../waitlist/leaveWaitlist.js';

function closeOrder(context, { id: orderId, sellerId }, failureReason) {
  return runSellerTransaction(context, sellerId, (transaction) =>
    failOrder(context, transaction, { orderId, failureReason }),
  );
}

async function withdrawPurchase(context, order) {
  if (isOrderOpen(order)) await closeOrder(context, order, 'withdrawn');
  // A late payment reopens an expired order, and is refunded for any other failureReason.
  if (order.failureReason === 'expired') {
    await context.db.doc(`orders/${order.id}`).update({ failureReason: 'withdrawn' });
  }
}

async function declineSale(context, order) {
  if (!isOrderOpen(order)) return;
  await closeOrder(context, order, order.type === 'room' ? 'declined' : 'seller-unavailable');
}

function refundPurchase(context, transaction, { id, orderId }) {
  return applyRefund(context, transaction, { orderId, itemIds: [id], reason: 'buyer-cancelled' });
}

function refundTicket(context, { id, leaderId }) {
  return runSellerTransaction(context, leaderId, async (transaction) => {
    const ticket = await transaction.require(`tickets/${id}`);
    if (!canCancelTicket(ticket, context.requestedAt)) return;
    const session = await transaction.require(`sessions/${ticket.sessionId}`);
    // The job of a cancelled session refunds the ticket, with the reason that decides who bears fees.
    if (session.status !== 'cancelled') await refundPurchase(context, transaction, ticket);
  });
}

function refundPass(context, { id, leaderId }) {
  return runSellerTransaction(context, leaderId, async (transaction) => {
    const passPurchase = await transaction.require(`passPurchases/${id}`);
    if (!canReturnPass(passPurchase, context.requestedAt)) return;
    await refundPurchase(context, transaction, passPurchase);
  });
}

async function cancelRentedRoom(context, { id, status, start }) {
  if (status !== 'confirmed' || start <= context.clock.now()) return;
  await cancelSessionBooking(context, { roomBookingId: id, cancelledAt: context.requestedAt });
}

async function cancelUpcomingBookings(context, order) {
  const cancelledAt = context.clock.now();
  const items = listCancellableItems(order, cancelledAt);
  if (items.length === 0) return;
  const cancelledBy = getBookingRole(order, context.userId);
  await cancelRoomBookings(context, {
    orderId: order.id,
    bookingIds: items.map(({ id }) => id),
    expectedRefundCents: calculateRentRefund(items, { cancelledBy, cancelledAt }),
  });
}

/**
 * The usual fees apply, and the usual deadlines as of `context.requestedAt`, so that a late job refunds
 * what the preview promised. Rented rooms precede courses, whose cancellation would cancel them as of
 * now. Tickets precede passes, because a pass can be returned only with all its visits.
 */
export const SETTLEMENT_STEPS = {
  withdrawPurchases: {
    collectionName: 'orders',
    userField: 'userId',
    filters: { paidAt: null },
    processDocument: withdrawPurchase,
  },
  declineSales: {
    collectionName: 'orders',
    userField: 'sellerId',
    filters: { paidAt: null },
    processDocument: declineSale,
  },
  cancelRentedRooms: {
    collectionName: 'roomBookings',
    userField: 'renterId',
    processDocument: cancelRentedRoom,
  },
  cancelCourses: {
    collectionName: 'courses',
    userField: 'leaderId',
    filters: { status: 'published' },
    processDocument: (context, course) => cancelCourse(context, { courseId: course.id }),
  },
  leaveWaitlists: {
    collectionName: 'waitlistEntries',
    userField: 'userId',
    processDocument: leaveWaitlist,
  },
  refundTickets: {
    collectionName: 'tickets',
    userField: 'holderId',
    filters: { status: 'valid', checkIn: 'none' },
    processDocument: refundTicket,
  },
  refundPasses: {
    collectionName: 'passPurchases',
    userField: 'userId',
    filters: { status: 'active' },
    processDocument: refundPass,
  },
  cancelRentedOutRooms: {
    collectionName: 'orders',
    userField: 'sellerId',
    filters: { type: 'room', status: 'paid' },
    processDocument: cancelUpcomingBookings,
  },
};

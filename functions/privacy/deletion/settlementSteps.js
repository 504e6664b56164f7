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
import { cancelTicket, returnPass } from '../../orders/buyerActions.js';
import { failOrder } from '../../orders/failOrder.js';
import { cancelRentedBookings, cancelRoomBookings } from '../../rooms/cancelBookings.js';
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

async function refundTicket(context, ticket) {
  if (!canCancelTicket(ticket, context.requestedAt)) return;
  await cancelTicket(context, { ticketId: ticket.id }, context.requestedAt);
}

async function refundPass(context, passPurchase) {
  if (!canReturnPass(passPurchase, context.requestedAt)) return;
  await returnPass(context, { passPurchaseId: passPurchase.id }, context.requestedAt);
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
    collectionName: 'orders',
    userField: 'userId',
    filters: { type: 'room', status: 'paid' },
    processDocument: (context, order) => cancelRentedBookings(context, order, context.requestedAt),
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

import { deriveId } from '../firestore/ids.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { markBookingCancelled } from './bookings.js';
import { notifyAboutBookings } from './notifications.js';

/** Sessions belong to the leader's seller transaction, which must not nest in the provider's. */
export function enqueueSessionCancellation(context, transaction, order) {
  enqueueJob(context, transaction, 'cancelSessionsWithoutRoom', {
    courseId: order.courseId,
    leaderId: order.userId,
  });
}

function notifyAboutSupportCancellation(context, transaction, order, item) {
  // `order` is the state before the refund, so all items of one refund derive the same id.
  const revokedCount = order.items.filter(({ isRevoked }) => isRevoked).length;
  for (const recipient of ['renter', 'provider']) {
    notifyAboutBookings(context, transaction, order, {
      id: deriveId('room-cancelled-by-support', order.id, revokedCount, recipient),
      type: 'room-cancelled-by-support',
      recipient,
      items: [item],
    });
  }
}

/**
 * Returns the rent to refund. Renters and providers cancel a booking before they refund it, so one
 * that is still confirmed here is taken back by an admin or a chargeback.
 */
export async function revokeBooking(context, transaction, order, item) {
  if (item.isRevoked) return null;
  if (!order.cancellations[item.id]) {
    const cancellation = { orderId: order.id, item, cancelledBy: 'support' };
    await markBookingCancelled(context, transaction, cancellation);
    enqueueSessionCancellation(context, transaction, order);
    notifyAboutSupportCancellation(context, transaction, order, item);
  }
  return item.paidCents;
}

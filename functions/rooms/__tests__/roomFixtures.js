import { callOperation, runDueJobs } from '../../../dev/factories/index.js';
import { listDocuments } from '../../../test/support/createTestContext.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the statuses of an order's bookings, earliest booking first. */
export async function listBookingStatuses(context, order) {
  const bookings = await listDocuments(context, 'roomBookings', { orderId: order.id });
  return bookings.sort((a, b) => a.start - b.start).map(({ status }) => status);
}

export async function getPaymentStatus(context, order) {
  return (await context.paymentGateway.getPayment({ paymentId: order.paymentRef })).status;
}

/** Runs the due jobs first, which deliver the notifications. */
export async function listRoomNotificationTypes(context, user) {
  await runDueJobs(context);
  const notifications = await listDocuments(context, 'notifications', { userId: user.id });
  return notifications
    .map(({ type }) => type)
    .filter((type) => type.startsWith('room-'))
    .sort();
}

export function cancelFirstBooking(context, user, order, expectedRefundCents) {
  return callOperation(context, user, 'cancelRoomBookings', {
    orderId: order.id,
    bookingIds: [order.items[0].id],
    expectedRefundCents,
  });
}

import { enqueueNotification } from '../notifications/enqueueNotification.js';

/**
 * Notifies `recipient` ('renter' or 'provider') about `items` of a room order. A booking of one's
 * own room notifies nobody. Notifications with the same `id` are delivered once.
 */
export function notifyAboutBookings(context, transaction, order, notification) {
  if (order.userId === order.sellerId) return;
  const { recipient, items = order.items, ...fields } = notification;
  enqueueNotification(context, transaction, {
    ...fields,
    userId: recipient === 'renter' ? order.userId : order.sellerId,
    params: {
      title: order.title,
      courseTitle: order.courseTitle,
      renterName: order.buyerName,
      providerName: order.sellerName,
      count: items.length,
      start: items[0].start.toISOString(),
      timeZone: order.timeZone,
    },
    path: `/room-booking/${order.id}`,
  });
}

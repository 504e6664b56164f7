import { readDocuments } from '../firestore/documents.js';
import { createPushPayload } from './createPushPayload.js';

async function deliverNotification(context, { notification, recipient, storedNotification }) {
  const { id, ...data } = notification;
  const reference = context.db.doc(`notifications/${id}`);
  if (!storedNotification) {
    await reference.set({
      ...data,
      isRead: false,
      isPushed: false,
      createdAt: context.clock.now(),
    });
  }
  await context.pushGateway.send(recipient.id, createPushPayload(notification, recipient.language));
  await reference.update({ isPushed: true });
}

/**
 * Stores and pushes each `{ id, userId, type, params, path }` that has not been delivered yet. A
 * push that is repeated after a crash has the same id, by which the PushGateway drops it.
 */
export async function deliverNotifications(context, notifications) {
  const [recipients, storedNotifications] = await Promise.all([
    readDocuments(
      context,
      notifications.map(({ userId }) => `users/${userId}`),
    ),
    readDocuments(
      context,
      notifications.map(({ id }) => `notifications/${id}`),
    ),
  ]);
  const deliveries = notifications
    .map((notification, index) => ({
      notification,
      recipient: recipients[index],
      storedNotification: storedNotifications[index],
    }))
    .filter(({ recipient, storedNotification }) => recipient && !storedNotification?.isPushed);
  await Promise.all(deliveries.map((delivery) => deliverNotification(context, delivery)));
}

import { GrpcStatus } from 'firebase-admin/firestore';

import { readDocuments } from '../firestore/documents.js';
import { runTransaction } from '../firestore/transactions.js';
import { enqueueNotification } from './enqueueNotification.js';
import { sendPush } from './sendPush.js';

async function readPendingDeliveries(context, notifications) {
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
  return notifications
    .map((notification, index) => ({
      notification,
      recipient: recipients[index],
      storedNotification: storedNotifications[index],
    }))
    .filter(({ recipient, storedNotification }) => recipient && !storedNotification?.isPushed);
}

/** Returns false if a concurrent delivery has stored the notification, and therefore pushes it. */
async function storeNotification({ db, clock }, { id, ...data }) {
  try {
    await db
      .doc(`notifications/${id}`)
      .create({ ...data, isRead: false, isPushed: false, createdAt: clock.now() });
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

async function storeAndPush(context, { notification, recipient, storedNotification }) {
  const shouldPush =
    storedNotification !== null || (await storeNotification(context, notification));
  if (!shouldPush) return;
  await sendPush(context, recipient, notification);
  await context.db.doc(`notifications/${notification.id}`).update({ isPushed: true });
}

/** The job for one notification. It throws on a failure, so that the job runner retries it. */
export async function sendNotification(context, notification) {
  const [delivery] = await readPendingDeliveries(context, [notification]);
  if (delivery) await storeAndPush(context, delivery);
}

/**
 * Stores and pushes each `{ id, userId, type, params, path }` that has not been delivered yet. A
 * push that is repeated after a crash has the same id, by which the PushGateway drops it. A failed
 * delivery becomes its own job, so that it cannot block the later pages of a fan-out.
 */
export async function deliverNotifications(context, notifications) {
  const deliveries = await readPendingDeliveries(context, notifications);
  const results = await Promise.allSettled(
    deliveries.map((delivery) => storeAndPush(context, delivery)),
  );
  const failedDeliveries = deliveries.filter((_, index) => results[index].status === 'rejected');
  if (failedDeliveries.length === 0) return;
  await runTransaction(context, (transaction) => {
    for (const { notification } of failedDeliveries) {
      enqueueNotification(context, transaction, notification);
    }
  });
}

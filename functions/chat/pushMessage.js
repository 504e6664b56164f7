import { readDocuments } from '../firestore/documents.js';
import { deriveId } from '../firestore/ids.js';
import { deliverNotifications } from '../notifications/deliverNotifications.js';
import { sendPush } from '../notifications/sendPush.js';
import { createPreview } from './inboxEntries.js';

function createNotification(message, entry) {
  return {
    // The messages of one broadcast share broadcastId, so a member of two courses is notified once.
    id: deriveId('message', message.broadcastId ?? message.id, entry.userId),
    userId: entry.userId,
    messageId: message.id,
    type: message.isBroadcast ? 'broadcast' : `${entry.type}-message`,
    params: {
      senderName: message.senderName,
      title: entry.title,
      preview: createPreview(message.body),
    },
    path: `/chat/${message.conversationId}`,
  };
}

async function sendPushes(context, notifications) {
  const users = await readDocuments(
    context,
    notifications.map(({ userId }) => `users/${userId}`),
  );
  // The Inbox already shows the message, so a failed push must not hold up the next page.
  const logFailure = (error) => context.logger.error('push of a chat message failed', error);
  await Promise.all(
    users.map(
      (user, index) => user && sendPush(context, user, notifications[index]).catch(logFailure),
    ),
  );
}

/** A broadcast overrides mute and is listed in Notifications. Any other message is only a push. */
export async function pushMessage(context, message, entries) {
  const notifications = entries
    .filter(({ userId }) => userId !== message.senderId)
    .filter(({ isMuted }) => message.isBroadcast || !isMuted)
    .map((entry) => createNotification(message, entry));
  if (message.isBroadcast) await deliverNotifications(context, notifications);
  else await sendPushes(context, notifications);
}

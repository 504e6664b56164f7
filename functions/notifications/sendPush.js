import { isPushEnabled } from '../../src/domain/notifications.js';
import { createPushPayload } from './createPushPayload.js';

/** Pushes in the language of `recipient`, a user document, unless they turned the topic off. */
export async function sendPush({ pushGateway }, recipient, notification) {
  if (!isPushEnabled(recipient, notification.type)) return;
  await pushGateway.send(recipient.id, createPushPayload(notification, recipient.language));
}

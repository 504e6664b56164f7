import { describeNotification } from '../../src/i18n/describeNotification.js';
import { getI18n } from '../i18n.js';

export function createPushPayload(notification, language) {
  const { id, path } = notification;
  return { id, ...describeNotification(getI18n(language), notification), path };
}

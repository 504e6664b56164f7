import { z } from 'zod';

import { createTextSchema, idSchema } from '../../src/domain/fields.js';
import { notificationPreferencesSchema } from '../../src/domain/notifications.js';
import { sendNotification } from './deliverNotifications.js';
import { markAllNotificationsRead, markNotificationRead } from './markRead.js';
import { removePushToken, saveNotificationPreferences, savePushToken } from './settings.js';

const MAX_PUSH_TOKEN_LENGTH = 1024;

const pushTokenSchema = z.object({ pushToken: createTextSchema(MAX_PUSH_TOKEN_LENGTH) });

export const operations = {
  markNotificationRead: {
    inputSchema: z.object({ notificationId: idSchema }),
    access: 'user',
    handler: markNotificationRead,
  },
  markAllNotificationsRead: {
    inputSchema: z.object({}),
    access: 'user',
    handler: markAllNotificationsRead,
  },
  saveNotificationPreferences: {
    inputSchema: notificationPreferencesSchema.partial(),
    access: 'user',
    handler: saveNotificationPreferences,
  },
  savePushToken: { inputSchema: pushTokenSchema, access: 'user', handler: savePushToken },
  removePushToken: { inputSchema: pushTokenSchema, access: 'guest', handler: removePushToken },
};

export const jobs = { sendNotification };

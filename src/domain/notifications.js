import { z } from 'zod';

export const notificationPreferencesSchema = z.object({
  newCourses: z.boolean(),
  messages: z.boolean(),
  reminders: z.boolean(),
});

const DEFAULT_PREFERENCES = { newCourses: true, messages: true, reminders: true };

// A type without a topic, such as a booking or money notice, cannot be turned off.
const TOPICS_BY_TYPE = {
  'new-course': 'newCourses',
  broadcast: 'messages',
  'course-message': 'messages',
  'direct-message': 'messages',
};

export function getNotificationPreferences(user) {
  return { ...DEFAULT_PREFERENCES, ...user?.notificationPreferences };
}

export function isPushEnabled(user, type) {
  const topic = TOPICS_BY_TYPE[type];
  return topic === undefined || getNotificationPreferences(user)[topic];
}

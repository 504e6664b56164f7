import * as Notifications from 'expo-notifications';
import { createSerialQueue } from './createSerialQueue.js';
import {
  getNotificationPermission,
  isReminder,
  REMINDER_KIND,
  requestNotificationPermission,
  subscribeToOpenedNotifications,
} from './notificationEvents.js';
import { selectUpcomingReminders } from './selectUpcomingReminders.js';

// Overlapping replacements would leave reminders from both lists scheduled.
const enqueueTask = createSerialQueue();

async function rescheduleReminders(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if ((await getNotificationPermission()) !== 'granted') return;

  for (const { id, title, body, date, path } of selectUpcomingReminders(reminders, new Date())) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { kind: REMINDER_KIND, path } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date },
    });
  }
}

export const localNotifications = {
  getPermission: getNotificationPermission,
  requestPermission: requestNotificationPermission,
  replaceReminders: (reminders) => enqueueTask(() => rescheduleReminders(reminders)),
  onOpen: (handler) => subscribeToOpenedNotifications(isReminder, handler),
};

import { addNotificationReceivedListener } from 'expo-notifications';
import {
  isReminder,
  requestNotificationPermission,
  subscribeToOpenedNotifications,
  toMessage,
} from './notificationEvents.js';

function isPush(notification) {
  return !isReminder(notification);
}

/** No push vendor is configured, so there is no token. A vendor adapter returns its token here. */
async function registerDevice() {
  await requestNotificationPermission();
  return null;
}

function onReceive(handler) {
  const subscription = addNotificationReceivedListener((notification) => {
    if (isPush(notification)) handler(toMessage(notification));
  });
  return () => subscription.remove();
}

export const pushGateway = {
  register: registerDevice,
  onReceive,
  onOpen: (handler) => subscribeToOpenedNotifications(isPush, handler),
};

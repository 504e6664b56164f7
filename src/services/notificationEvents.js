import * as Notifications from 'expo-notifications';

export const REMINDER_KIND = 'reminder';

export function isReminder(notification) {
  return notification.request.content.data?.kind === REMINDER_KIND;
}

export function toMessage(notification) {
  const { title, body, data } = notification.request.content;
  return { id: data?.id, title, body, path: data?.path ?? null };
}

export async function getNotificationPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report 'denied' before the first prompt, and after the first refusal.
  return !granted && canAskAgain ? 'undetermined' : status;
}

export async function requestNotificationPermission() {
  return (await Notifications.requestPermissionsAsync()).status;
}

/** Calls `handler` for each tapped notification that passes `isMatch`, also from a cold start. */
export function subscribeToOpenedNotifications(isMatch, handler) {
  let handledIdentifier = null;

  function handleResponse(response) {
    if (!response || !isMatch(response.notification)) return;
    // The launching tap can arrive both as the last response and through the listener.
    if (response.notification.request.identifier === handledIdentifier) return;
    handledIdentifier = response.notification.request.identifier;
    Notifications.clearLastNotificationResponse();
    handler(toMessage(response.notification));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** In the foreground the system shows only reminders; the app shows a push as a toast. */
export function configureForegroundNotifications() {
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => ({
      shouldShowBanner: isReminder(notification),
      shouldShowList: isReminder(notification),
      shouldPlaySound: isReminder(notification),
      shouldSetBadge: false,
    }),
  });
}

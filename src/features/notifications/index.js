export { NotificationsScreen } from './NotificationsScreen.js';
export { PushBackgroundTasks } from './PushBackgroundTasks.js';
export { useNotificationPermission, useRequestPushPermission } from './usePushRegistration.js';

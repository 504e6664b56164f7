export { NotificationsScreen } from './NotificationsScreen.js';
export { PushBackgroundTasks } from './PushBackgroundTasks.js';
export { useNotificationPermission } from './useNotificationPermission.js';
export { useRequestPushPermission } from './usePushRegistration.js';

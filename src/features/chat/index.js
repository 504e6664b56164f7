export { BlockedUsersScreen } from './BlockedUsersScreen.js';
export { BroadcastScreen } from './BroadcastScreen.js';
export { ChatBackgroundTasks } from './ChatBackgroundTasks.js';
export { ChatScreen } from './ChatScreen.js';
export { DirectChatScreen } from './DirectChatScreen.js';
export { InboxScreen } from './InboxScreen.js';
export { useUnreadChatCount } from './useUnreadChatCount.js';

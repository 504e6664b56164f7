import { useUnreadChatCount } from '../../features/chat/index.js';
import { AppTabs } from '../../features/shell/index.js';

export default function TabsLayout() {
  return <AppTabs badgeCounts={{ inbox: useUnreadChatCount() }} />;
}

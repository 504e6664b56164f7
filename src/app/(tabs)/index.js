import { useUnreadNotificationCount } from '../../api/notifications.js';
import { DiscoverScreen } from '../../features/discover/index.js';

export default function DiscoverRoute() {
  return <DiscoverScreen unreadNotificationCount={useUnreadNotificationCount()} />;
}

import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../api/index.js';
import { useServices } from '../../services/ServicesProvider.js';

/** Returns 'granted', 'denied' or 'undetermined', or undefined until the system has answered. */
export function useNotificationPermission() {
  const { localNotifications } = useServices();
  // Always stale, so that a change made in the system's settings is read on return to the app.
  return useQuery({
    queryKey: queryKeys.notifications('permission'),
    queryFn: () => localNotifications.getPermission(),
    staleTime: 0,
  }).data;
}

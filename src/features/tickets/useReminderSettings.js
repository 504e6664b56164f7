import { useQuery } from '@tanstack/react-query';

import { queryKeys, useSession } from '../../api/index.js';
import { useServices } from '../../services/ServicesProvider.js';

export function useReminderSettings() {
  const { localNotifications } = useServices();
  const { profile } = useSession();
  // Always stale, so that a change made in the system's settings is read on return to the app.
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.tickets('reminderPermission'),
    queryFn: () => localNotifications.getPermission(),
    staleTime: 0,
  });

  async function requestPermission() {
    const status = await localNotifications.requestPermission();
    await refetch();
    return status;
  }

  const isEnabled = profile?.notificationPreferences?.reminders !== false;
  return { isEnabled, permission, requestPermission };
}

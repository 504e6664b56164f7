import { useQueryClient } from '@tanstack/react-query';

import { queryKeys, useSession } from '../../api/index.js';
import { getNotificationPreferences } from '../../domain/notifications.js';
import { useServices } from '../../services/ServicesProvider.js';
import { useNotificationPermission } from '../notifications/index.js';

export function useReminderSettings() {
  const { localNotifications } = useServices();
  const { profile } = useSession();
  const queryClient = useQueryClient();
  const permission = useNotificationPermission();

  async function requestPermission() {
    const status = await localNotifications.requestPermission();
    await queryClient.invalidateQueries({ queryKey: queryKeys.notifications('permission') });
    return status;
  }

  const isEnabled = getNotificationPreferences(profile).reminders;
  return { isEnabled, permission, requestPermission };
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  callOperation,
  isConnectionError,
  queryKeys,
  useFirebase,
  useSession,
} from '../../api/index.js';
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

/** Returns `registerDevice()`, which shows the system's prompt if the user has not answered it. */
export function useRegisterDevice() {
  const { functions } = useFirebase();
  const { pushGateway, crashReporter } = useServices();
  const { profile } = useSession();
  const queryClient = useQueryClient();

  async function registerDevice() {
    const pushToken = await pushGateway.register();
    queryClient.invalidateQueries({ queryKey: queryKeys.notifications('permission') });
    queryClient.invalidateQueries({ queryKey: queryKeys.tickets('reminderPermission') });
    if (pushToken && pushToken !== profile?.pushToken) {
      await callOperation(functions, 'savePushToken', { pushToken });
    }
  }

  return useMutation({
    mutationFn: registerDevice,
    // The next launch registers again, so a failure needs no message.
    onError(error) {
      if (!isConnectionError(error)) crashReporter.captureError(error);
    },
  }).mutate;
}

/** Returns `requestPushPermission()`, for after a booking or a follow. It never asks twice. */
export function useRequestPushPermission() {
  const { localNotifications } = useServices();
  const registerDevice = useRegisterDevice();

  return async function requestPushPermission() {
    if ((await localNotifications.getPermission()) === 'undetermined') registerDevice();
  };
}

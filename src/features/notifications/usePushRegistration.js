import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  callOperation,
  isConnectionError,
  queryKeys,
  useFirebase,
  useSession,
} from '../../api/index.js';
import { useServices } from '../../services/ServicesProvider.js';

/**
 * Returns `registerDevice()`, which shows the system's prompt if the user has not answered it. For a
 * guest it removes the device's token, so that the last account's pushes no longer arrive here.
 */
export function useRegisterDevice() {
  const { functions } = useFirebase();
  const { pushGateway, crashReporter } = useServices();
  const { userId, profile } = useSession();
  const queryClient = useQueryClient();

  async function registerDevice() {
    const pushToken = await pushGateway.register();
    queryClient.invalidateQueries({ queryKey: queryKeys.notifications('permission') });
    if (!pushToken || pushToken === profile?.pushToken) return;
    const operationName = userId === null ? 'removePushToken' : 'savePushToken';
    await callOperation(functions, operationName, { pushToken });
  }

  return useMutation({
    mutationFn: registerDevice,
    // Runs calls in sequence: a guest's removal must not overtake the save after a sign-in.
    scope: { id: 'registerDevice' },
    // The next launch registers again, so a failure needs no message.
    onError(error) {
      if (!isConnectionError(error)) crashReporter.captureError(error);
    },
  }).mutate;
}

/** Returns `requestPushPermission()`, which asks after a booking or a follow if the system can. */
export function useRequestPushPermission() {
  const { localNotifications } = useServices();
  const registerDevice = useRegisterDevice();

  return async function requestPushPermission() {
    if ((await localNotifications.getPermission()) === 'undetermined') registerDevice();
  };
}

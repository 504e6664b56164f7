import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '../../api/index.js';
import { showToast } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { useNotificationPermission, useRegisterDevice } from './usePushRegistration.js';

/** Keeps the push token current, shows a received push as a toast, and opens a tapped one. */
export function PushBackgroundTasks() {
  const { pushGateway } = useServices();
  const router = useRouter();
  const pathname = usePathname();
  const { status, userId } = useSession();
  const permission = useNotificationPermission();
  const registerDevice = useRegisterDevice();

  const openSubject = useEffectEvent(({ path }) => {
    if (path !== pathname) router.push(path ?? '/notifications');
  });

  const showMessage = useEffectEvent(({ title, body, path }) => {
    // The open screen follows the server, and already shows what the push is about.
    if (path === pathname) return;
    const onPress = () => router.push(path ?? '/notifications');
    showToast(title, { tone: 'info', detail: body, onPress });
  });

  useEffect(() => pushGateway.onOpen((message) => openSubject(message)), [pushGateway]);
  useEffect(() => pushGateway.onReceive((message) => showMessage(message)), [pushGateway]);

  useEffect(() => {
    if (status === 'signed-in' && permission === 'granted') registerDevice();
  }, [status, userId, permission, registerDevice]);

  return null;
}

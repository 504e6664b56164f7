import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline, useSession } from '../../api/index.js';
import { useMarkNotificationRead } from '../../api/notifications.js';
import { showToast } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { useNotificationPermission } from './useNotificationPermission.js';
import { useRegisterDevice } from './usePushRegistration.js';

/** Keeps the push token current, shows a received push as a toast, and opens a tapped one. */
export function PushBackgroundTasks() {
  const { pushGateway } = useServices();
  const router = useRouter();
  const pathname = usePathname();
  const { status, userId } = useSession();
  const permission = useNotificationPermission();
  const isOnline = useIsOnline();
  const registerDevice = useRegisterDevice();
  const markRead = useMarkNotificationRead();

  const openSubject = useEffectEvent(({ id, path }) => {
    // A push has the id of its notification. A chat message has none, so the server finds nothing.
    if (id && userId) markRead(id);
    if (path !== pathname) router.push(path ?? '/notifications');
  });

  const showMessage = useEffectEvent((message) => {
    const { title, body, path } = message;
    // The open screen follows the server, and already shows what the push is about.
    if (path === pathname) return;
    showToast(title, { tone: 'info', detail: body, onPress: () => openSubject(message) });
  });

  useEffect(() => pushGateway.onOpen((message) => openSubject(message)), [pushGateway]);
  useEffect(() => pushGateway.onReceive((message) => showMessage(message)), [pushGateway]);

  useEffect(() => {
    const isSessionSettled = status === 'signed-in' || status === 'guest';
    if (isSessionSettled && permission === 'granted' && isOnline) registerDevice();
  }, [status, userId, permission, isOnline, registerDevice]);

  return null;
}

import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { queryKeys, useOperation } from '../../api/index.js';
import {
  useNotifications,
  useShowAsRead,
  useUnreadNotificationCount,
} from '../../api/notifications.js';
import {
  Banner,
  EmptyState,
  ListScreen,
  showToast,
  SkeletonRows,
  TextButton,
} from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';
import { useServices } from '../../services/ServicesProvider.js';
import { RequireAccount } from '../auth/index.js';
import { NotificationRow } from './NotificationRow.js';
import { useNotificationPermission } from './useNotificationPermission.js';

function renderNotification({ item }) {
  return <NotificationRow notification={item} />;
}

function MarkAllReadButton() {
  const { t, i18n } = useTranslation('notifications');
  const showAsRead = useShowAsRead();
  const markAllRead = useOperation('markAllNotificationsRead', {
    invalidates: [queryKeys.notifications('list')],
    onSuccess: () => showAsRead(() => true),
    onError: (error) => showToast(describeError(i18n, error), { tone: 'error' }),
  });
  return (
    <TextButton
      label={t('markAllRead')}
      disabled={markAllRead.isPending}
      onPress={() => markAllRead.mutate({})}
    />
  );
}

function PushDeniedBanner() {
  const { t } = useTranslation('notifications');
  const { externalApps } = useServices();
  if (useNotificationPermission() !== 'denied') return null;
  return (
    <Banner
      tone="neutral"
      icon={BellOff}
      message={t('pushDenied')}
      action={{
        label: t('common:actions.openSettings'),
        onPress: () => externalApps.openSettings(),
      }}
    />
  );
}

function NotificationList() {
  const { t } = useTranslation('notifications');
  const router = useRouter();
  const notifications = useNotifications();
  const unreadCount = useUnreadNotificationCount();

  return (
    <ListScreen
      title={t('title')}
      actions={unreadCount > 0 ? <MarkAllReadButton /> : null}
      query={notifications}
      renderItem={renderNotification}
      header={<PushDeniedBanner />}
      skeleton={<SkeletonRows count={6} leading="avatar" />}
      empty={
        <EmptyState
          icon={Bell}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('findCourses'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  return (
    <RequireAccount title={t('title')} message={t('guestMessage')}>
      <NotificationList />
    </RequireAccount>
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { useOperation, useSession } from '../../api/index.js';
import {
  Banner,
  ConnectionBanner,
  Panel,
  Screen,
  Section,
  showToast,
  SwitchRow,
  useIsOffline,
} from '../../components/index.js';
import { getNotificationPreferences } from '../../domain/notifications.js';
import { describeError } from '../../i18n/describeError.js';
import { useServices } from '../../services/ServicesProvider.js';
import { RequireAccount } from '../auth/index.js';
import { useNotificationPermission, useRequestPushPermission } from '../notifications/index.js';

const TOPICS = ['reminders', 'messages', 'newCourses'];

function PermissionBanner() {
  const { t } = useTranslation('account');
  const { externalApps } = useServices();
  const permission = useNotificationPermission();
  const requestPushPermission = useRequestPushPermission();

  if (permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <Banner
      tone={isDenied ? 'warning' : 'primary'}
      icon={BellOff}
      message={t(`preferences.${permission}.message`)}
      action={{
        label: t(`preferences.${permission}.action`),
        onPress: isDenied ? () => externalApps.openSettings() : requestPushPermission,
      }}
    />
  );
}

function TopicRow({ topic, disabled }) {
  const { t, i18n } = useTranslation('account');
  const { profile, refetchProfile } = useSession();
  const savePreferences = useOperation('saveNotificationPreferences', {
    // The mutation stays pending until the profile has the new value, so the switch moves once.
    onSuccess: () => refetchProfile(),
    onError: (error) => showToast(describeError(i18n, error), { tone: 'error' }),
  });
  const preferences = savePreferences.isPending
    ? savePreferences.variables
    : getNotificationPreferences(profile);

  return (
    <SwitchRow
      title={t(`preferences.topics.${topic}.title`)}
      subtitle={t(`preferences.topics.${topic}.subtitle`)}
      value={preferences[topic]}
      disabled={disabled}
      onChange={(value) => savePreferences.mutate({ [topic]: value })}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('account');
  const isOffline = useIsOffline();
  return (
    <RequireAccount title={t('preferences.title')}>
      <Screen
        title={t('preferences.title')}
        fallbackHref="/profile"
        banner={<ConnectionBanner offlineMessage={t('preferences.offline')} />}
      >
        {isOffline ? null : <PermissionBanner />}
        <Section>
          {TOPICS.map((topic) => (
            <TopicRow key={topic} topic={topic} disabled={isOffline} />
          ))}
        </Section>
        <Panel
          icon={Info}
          title={t('preferences.alwaysOn.title')}
          message={t('preferences.alwaysOn.message')}
        />
      </Screen>
    </RequireAccount>
  );
}

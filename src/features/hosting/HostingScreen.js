import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { queryKeys, useSession } from '../../api/index.js';
import { ConnectionBanner, ListRow, Screen, Section } from '../../components/index.js';
import { PendingRequestsSection } from '../roomBookings/index.js';
import { RequireSeller, VerificationNotice } from '../verification/index.js';
import { NextSessionSection } from './NextSessionSection.js';

const LINKS = [
  { name: 'courses', href: '/my-courses', icon: BookOpen, role: 'leader' },
  { name: 'offers', href: '/offers', icon: Tag, role: 'leader' },
  { name: 'bookings', href: '/my-bookings', icon: KeyRound, role: 'leader' },
  { name: 'rooms', href: '/my-rooms', icon: DoorOpen, role: 'provider' },
  { name: 'calendar', href: '/room-calendar', icon: CalendarDays, role: 'provider' },
  { name: 'finance', href: '/finance', icon: Wallet, role: null },
];

function HostingHome() {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  const queryClient = useQueryClient();
  const { roles } = useSession().profile;
  const links = LINKS.filter(({ role }) => role === null || roles.includes(role));

  function refreshSections() {
    const keys = [queryKeys.hosting('nextSessions'), queryKeys.roomBookings()];
    return Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  }

  return (
    <Screen
      tab
      title={t('auth:tabs.hosting')}
      banner={<ConnectionBanner offlineMessage={t('common:connection.offline')} />}
      onRefresh={refreshSections}
    >
      <VerificationNotice />
      {roles.includes('leader') ? <NextSessionSection /> : null}
      {roles.includes('provider') ? <PendingRequestsSection /> : null}
      <Section title={t('home.manage')}>
        {links.map(({ name, href, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`home.links.${name}.title`)}
            subtitle={t(`home.links.${name}.subtitle`)}
            onPress={() => router.push(href)}
          />
        ))}
      </Section>
    </Screen>
  );
}

export function HostingScreen() {
  const { t } = useTranslation('auth');
  return (
    <RequireSeller tab title={t('tabs.hosting')}>
      <HostingHome />
    </RequireSeller>
  );
}

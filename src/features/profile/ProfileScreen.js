import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { EmptyState, Screen } from '../../components/index.js';
import { DataSection } from '../account/index.js';
import { EmailVerificationNotice, RequireAccount } from '../auth/index.js';
import { AboutSection } from './AboutSection.js';
import { AccountSection } from './AccountSection.js';
import { ActivitySection } from './ActivitySection.js';
import { ProfileSummary } from './ProfileSummary.js';
import { SignOutButton } from './SignOutButton.js';

function GuestProfile() {
  const { t } = useTranslation('profile');
  const router = useRouter();
  return (
    <Screen tab title={t('auth:tabs.profile')}>
      <EmptyState
        artwork="dance"
        title={t('guestTitle')}
        message={t('auth:guest.message')}
        action={{ label: t('auth:guest.action'), onPress: () => router.navigate('/welcome') }}
      />
      <AboutSection />
    </Screen>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation('auth');
  const { status } = useSession();

  if (status === 'guest') return <GuestProfile />;
  return (
    <RequireAccount title={t('tabs.profile')}>
      <Screen tab title={t('tabs.profile')}>
        <ProfileSummary />
        <EmailVerificationNotice />
        <ActivitySection />
        <AccountSection />
        <DataSection />
        <AboutSection />
        <SignOutButton />
      </Screen>
    </RequireAccount>
  );
}

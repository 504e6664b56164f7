import { useRouter } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Presentation from 'lucide-react-native/icons/presentation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { ListRow, Section } from '../../components/index.js';
import { hasSellerRole } from '../../domain/profile.js';
import { VerificationBadge } from '../verification/index.js';
import { LanguageRow } from './LanguageRow.js';

export function AccountSection() {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const { profile } = useSession();

  return (
    <Section title={t('account')}>
      {hasSellerRole(profile) ? (
        <ListRow
          icon={ShieldCheck}
          title={t('verification:title')}
          trailing={<VerificationBadge status={profile.verificationStatus} />}
          chevron
          onPress={() => router.push('/verification')}
        />
      ) : (
        <ListRow
          icon={Presentation}
          title={t('startHosting.title')}
          subtitle={t('startHosting.subtitle')}
          onPress={() => router.push('/profile/edit')}
        />
      )}
      <LanguageRow />
      <ListRow
        icon={BellRing}
        title={t('account:preferences.title')}
        onPress={() => router.push('/notification-settings')}
      />
      <ListRow
        icon={UserX}
        title={t('links.blockedUsers')}
        onPress={() => router.push('/blocked-users')}
      />
    </Section>
  );
}

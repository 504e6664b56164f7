import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { EmptyState, Screen } from '../../components/index.js';
import { SELLER_ROLES } from '../../domain/profile.js';
import { RequireAccount } from '../auth/index.js';

function MissingRoleScreen({ title, tab, role }) {
  const { t } = useTranslation('verification');
  const router = useRouter();
  return (
    <Screen tab={tab} title={title}>
      <EmptyState
        artwork="workshops"
        title={t('missingRole.title')}
        message={t(`missingRole.${role ?? 'seller'}`)}
        action={{ label: t('missingRole.action'), onPress: () => router.push('/profile/edit') }}
      />
    </Screen>
  );
}

/** Renders `children`, a screen, for a user with `role` ('leader'), or by default any seller role. */
export function RequireSeller({ title, tab, role, children }) {
  const { t } = useTranslation('verification');
  const { profile } = useSession();
  const hasRole = (role ? [role] : SELLER_ROLES).some((name) => profile?.roles.includes(name));
  return (
    <RequireAccount title={title} message={t('guestMessage')} artwork="workshops">
      {hasRole ? children : <MissingRoleScreen title={title} tab={tab} role={role} />}
    </RequireAccount>
  );
}

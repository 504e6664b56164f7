import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { Banner } from '../../components/index.js';
import { STATUS_STYLES } from './statusStyles.js';

/** Renders nothing for a verified seller. */
export function VerificationNotice() {
  const { t } = useTranslation('verification');
  const router = useRouter();
  const { verificationStatus: status, verificationReason } = useSession().profile;

  if (status === 'verified') return null;
  return (
    <Banner
      {...STATUS_STYLES[status]}
      title={t(`statuses.${status}.title`)}
      message={verificationReason ?? t(`statuses.${status}.message`)}
      action={{
        label: t(status === 'none' ? 'notice.start' : 'notice.open'),
        onPress: () => router.push('/verification'),
      }}
    />
  );
}

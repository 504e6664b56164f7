import { useTranslation } from 'react-i18next';

import { RequireAccount } from '../../features/auth/index.js';
import { InboxScreen } from '../../features/chat/index.js';

export default function InboxRoute() {
  const { t } = useTranslation('chat');
  return (
    <RequireAccount title={t('inbox.title')} message={t('inbox.guestMessage')} artwork="cooking">
      <InboxScreen />
    </RequireAccount>
  );
}

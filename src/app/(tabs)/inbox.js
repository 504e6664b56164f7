import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/index.js';

export default function InboxRoute() {
  const { t } = useTranslation('auth');
  return <Screen tab title={t('tabs.inbox')} />;
}

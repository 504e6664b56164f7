import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/index.js';

export default function DiscoverRoute() {
  const { t } = useTranslation('auth');
  return <Screen tab title={t('tabs.discover')} />;
}

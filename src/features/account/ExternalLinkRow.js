import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, showToast } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';

export function ExternalLinkRow({ url, ...rowProps }) {
  const { t } = useTranslation('profile');
  const { externalApps } = useServices();

  async function openLink() {
    try {
      await externalApps.openUrl(url);
    } catch {
      // A phone without a mail app rejects a mailto URL.
      showToast(t('about.openFailed'), { tone: 'error' });
    }
  }

  return (
    <ListRow
      role="link"
      trailing={<Icon icon={ArrowUpRight} color="inputBorder" />}
      onPress={openLink}
      {...rowProps}
    />
  );
}

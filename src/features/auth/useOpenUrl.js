import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';

/** Returns `openUrl(url)`, which opens another app or shows a toast. */
export function useOpenUrl() {
  const { t } = useTranslation('profile');
  const { externalApps } = useServices();

  return async function openUrl(url) {
    try {
      await externalApps.openUrl(url);
    } catch {
      // A phone without a mail app rejects a mailto URL.
      showToast(t('about.openFailed'), { tone: 'error' });
    }
  };
}

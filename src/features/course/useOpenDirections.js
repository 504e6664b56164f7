import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';

/** Returns `openDirections({ lat, lng, label })`, which reports a failure in a toast. */
export function useOpenDirections() {
  const { t } = useTranslation('course');
  const { externalApps } = useServices();

  return async function openDirections(destination) {
    try {
      await externalApps.openDirections(destination);
    } catch {
      showToast(t('venue.noMapsApp'), { tone: 'error' });
    }
  };
}

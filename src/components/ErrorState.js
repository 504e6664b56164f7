import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { describeError } from '../i18n/describeError.js';
import { EmptyState } from './EmptyState.js';

const TITLE_KEYS = { offline: 'states.offlineTitle', 'not-found': 'states.notFoundTitle' };

export function ErrorState({ error, onRetry, title, style }) {
  const { t, i18n } = useTranslation();
  const isOffline = error?.code === 'offline';

  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={title ?? t(TITLE_KEYS[error?.code] ?? 'states.errorTitle')}
      message={isOffline ? t('states.offlineMessage') : describeError(i18n, error)}
      action={
        onRetry && { label: t('actions.retry'), variant: 'outline', onPress: () => onRetry() }
      }
      style={style}
    />
  );
}

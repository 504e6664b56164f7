import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { describeError } from '../i18n/describeError.js';
import { EmptyState } from './EmptyState.js';
import { useIsOffline } from './useIsOffline.js';

// The same request would fail again.
const PERMANENT_ERROR_CODES = ['forbidden', 'not-found'];

function describeState({ i18n, error, isDeviceOffline }) {
  if (error?.code === 'offline') {
    // A request to an unreachable server fails with the same code on a connected device.
    const cause = isDeviceOffline ? 'offline' : 'unreachable';
    return {
      icon: CloudOff,
      title: i18n.t(`states.${cause}Title`),
      message: i18n.t(`states.${cause}Message`),
    };
  }
  return {
    icon: CircleAlert,
    title: i18n.t(error?.code === 'not-found' ? 'states.notFoundTitle' : 'states.errorTitle'),
    message: describeError(i18n, error),
  };
}

export function ErrorState({ error, onRetry, title, style }) {
  const { t, i18n } = useTranslation();
  const isDeviceOffline = useIsOffline();
  const state = describeState({ i18n, error, isDeviceOffline });
  const canRetry = Boolean(onRetry) && !PERMANENT_ERROR_CODES.includes(error?.code);

  return (
    <EmptyState
      icon={state.icon}
      title={title ?? state.title}
      message={state.message}
      action={
        canRetry && { label: t('actions.retry'), variant: 'outline', onPress: () => onRetry() }
      }
      style={style}
    />
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner.js';
import { useIsOffline } from './useIsOffline.js';

const SLOW_FETCH_THRESHOLD_MS = 4000;

function useIsSlow(isFetching) {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isFetching) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_FETCH_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);

  return isSlow;
}

/** Explains why `query` shows cached data. Without a `query`, it only reports being offline. */
export function ConnectionBanner({ query, offlineMessage, style }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isSlow = useIsSlow(Boolean(query?.isRefetching));
  const bannerProps = { icon: CloudOff, style };

  // QueryContent covers a query without data.
  if (query && query.data === undefined) return null;
  if (isOffline) {
    const defaultMessage = t(query ? 'connection.offline' : 'errors.offline');
    return <Banner {...bannerProps} message={offlineMessage ?? defaultMessage} />;
  }
  if (isSlow) return <Banner {...bannerProps} message={t('connection.slow')} />;
  if (!query?.isRefetchError) return null;
  return (
    <Banner
      {...bannerProps}
      message={t('connection.failed')}
      action={{
        label: t('actions.retry'),
        disabled: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
}

import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Badge, Banner, ConnectionBanner, useIsOffline } from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

/** Says why the map shows no pins, old pins or only some. `onClearFilters` is optional. */
export function MapStatus({ query, onClearFilters }) {
  const { t, i18n } = useTranslation('discover');
  const isOffline = useIsOffline();

  if (isOffline || (query.isError && !query.isFetching)) {
    if (query.data) return <ConnectionBanner query={query} style={styles.banner} />;
    return (
      <Banner
        style={styles.banner}
        message={describeError(i18n, isOffline ? { code: 'offline' } : query.error)}
        action={{ label: t('common:actions.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  if (query.isFetching) {
    return (
      <>
        <ConnectionBanner query={query} style={styles.banner} />
        <ActivityIndicator
          color={colors.primary}
          aria-label={t('common:loading')}
          style={styles.spinner}
        />
      </>
    );
  }
  if (query.data?.hasMore) {
    return <Badge tone="overlay" icon={ZoomIn} label={t('map.zoomIn')} style={styles.hint} />;
  }
  if (query.data?.items.length !== 0) return null;
  return (
    <Banner
      tone="primary"
      title={t('empty.title')}
      message={t('map.empty')}
      action={onClearFilters && { label: t('empty.clearFilters'), onPress: onClearFilters }}
    />
  );
}

const styles = StyleSheet.create({
  // The warning tint is close to the map's ground colour.
  banner: { borderWidth: sizes.hairline, borderColor: colors.ochre },
  hint: { alignSelf: 'center' },
  spinner: {
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});

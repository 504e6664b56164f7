import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Skeleton, SkeletonGroup, useIsOffline } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { colors, spacing } from '../../theme/index.js';

export function PageSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="35%" height={20} />
      <Skeleton width="55%" />
      <Skeleton width="30%" height={32} style={styles.skeletonTitle} />
      <Skeleton height={48} />
      <Skeleton height={48} />
      <Skeleton width="45%" height={24} style={styles.skeletonTotal} />
    </SkeletonGroup>
  );
}

export function InvoicePdf({ source, onRefreshSource }) {
  const { t } = useTranslation('finance');
  const { PdfViewer } = useServices();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState('loading');

  // The ID token in the source may have expired.
  async function retryLoading() {
    await onRefreshSource();
    setStatus('loading');
  }

  if (status === 'failed') {
    return (
      <ErrorState
        title={t('invoices.loadFailed')}
        error={{ code: isOffline ? 'offline' : 'download-failed' }}
        onRetry={retryLoading}
      />
    );
  }
  return (
    <View style={styles.viewer}>
      <PdfViewer
        {...source}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' ? (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <PageSkeleton />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, marginHorizontal: -spacing.screen, backgroundColor: colors.surface },
  overlay: { paddingHorizontal: spacing.screen, backgroundColor: colors.background },
  skeleton: { paddingTop: spacing.xxl },
  skeletonTitle: { marginTop: spacing.huge },
  skeletonTotal: { alignSelf: 'flex-end' },
});

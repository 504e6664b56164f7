import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/index.js';
import { colors, radii, spacing } from '../../theme/index.js';

const QR_CODE_SIZE = 240;

export function TicketSkeleton() {
  return (
    <View style={styles.card}>
      <SkeletonGroup>
        <Skeleton width="40%" height={12} />
        <Skeleton width="45%" height={44} />
        <Skeleton width="85%" height={20} />
        <Skeleton width="65%" />
        <Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} style={styles.qrCode} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.sheet, backgroundColor: colors.background },
  qrCode: { alignSelf: 'center', marginVertical: spacing.xxxl },
});

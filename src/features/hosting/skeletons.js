import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/index.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

function CourseSummarySkeleton({ style }) {
  return (
    <View style={[styles.summary, style]}>
      <Skeleton width={76} height={76} radius={radii.card} />
      <View style={styles.lines}>
        <Skeleton width="40%" height={12} />
        <Skeleton width="85%" height={20} />
        <Skeleton width="60%" />
      </View>
    </View>
  );
}

export function NextSessionSkeleton() {
  return (
    <SkeletonGroup style={styles.card}>
      <CourseSummarySkeleton style={styles.reversed} />
      <Skeleton width="35%" />
      <Skeleton height={6} />
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
    </SkeletonGroup>
  );
}

export function CourseHeaderSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="25%" height={12} />
      <Skeleton width="80%" height={32} />
      <CourseSummarySkeleton />
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  reversed: { flexDirection: 'row-reverse' },
  lines: { flex: 1, gap: spacing.sm },
});

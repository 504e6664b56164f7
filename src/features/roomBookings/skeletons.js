import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/index.js';
import { radii, spacing } from '../../theme/index.js';

const ENTRY_HEIGHTS = [96, 64, 96];

export function CalendarSkeleton() {
  return (
    <SkeletonGroup>
      {ENTRY_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.entryRow}>
          <Skeleton width={36} height={12} />
          <Skeleton width="auto" height={height} radius={radii.control} style={styles.entry} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function BookingSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="80%" height={16} />
      <Skeleton width={88} height={24} />
      <Skeleton width="60%" height={16} />
      <Skeleton width="70%" height={16} />
      <Skeleton width="55%" height={16} />
      <Skeleton height={112} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  entryRow: { flexDirection: 'row', gap: spacing.md },
  entry: { flex: 1 },
});

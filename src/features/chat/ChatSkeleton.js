import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/index.js';
import { radii, spacing } from '../../theme/index.js';

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="70%" height={68} radius={radii.sheet} />
      <Skeleton width="45%" height={44} radius={radii.sheet} />
      <Skeleton width="60%" height={44} radius={radii.sheet} style={styles.own} />
      <Skeleton width="75%" height={68} radius={radii.sheet} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, justifyContent: 'flex-end', paddingBottom: spacing.md },
  own: { alignSelf: 'flex-end' },
});

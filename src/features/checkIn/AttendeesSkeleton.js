import { Skeleton, SkeletonGroup, SkeletonRows } from '../../components/index.js';
import { radii, sizes } from '../../theme/index.js';

export function AttendeesSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Skeleton width="45%" height={36} />
        <Skeleton height={6} />
        <Skeleton height={sizes.touchTarget} radius={radii.control} />
        <Skeleton height={sizes.touchTarget} radius={radii.pill} />
      </SkeletonGroup>
      <SkeletonRows leading="avatar" count={4} />
    </>
  );
}

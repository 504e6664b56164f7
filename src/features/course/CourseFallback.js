import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from '../../components/index.js';
import { spacing } from '../../theme/index.js';

function CourseSkeleton() {
  return (
    <Screen edgeToEdge padded={false}>
      <SkeletonGroup>
        <Skeleton height="auto" radius={0} style={styles.photo} />
        <View style={styles.text}>
          <Skeleton width="35%" height={12} />
          <Skeleton width="85%" height={32} />
          <Skeleton width="55%" />
        </View>
      </SkeletonGroup>
      <SkeletonRows count={4} leading="avatar" style={styles.rows} />
    </Screen>
  );
}

/** The screen of a `courseQuery` that has no course, or one that an admin removed. */
export function CourseFallback({ courseQuery: { data, error, isFetching, refetch } }) {
  const { t } = useTranslation('course');
  const router = useRouter();

  // The rules refuse another leader's draft.
  if (data === null || data?.isRemoved || error?.code === 'forbidden') {
    return (
      <Screen>
        <EmptyState
          icon={SearchX}
          title={t('unknown.title')}
          message={t('unknown.message')}
          action={{ label: t('findCourses'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }
  if (!error || isFetching) return <CourseSkeleton />;
  return (
    <Screen>
      <ErrorState error={error} onRetry={refetch} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
  text: { gap: spacing.md, paddingHorizontal: spacing.screen },
  rows: { paddingHorizontal: spacing.screen },
});

import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../api/index.js';
import {
  EmptyState,
  ListRow,
  ListScreen,
  SkeletonCards,
  TextButton,
} from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { RequireAccount } from '../auth/index.js';
import { CourseCard } from '../discover/index.js';
import { HeartButton } from './HeartButton.js';
import { useSavedCourses, useSetCourseSaved } from './useSavedCourses.js';

const SavedCourse = memo(function SavedCourse({ entry: { courseId, status, listing } }) {
  const { t } = useTranslation('sharing');
  const { userId } = useSession();
  const setCourseSaved = useSetCourseSaved();
  const removeCourse = () => setCourseSaved({ userId, courseId, isSaved: false });
  const notice = status === 'scheduled' ? null : t(`saved.statuses.${status}`);

  if (!listing) {
    const button = <TextButton label={t('common:actions.remove')} onPress={removeCourse} />;
    return <ListRow title={notice} trailing={button} divider={false} />;
  }
  return (
    <View>
      <CourseCard listing={listing} notice={notice} />
      <HeartButton
        isSaved
        label={t('saved.removeCourse', { title: listing.title })}
        onPress={removeCourse}
        style={styles.heart}
      />
    </View>
  );
});

function renderEntry({ item }) {
  return <SavedCourse entry={item} />;
}

function SavedCourseList() {
  const { t } = useTranslation('sharing');
  const router = useRouter();
  const savedCourses = useSavedCourses();

  return (
    <ListScreen
      title={t('saved.title')}
      fallbackHref="/profile"
      query={savedCourses}
      renderItem={renderEntry}
      separator="space"
      skeleton={<SkeletonCards />}
      empty={
        <EmptyState
          icon={Heart}
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
          action={{ label: t('saved.emptyAction'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}

export function SavedCoursesScreen() {
  const { t } = useTranslation('sharing');
  return (
    <RequireAccount title={t('saved.title')} message={t('saved.guestMessage')}>
      <SavedCourseList />
    </RequireAccount>
  );
}

const styles = StyleSheet.create({
  heart: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});

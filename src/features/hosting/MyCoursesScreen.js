import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNextCourseSession, useOwnCourses } from '../../api/hosting.js';
import { Button, EmptyState, ListRow, ListScreen, SkeletonRows } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { RequireSeller } from '../verification/index.js';
import { CourseThumbnail } from './CourseThumbnail.js';
import { CourseStatusBadge } from './CourseStatusBadge.js';
import { describeSchedule } from './describeSchedule.js';
import { describeSeats } from './describeSeats.js';

const CourseRow = memo(function CourseRow({ course }) {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  const format = useFormat();
  const { data: nextSession } = useNextCourseSession(course);

  function describeDates() {
    if (course.status !== 'published' || !nextSession)
      return describeSchedule(format, course.schedule);
    const day = format.formatRelativeDay(nextSession.start, course.timeZone);
    const time = format.formatTime(nextSession.start, course.timeZone);
    return `${day}, ${time}\n${describeSeats(t, course, nextSession)}`;
  }

  return (
    <ListRow
      leading={<CourseThumbnail course={course} />}
      title={course.title}
      subtitle={describeDates()}
      numberOfLines={2}
      onPress={() => router.push(`/my-courses/${course.id}`)}
    >
      <CourseStatusBadge course={course} nextSession={nextSession} style={styles.badge} />
    </ListRow>
  );
});

function renderCourse({ item }) {
  return <CourseRow course={item} />;
}

function CourseList() {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  const courses = useOwnCourses();

  return (
    <ListScreen
      title={t('courses.title')}
      fallbackHref="/hosting"
      query={courses}
      renderItem={renderCourse}
      skeleton={<SkeletonRows leading="cover" />}
      empty={<EmptyState title={t('courses.emptyTitle')} message={t('courses.emptyMessage')} />}
      footer={
        <Button
          icon={Plus}
          label={t('courses.create')}
          onPress={() => router.push('/course-editor')}
        />
      }
    />
  );
}

export function MyCoursesScreen() {
  const { t } = useTranslation('hosting');
  return (
    <RequireSeller role="leader" title={t('courses.title')}>
      <CourseList />
    </RequireSeller>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});

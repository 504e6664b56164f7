import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCourse } from '../../api/courses.js';
import { useSession } from '../../api/index.js';
import { usePublicProfile } from '../../api/publicProfiles.js';
import { Banner, Button, ConnectionBanner, Screen, SkeletonRows } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { ReportButton } from '../moderation/index.js';
import { CourseReviews } from '../reviews/index.js';
import { SaveCourseButton, ShareCourseButton } from '../sharing/index.js';
import { FollowButton } from '../social/index.js';
import { JoinWaitlistSheet } from '../waitlist/index.js';
import { BookingBar } from './BookingBar.js';
import { CourseDates } from './CourseDates.js';
import { CourseDescription } from './CourseDescription.js';
import { CourseFallback } from './CourseFallback.js';
import { CourseHeader, CoursePhotos } from './CourseHeader.js';
import { CoursePasses } from './CoursePasses.js';
import { CourseVenue } from './CourseVenue.js';
import { LeaderCard } from './LeaderCard.js';
import { useCourseBooking } from './useCourseBooking.js';

const SALES_STATE_TONES = { cancelled: 'warning', paused: 'warning', own: 'primary' };

export function CourseScreen() {
  const { t } = useTranslation('course');
  const router = useRouter();
  const { courseId, sessionId: preferredSessionId } = useLocalSearchParams();
  const { userId } = useSession();
  const courseQuery = useCourse(courseId);
  const course = courseQuery.data;
  const leaderQuery = usePublicProfile(course?.leaderId);
  const leader = leaderQuery.data;
  const booking = useCourseBooking({ courseId, course, leader, preferredSessionId });
  const { salesState, sessions, sessionsQuery } = booking;

  if (!course || course.isRemoved) return <CourseFallback courseQuery={courseQuery} />;
  const isPublished = course.status === 'published';
  const isOwn = course.leaderId === userId;

  function renderFooter() {
    if (salesState === 'own') {
      return <Button label={t('manage')} onPress={() => router.push(`/my-courses/${courseId}`)} />;
    }
    if (salesState === 'open' && sessionsQuery.data === undefined) return null;
    if (salesState !== 'open' || sessions.length === 0) {
      return <Button label={t('findCourses')} onPress={() => router.dismissTo('/')} />;
    }
    return (
      <BookingBar
        course={course}
        selection={booking.selection}
        onBook={booking.bookSelectedSessions}
      />
    );
  }

  const actions = (
    <>
      <SaveCourseButton courseId={courseId} />
      {isPublished ? <ShareCourseButton course={course} /> : null}
    </>
  );

  return (
    <Screen
      edgeToEdge
      padded={false}
      actions={course.status === 'draft' ? null : actions}
      footer={renderFooter()}
      onRefresh={() =>
        Promise.all([courseQuery.refetch(), sessionsQuery.refetch(), leaderQuery.refetch()])
      }
    >
      <CoursePhotos course={course} />
      <View style={styles.content}>
        <ConnectionBanner query={courseQuery} />
        <CourseHeader course={course} nextSession={sessions[0]} />
        {salesState === 'open' ? null : (
          <Banner
            tone={SALES_STATE_TONES[salesState]}
            title={t(`salesStates.${salesState}.title`)}
            message={t(`salesStates.${salesState}.message`)}
          />
        )}
        {leaderQuery.isLoading ? <SkeletonRows count={1} leading="avatar" /> : null}
        {leader ? (
          <LeaderCard
            leader={leader}
            action={isOwn ? null : <FollowButton leader={leader} />}
            onPress={() => router.push(`/leader/${leader.id}`)}
          />
        ) : null}
        {isPublished ? <CourseDates course={course} booking={booking} /> : null}
        {isPublished && sessions.length > 0 ? (
          <CoursePasses course={course} onBuy={salesState === 'open' ? booking.buyPass : null} />
        ) : null}
        <CourseDescription description={course.description} />
        <CourseVenue course={course} />
        {course.status === 'draft' ? null : <CourseReviews course={course} />}
        {isOwn ? null : <ReportButton targetType="course" targetId={courseId} />}
      </View>
      {booking.waitlistSession ? (
        <JoinWaitlistSheet
          course={course}
          session={booking.waitlistSession}
          onClose={booking.closeWaitlistSheet}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});

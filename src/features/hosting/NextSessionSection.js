import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCourse } from '../../api/courses.js';
import { useNextSessions } from '../../api/hosting.js';
import {
  Button,
  ErrorBanner,
  ListRow,
  Panel,
  Section,
  useCurrentTime,
} from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { describeSeats } from './describeSeats.js';
import { NextSessionCard } from './NextSessionCard.js';
import { NextSessionSkeleton } from './skeletons.js';

function FollowingSessionRow({ session, now }) {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  const { formatRelativeDay, formatTime } = useFormat();
  const { data: course } = useCourse(session.courseId);

  if (!course) return null;
  const day = formatRelativeDay(session.start, course.timeZone, now);
  return (
    <ListRow
      eyebrow={t('home.following', { day, time: formatTime(session.start, course.timeZone) })}
      title={course.title}
      subtitle={describeSeats(t, course, session)}
      numberOfLines={2}
      onPress={() => router.push(`/attendees/${session.id}`)}
    />
  );
}

function NoSessionsPanel() {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  return (
    <Panel
      icon={CalendarPlus}
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
      style={styles.emptyPanel}
    >
      <Button compact label={t('courses.create')} onPress={() => router.push('/course-editor')} />
    </Panel>
  );
}

function SectionFallback({ query }) {
  const { t } = useTranslation();
  if (query.isError && !query.isFetching) {
    const action = { label: t('actions.retry'), onPress: () => query.refetch() };
    return <ErrorBanner error={query.error} action={action} />;
  }
  return <NextSessionSkeleton />;
}

export function NextSessionSection() {
  const now = useCurrentTime();
  const sessions = useNextSessions();
  const [nextSession, followingSession] = sessions.data?.filter(({ end }) => end > now) ?? [];
  const course = useCourse(nextSession?.courseId);

  if (!sessions.data) return <SectionFallback query={sessions} />;
  if (!nextSession) return <NoSessionsPanel />;
  if (!course.data) return <SectionFallback query={course} />;
  return (
    <Section>
      <NextSessionCard course={course.data} session={nextSession} now={now} />
      {followingSession ? <FollowingSessionRow session={followingSession} now={now} /> : null}
    </Section>
  );
}

const styles = StyleSheet.create({ emptyPanel: { gap: spacing.lg } });

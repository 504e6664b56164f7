import { useLocalSearchParams } from 'expo-router';

import { useLeaderSession, useSessionTickets } from '../../api/attendees.js';
import { useCourse } from '../../api/courses.js';
import { useSession } from '../../api/index.js';
import { ErrorState, QueryContent, Screen } from '../../components/index.js';
import { RequireAccount } from '../auth/index.js';
import { AttendeesSkeleton } from './AttendeesSkeleton.js';

function SessionQueries({ title, content: Content }) {
  const { sessionId } = useLocalSearchParams();
  const { userId } = useSession();
  const sessionQuery = useLeaderSession(sessionId);
  const ticketsQuery = useSessionTickets(sessionId);
  const session = sessionQuery.data;
  const isOwner = session?.leaderId === userId;
  // Tickets repeat the course's title and time zone, so only an empty list needs the course.
  const courseQuery = useCourse(isOwner && ticketsQuery.data?.length === 0 && session.courseId);
  const course = ticketsQuery.data?.[0] ?? courseQuery.data;

  if (isOwner && course) {
    return (
      <Content
        session={session}
        title={course.title}
        timeZone={course.timeZone}
        ticketsQuery={ticketsQuery}
      />
    );
  }

  const queries = isOwner ? [ticketsQuery, courseQuery] : [sessionQuery];
  const pendingQuery = queries.find(({ data }) => data === undefined) ?? sessionQuery;
  const refetchQueries = () => Promise.all([pendingQuery.refetch(), ticketsQuery.refetch()]);
  return (
    <Screen title={title} fallbackHref="/hosting">
      <QueryContent
        query={{ ...pendingQuery, refetch: refetchQueries }}
        skeleton={<AttendeesSkeleton />}
      >
        {() => <ErrorState error={{ code: session && !isOwner ? 'forbidden' : 'not-found' }} />}
      </QueryContent>
    </Screen>
  );
}

/**
 * Loads the route's session and its tickets for their leader, and renders the component `content`
 * with `{ session, title, timeZone, ticketsQuery }`.
 */
export function SessionLoader({ title, content }) {
  return (
    <RequireAccount title={title}>
      <SessionQueries title={title} content={content} />
    </RequireAccount>
  );
}

import { useRouter } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, QueryContent, SkeletonRows } from '../../components/index.js';
import { SessionRow } from './SessionRow.js';
import { SessionSection } from './SessionSection.js';

/** `booking` is the result of useCourseBooking. */
export function CourseDates({ course, booking }) {
  const { t } = useTranslation('course');
  const router = useRouter();
  const { sessions, selection } = booking;
  const { bookableIds, selectedIds, setSelectedIds } = selection;
  const isOpen = booking.salesState === 'open';
  const openWaitlist = useCallback((sessionId) => router.push(`/waitlist/${sessionId}`), [router]);

  function getSelectionAction() {
    if (!isOpen || bookableIds.length < 2) return undefined;
    if (selectedIds.length === bookableIds.length) {
      return { label: t('dates.clearSelection'), onPress: () => setSelectedIds([]) };
    }
    return {
      label: t('dates.selectAll', { dateCount: bookableIds.length }),
      onPress: () => setSelectedIds(bookableIds),
    };
  }

  function renderSession(session) {
    return (
      <SessionRow
        key={session.id}
        session={session}
        timeZone={course.timeZone}
        seatCount={booking.countSeats(session)}
        ownTicketCount={booking.countOwnTickets(session.id)}
        isSelected={selectedIds.includes(session.id)}
        waitlistEntry={booking.findWaitlistEntry(session.id)}
        onToggle={isOpen ? selection.toggleSession : undefined}
        onJoinWaitlist={booking.openWaitlistSheet}
        onOpenWaitlist={openWaitlist}
      />
    );
  }

  return (
    <QueryContent query={booking.sessionsQuery} skeleton={<SkeletonRows count={3} />}>
      {() =>
        sessions.length === 0 ? (
          <Panel icon={CalendarOff} title={t('dates.noneTitle')} message={t('dates.noneMessage')} />
        ) : (
          <SessionSection
            sessions={sessions}
            minVisibleCount={sessions.findIndex(({ id }) => id === selection.defaultId) + 1}
            action={getSelectionAction()}
            renderSession={renderSession}
          />
        )
      }
    </QueryContent>
  );
}

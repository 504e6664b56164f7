import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWaitlistEntries } from '../../api/booking.js';
import { useCourse, useScheduledSessions } from '../../api/courses.js';
import { useOperation } from '../../api/index.js';
import { usePassPurchases } from '../../api/passPurchases.js';
import {
  ConfirmSheet,
  Panel,
  QueryContent,
  RadioRow,
  Section,
  showToast,
  SkeletonRows,
} from '../../components/index.js';
import { countAvailableSeats } from '../../domain/booking.js';
import { isSessionOnSale } from '../../domain/course.js';
import { getCancellationDeadline } from '../../domain/deadlines.js';
import { useFormat } from '../../i18n/useFormat.js';

function SessionOptions({ ticket, course, now, selectedSession, onSelect }) {
  const { t } = useTranslation('tickets');
  const { formatDateTime } = useFormat();
  const sessionsQuery = useScheduledSessions(ticket.courseId);
  const passPurchase = usePassPurchases().data?.find(({ id }) => id === ticket.passPurchaseId);
  const { data: waitlistEntries = [] } = useWaitlistEntries();

  // A move can take a seat of the user's waitlist offer, but not one of their pending order.
  function countSeats(session) {
    return countAvailableSeats(course, session, { pendingOrder: null, waitlistEntries, now });
  }

  function findUnavailableReason(session) {
    if (countSeats(session) === 0) return t('common:soldOut');
    if (passPurchase && session.start > passPurchase.expiresAt) return t('changeDate.passExpired');
    return null;
  }

  function renderOptions(sessions) {
    const otherSessions = sessions.filter(
      (session) => session.id !== ticket.sessionId && isSessionOnSale(session, now),
    );
    if (otherSessions.length === 0) return <Panel message={t('changeDate.noDates')} />;
    return (
      <Section>
        {otherSessions.map((session) => {
          const unavailableReason = findUnavailableReason(session);
          return (
            <RadioRow
              key={session.id}
              title={formatDateTime(session.start, ticket.timeZone)}
              subtitle={unavailableReason ?? t('common:spotsLeft', { count: countSeats(session) })}
              disabled={unavailableReason !== null}
              selected={session.id === selectedSession?.id}
              onPress={() => onSelect(session)}
            />
          );
        })}
      </Section>
    );
  }

  return (
    <QueryContent query={sessionsQuery} skeleton={<SkeletonRows count={3} />}>
      {renderOptions}
    </QueryContent>
  );
}

export function ChangeDateSheet({ ticket, seatCount, now, onClose }) {
  const { t } = useTranslation('tickets');
  const courseQuery = useCourse(ticket.courseId);
  const [session, setSession] = useState(null);
  const isFinalChange = session !== null && getCancellationDeadline(session.start) < now;
  const rescheduleTicket = useOperation('rescheduleTicket', {
    onSuccess() {
      showToast(t('changeDate.done', { start: session.start, timeZone: ticket.timeZone }));
      onClose();
    },
  });

  return (
    <ConfirmSheet
      visible
      title={t('changeDate.title')}
      message={t(isFinalChange ? 'changeDate.finalMessage' : 'changeDate.message')}
      confirmLabel={t('changeDate.confirm')}
      cancelLabel={t('changeDate.keep')}
      disabled={session === null}
      loading={rescheduleTicket.isPending}
      error={rescheduleTicket.error}
      onConfirm={() => rescheduleTicket.mutate({ ticketId: ticket.id, sessionId: session.id })}
      onClose={onClose}
    >
      {seatCount > 1 ? <Panel message={t('changeDate.oneSeatOnly', { seatCount })} /> : null}
      <QueryContent query={courseQuery} skeleton={<SkeletonRows count={3} />}>
        {(course) => (
          <SessionOptions
            ticket={ticket}
            course={course}
            now={now}
            selectedSession={session}
            onSelect={setSession}
          />
        )}
      </QueryContent>
    </ConfirmSheet>
  );
}

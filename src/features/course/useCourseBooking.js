import { useCallback, useState } from 'react';

import { useOwnHolds } from '../../api/booking.js';
import { useScheduledSessions } from '../../api/courses.js';
import { useSession } from '../../api/index.js';
import { useUpcomingTickets } from '../../api/tickets.js';
import { useCurrentTime } from '../../components/index.js';
import { countAvailableSeats, isOfferOpen } from '../../domain/booking.js';
import { isSessionOnSale } from '../../domain/course.js';
import { listBookedSessionIds } from '../../domain/tickets.js';
import { useRequireAccount } from '../auth/index.js';
import { useOpenCheckout } from '../checkout/index.js';
import { useSessionSelection } from './useSessionSelection.js';

/** Returns 'open' if the user can book, and otherwise the reason why not. */
function getSalesState({ course, leader, userId }) {
  if (course?.status === 'cancelled') return 'cancelled';
  if (course?.leaderId === userId) return 'own';
  return leader?.isVerified === false ? 'paused' : 'open';
}

/**
 * The dates of a course and the user's actions on them. It runs above the loading state, because
 * signing in reloads `course`, and the selection and the deferred action must survive that.
 */
export function useCourseBooking({ courseId, course, leader, preferredSessionId }) {
  const { userId } = useSession();
  const now = useCurrentTime();
  const requireAccount = useRequireAccount();
  const openCheckout = useOpenCheckout();
  const sessionsQuery = useScheduledSessions(courseId);
  const holds = useOwnHolds(courseId);
  const { data: tickets = [] } = useUpcomingTickets();
  const [waitlistSessionId, setWaitlistSessionId] = useState(null);

  const sessions = (sessionsQuery.data ?? []).filter((session) => isSessionOnSale(session, now));
  const countSeats = (session) => countAvailableSeats(course, session, { ...holds, now });
  const findWaitlistEntry = (id) => holds.waitlistEntries.find(({ sessionId }) => sessionId === id);
  const bookableSessions = course ? sessions.filter((session) => countSeats(session) > 0) : [];
  const bookedIds = listBookedSessionIds(tickets, courseId);
  const selection = useSessionSelection({
    bookableIds: bookableSessions.map(({ id }) => id),
    bookedIds,
    preferredId: preferredSessionId,
  });

  function bookSelectedSessions() {
    const sessionIds = selection.selectedIds;
    const offer = sessionIds.map(findWaitlistEntry).find((entry) => isOfferOpen(entry, now));
    // Keeps the choice if signing in reveals a session that only this user can book.
    selection.setSelectedIds(sessionIds);
    openCheckout({ courseId, sessionIds, ...(offer && { quantity: offer.quantity }) });
  }

  const openWaitlistSheet = useCallback(
    (sessionId) => requireAccount(() => setWaitlistSessionId(sessionId)),
    [requireAccount],
  );

  return {
    salesState: getSalesState({ course, leader, userId }),
    sessionsQuery,
    sessions,
    selection,
    countSeats,
    countOwnTickets: (sessionId) => bookedIds.filter((id) => id === sessionId).length,
    findWaitlistEntry,
    bookSelectedSessions,
    buyPass: (passId) => openCheckout({ courseId, passId }),
    waitlistSession: sessions.find(({ id }) => id === waitlistSessionId),
    openWaitlistSheet,
    closeWaitlistSheet: () => setWaitlistSessionId(null),
  };
}

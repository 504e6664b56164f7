import { formatAddress } from '../../domain/address.js';
import { isSessionOnSale } from '../../domain/course.js';
import { OperationError } from '../../domain/errors.js';
import { MAX_UPCOMING_SESSIONS } from '../../domain/limits.js';
import { isSingleDate, listUpcomingSlots } from '../../domain/schedule.js';

/** Applies the server's limits at the schedule step, before the remaining steps are filled in. */
export function assertUpcomingDates(schedule, timeZone, now) {
  const slotCount = listUpcomingSlots(schedule, timeZone, now).length;
  if (slotCount === 0) {
    throw new OperationError('no-upcoming-dates', 'schedule has no upcoming date', {
      field: 'schedule.startDate',
    });
  }
  if (slotCount > MAX_UPCOMING_SESSIONS) {
    throw new OperationError('too-many-sessions', `schedule has ${slotCount} upcoming sessions`, {
      field: 'schedule.endDate',
      limit: MAX_UPCOMING_SESSIONS,
    });
  }
}

/** The server creates no second session on a cancelled date, so a single date would have none. */
export function assertDateNotCancelled(schedule, cancelledDates) {
  if (isSingleDate(schedule) && cancelledDates.includes(schedule.startDate)) {
    throw new OperationError('date-cancelled', `startDate ${schedule.startDate} is cancelled`, {
      field: 'schedule.startDate',
    });
  }
}

/** Counts the sold tickets whose time or address changes if `input` replaces `course`. */
export function countAffectedTickets({ course, input, sessions, now }) {
  if (course.venueType !== 'own' || input.venueType !== 'own') return 0;
  const hasNewAddress = formatAddress(course.venue) !== formatAddress(input.venue);
  const slots = listUpcomingSlots(input.schedule, course.timeZone, now);
  const keepsTime = ({ start, end }) =>
    slots.some(
      (slot) => slot.start.getTime() === start.getTime() && slot.end.getTime() === end.getTime(),
    );
  return sessions
    .filter((session) => isSessionOnSale(session, now) && (hasNewAddress || !keepsTime(session)))
    .reduce((total, session) => total + session.seatsTaken, 0);
}

import { randomUUID } from 'node:crypto';

import { OperationError } from '../../src/domain/errors.js';
import { MAX_UPCOMING_SESSIONS } from '../../src/domain/limits.js';
import { listUpcomingSlots } from '../../src/domain/schedule.js';

/** Returns the upcoming slots of the course's schedule, refusing more than the limit. */
export function planSlots({ clock }, course, timeZone = course.timeZone) {
  const slots = listUpcomingSlots(course.schedule, timeZone, clock.now());
  if (slots.length > MAX_UPCOMING_SESSIONS) {
    throw new OperationError(
      'too-many-sessions',
      `schedule has ${slots.length} upcoming sessions; the maximum is ${MAX_UPCOMING_SESSIONS}`,
      { field: 'schedule.endDate', limit: MAX_UPCOMING_SESSIONS },
    );
  }
  return slots;
}

export function hasSeatsOrWaitlist({ seatsTaken, waitlistCount }) {
  return seatsTaken > 0 || waitlistCount > 0;
}

export function createSession(transaction, course, { start, end, roomBookingId = null }) {
  const session = {
    id: randomUUID(),
    courseId: course.id,
    leaderId: course.leaderId,
    start,
    end,
    roomBookingId,
    seatsTaken: 0,
    status: 'scheduled',
    waitlistCount: 0,
    waitlistSeats: 0,
  };
  transaction.set(`sessions/${session.id}`, session);
  return session;
}

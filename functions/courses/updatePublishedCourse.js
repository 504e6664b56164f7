import { isDeepStrictEqual } from 'node:util';

import { isSessionOnSale } from '../../src/domain/course.js';
import { OperationError } from '../../src/domain/errors.js';
import { createCourseHeader } from '../chat/inboxEntries.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { offerFreeSeats } from '../waitlist/offerFreeSeats.js';
import { applySchedule } from './applySchedule.js';
import { readScheduledSessions, summarizeCourse, writeListings } from './listings.js';
import { enqueueTicketRefresh } from './refreshTickets.js';
import { hasSeatsOrWaitlist } from './sessions.js';

export function assertLocationConfirmed(course) {
  if (!course.isLocationConfirmed) {
    const code = course.venueType === 'room' ? 'room-not-confirmed' : 'pin-required';
    throw new OperationError(code, `courseId ${course.id} has no confirmed location`);
  }
}

function assertCapacityCoversSeats(course, sessions) {
  const seatsTaken = Math.max(0, ...sessions.map((session) => session.seatsTaken));
  if (course.capacity < seatsTaken) {
    throw new OperationError(
      'capacity-below-seats',
      `capacity ${course.capacity} is below seatsTaken ${seatsTaken}`,
      { field: 'capacity', limit: seatsTaken },
    );
  }
}

/** Brings sessions, listings, waitlists and sold tickets in line with the edited `course`. */
export async function updatePublishedCourse(context, transaction, { course, previousCourse }) {
  assertLocationConfirmed(course);
  const sessions =
    course.venueType === 'own'
      ? await applySchedule(context, transaction, { course, previousCourse })
      : await readScheduledSessions(context, transaction, course.id);
  const upcomingSessions = sessions.filter((session) =>
    isSessionOnSale(session, context.clock.now()),
  );
  if (course.capacity < previousCourse.capacity) {
    // A session that has started counts too, until it is marked as done.
    assertCapacityCoversSeats(course, await readScheduledSessions(context, transaction, course.id));
  }
  await writeListings(context, transaction, course, sessions);

  const affectsTickets = !isDeepStrictEqual(
    [summarizeCourse(course), course.schedule],
    [summarizeCourse(previousCourse), previousCourse.schedule],
  );
  const bookedSessions = upcomingSessions.filter(hasSeatsOrWaitlist);
  for (const { id } of bookedSessions) await offerFreeSeats(context, transaction, id);
  if (affectsTickets) enqueueTicketRefresh(context, transaction, bookedSessions);
  if (!isDeepStrictEqual(createCourseHeader(course), createCourseHeader(previousCourse))) {
    enqueueJob(context, transaction, 'refreshCourseChatHeaders', { courseId: course.id });
  }
}

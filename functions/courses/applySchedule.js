import { addDaysToDate, getWeekStart, toInstant, toLocalDate } from '../../src/domain/dates.js';
import { OperationError } from '../../src/domain/errors.js';
import { isSingleDate } from '../../src/domain/schedule.js';
import { createSession, hasSeatsOrWaitlist, planSlots } from './sessions.js';

/** A new address can change `timeZone`, so a stored session's date uses the previous course's. */
function getLocalDate({ start }, { timeZone }) {
  return toLocalDate(start, timeZone);
}

function removeFirstMatch(items, predicate) {
  const index = items.findIndex(predicate);
  return index === -1 ? null : items.splice(index, 1)[0];
}

/**
 * Pairs sessions with the slots of a changed schedule: first by date, then by week (a new weekday),
 * and for a single date whatever it is. Returns the slot of each session, and the slots left over.
 */
function matchSlots({ course, previousCourse, sessions, slots }) {
  const keyFunctions = [(date) => date, getWeekStart];
  if (isSingleDate(course.schedule) && isSingleDate(previousCourse.schedule)) {
    keyFunctions.push(() => 'single-date');
  }
  const unmatchedSlots = [...slots];
  const slotsBySession = new Map();
  for (const getKey of keyFunctions) {
    for (const session of sessions.filter((candidate) => !slotsBySession.has(candidate))) {
      const key = getKey(getLocalDate(session, previousCourse));
      const hasSameKey = (candidate) => getKey(getLocalDate(candidate, course)) === key;
      const slot = removeFirstMatch(unmatchedSlots, hasSameKey);
      if (slot) slotsBySession.set(session, slot);
    }
  }
  return { slotsBySession, unmatchedSlots };
}

function deleteSession(transaction, course, session) {
  if (hasSeatsOrWaitlist(session)) {
    throw new OperationError(
      'session-has-tickets',
      `schedule omits sessionId ${session.id} with seatsTaken ${session.seatsTaken}`,
      { field: 'schedule', start: session.start.toISOString(), timeZone: course.timeZone },
    );
  }
  transaction.delete(`sessions/${session.id}`);
}

/** Creates, moves and deletes the upcoming sessions of a published course at its own address. */
export async function applySchedule(context, transaction, { course, previousCourse }) {
  const now = context.clock.now();
  const yesterday = addDaysToDate(toLocalDate(now, course.timeZone), -1);
  const recentSessions = await transaction.query(
    context.db
      .collection('sessions')
      .where('courseId', '==', course.id)
      .where('start', '>=', toInstant(yesterday, '00:00', course.timeZone))
      .orderBy('start'),
  );
  const isMovable = (session) => session.status === 'scheduled' && session.start > now;
  const fixedSessions = recentSessions.filter((session) => !isMovable(session));
  const movableSessions = recentSessions.filter(isMovable);

  // A date whose session has started or was cancelled does not get a second one.
  const fixedDates = fixedSessions.map((session) => getLocalDate(session, previousCourse));
  const slots = planSlots(context, course).filter(
    (slot) => !fixedDates.includes(getLocalDate(slot, course)),
  );
  const { slotsBySession, unmatchedSlots } = matchSlots({
    course,
    previousCourse,
    sessions: movableSessions,
    slots,
  });

  const sessions = [...fixedSessions];
  for (const session of movableSessions) {
    const slot = slotsBySession.get(session);
    if (slot) {
      transaction.update(`sessions/${session.id}`, slot);
      sessions.push({ ...session, ...slot });
    } else {
      deleteSession(transaction, previousCourse, session);
    }
  }
  return [...sessions, ...unmatchedSlots.map((slot) => createSession(transaction, course, slot))];
}

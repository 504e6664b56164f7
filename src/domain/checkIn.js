import { addHours } from 'date-fns/addHours';

import { MAX_CAPACITY } from './limits.js';
import { parseQrToken } from './qrToken.js';

const OPENING_HOURS_BEFORE_START = 2;
const CORRECTION_HOURS_AFTER_END = 48;
const MAX_DOWNLOADED_TICKETS = 2 * MAX_CAPACITY;

export const MAX_ADMISSIONS_PER_TICKET = 50;

/** `method` is 'scanned' or 'manual'. Undo has the window of 'manual'. */
export function getCheckInWindow({ start, end }, method) {
  return {
    opensAt: addHours(start, -OPENING_HOURS_BEFORE_START),
    closesAt: method === 'manual' ? addHours(end, CORRECTION_HOURS_AFTER_END) : end,
  };
}

/** Returns the error code that prevents a check-in at `time`, or null. */
export function findWindowRejection(session, method, time) {
  const { opensAt, closesAt } = getCheckInWindow(session, method);
  if (time < opensAt) return 'check-in-not-open';
  return time > closesAt ? 'check-in-closed' : null;
}

// An admission is `{ id, method, admittedAt, wasRefunded, isUndone }`. A ticket keeps all of them,
// undone ones too, so that a request that arrives twice has no second effect.

function getAdmissions(ticket) {
  return ticket.admissions ?? [];
}

/** Returns the admissions that count, earliest first. */
export function listActiveAdmissions(ticket) {
  return getAdmissions(ticket)
    .filter(({ isUndone }) => !isUndone)
    .sort((first, second) => first.admittedAt - second.admittedAt);
}

function findConflict(activeAdmissions) {
  if (activeAdmissions.some(({ wasRefunded }) => wasRefunded)) return 'refunded';
  return activeAdmissions.length > 1 ? 'double' : null;
}

function createCheckInFields(admissions) {
  const activeAdmissions = listActiveAdmissions({ admissions });
  const [earliestAdmission] = activeAdmissions;
  return {
    admissions,
    checkIn: earliestAdmission?.method ?? 'none',
    checkedInAt: earliestAdmission?.admittedAt ?? null,
    checkInConflict: findConflict(activeAdmissions),
  };
}

export function hasAdmission(ticket, admissionId) {
  return getAdmissions(ticket).some(({ id }) => id === admissionId);
}

/** Returns the check-in fields of `ticket` after the admission. */
export function addAdmission(ticket, { id, method, admittedAt }) {
  if (hasAdmission(ticket, id)) return createCheckInFields(ticket.admissions);
  const wasRefunded = ticket.status !== 'valid';
  const admission = { id, method, admittedAt, wasRefunded, isUndone: false };
  return createCheckInFields([...getAdmissions(ticket), admission]);
}

/** Returns the check-in fields of `ticket` without the admissions that `admissionIds` names. */
export function undoAdmissions(ticket, admissionIds) {
  return createCheckInFields(
    getAdmissions(ticket).map((admission) =>
      admissionIds.includes(admission.id) ? { ...admission, isUndone: true } : admission,
    ),
  );
}

/**
 * Returns the leading `sessions` whose tickets total at most MAX_DOWNLOADED_TICKETS. The device's
 * cache is bounded, and the lists of later sessions must not evict that of the next one.
 */
export function selectSessionsToDownload(sessions) {
  const selectedSessions = [];
  let ticketCount = 0;
  for (const session of sessions) {
    ticketCount += session.seatsTaken;
    if (ticketCount > MAX_DOWNLOADED_TICKETS) break;
    selectedSessions.push(session);
  }
  return selectedSessions;
}

export function indexTickets(tickets) {
  return new Map(tickets.map((ticket) => [ticket.id, ticket]));
}

function findScanOutcome({ token, ticket, text, session, now }) {
  if (token.sessionId !== session.id) return 'wrong-session';
  if (!ticket) return 'unlisted';
  if (ticket.sessionId !== session.id) return 'ticket-moved';
  if (ticket.qrToken !== text.trim()) return 'not-a-ticket';
  // The tickets of a cancelled session stay valid until a job has refunded them.
  if (ticket.status !== 'valid' || session.status === 'cancelled') return 'cancelled';
  if (ticket.checkIn !== 'none') return 'already-checked-in';
  return findWindowRejection(session, 'scanned', now) ?? 'accepted';
}

/**
 * Decides a scan of `text` at the door of `session`, and returns `{ outcome, ticket }`. The outcome
 * 'unlisted' is a well-formed token that only the server can verify.
 */
export function decideScan({ text, session, ticketsById, now }) {
  const token = parseQrToken(text);
  if (!token) return { outcome: 'not-a-ticket', ticket: null };
  const ticket = ticketsById.get(token.ticketId) ?? null;
  const outcome = findScanOutcome({ token, ticket, text, session, now });
  return { outcome, ticket: outcome === 'not-a-ticket' ? null : ticket };
}

import { calculateShare, sumCents } from '../../src/domain/money.js';
import { assertOwner } from '../access.js';
import { readQuery, requireDocument } from '../firestore/documents.js';

function readValidTickets({ db }, sessionId) {
  return readQuery(
    db
      .collection('tickets')
      .where('sessionId', '==', sessionId)
      .where('status', '==', 'valid')
      .select('holderId', 'paidCents', 'passPurchaseId'),
  );
}

async function readFutureSessions({ db, clock }, courseId) {
  const sessions = await readQuery(
    db.collection('sessions').where('courseId', '==', courseId).where('status', '==', 'scheduled'),
  );
  return sessions.filter(({ start }) => start > clock.now());
}

function readUnexpiredPassPurchases({ db, clock }, courseId) {
  return readQuery(
    db
      .collection('passPurchases')
      .where('courseId', '==', courseId)
      .where('status', '==', 'active')
      .where('expiresAt', '>=', clock.now())
      .select('userId', 'paidCents', 'visits', 'visitsLeft'),
  );
}

function createTicketRefund({ holderId, paidCents }) {
  return { userId: holderId, amountCents: paidCents };
}

/** The visits of the cancelled `tickets` return to the pass, and are refunded with it. */
function createPassRefund({ id, userId, paidCents, visits, visitsLeft }, tickets) {
  const returnedVisits = tickets.filter(({ passPurchaseId }) => passPurchaseId === id).length;
  return { userId, amountCents: calculateShare(paidCents, visitsLeft + returnedVisits, visits) };
}

function summarizeCancellation({ sessions, tickets, refunds }) {
  const recipientIds = refunds
    .filter(({ amountCents }) => amountCents > 0)
    .map(({ userId }) => userId);
  return {
    sessionCount: sessions.length,
    hasRoomBooking: sessions.some(({ roomBookingId }) => roomBookingId !== null),
    holderCount: new Set(tickets.map(({ holderId }) => holderId)).size,
    recipientCount: new Set(recipientIds).size,
    refundCents: sumCents(refunds, 'amountCents'),
  };
}

/** Returns what `cancelSession` would refund, and changes nothing. */
export async function previewSessionCancellation(context, { sessionId }) {
  const session = await requireDocument(context, `sessions/${sessionId}`);
  assertOwner(context, session, 'leaderId');
  const tickets = await readValidTickets(context, sessionId);
  const refunds = tickets.map(createTicketRefund);
  return {
    ...summarizeCancellation({ sessions: [session], tickets, refunds }),
    returnedVisitCount: tickets.filter(({ passPurchaseId }) => passPurchaseId !== null).length,
    refundedPassCount: 0,
  };
}

/** Returns what `cancelCourse` would refund, and changes nothing. */
export async function previewCourseCancellation(context, { courseId }) {
  assertOwner(context, await requireDocument(context, `courses/${courseId}`), 'leaderId');
  const sessions = await readFutureSessions(context, courseId);
  const tickets = (
    await Promise.all(sessions.map(({ id }) => readValidTickets(context, id)))
  ).flat();
  const passRefunds = (await readUnexpiredPassPurchases(context, courseId))
    .map((passPurchase) => createPassRefund(passPurchase, tickets))
    .filter(({ amountCents }) => amountCents > 0);
  const refunds = [...tickets.map(createTicketRefund), ...passRefunds];
  return {
    ...summarizeCancellation({ sessions, tickets, refunds }),
    returnedVisitCount: 0,
    refundedPassCount: passRefunds.length,
  };
}

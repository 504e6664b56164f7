import { moveEarnings } from '../billing/ledger.js';
import { readDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { refreshWaitlistEntries } from '../waitlist/waitlist.js';
import { summarizeCourse } from './listings.js';

function hasNewTimeOrAddress(ticket, details) {
  return (
    ticket.start.getTime() !== details.start.getTime() ||
    ticket.end.getTime() !== details.end.getTime() ||
    ticket.address !== details.address
  );
}

/**
 * Copies a session's current details to its tickets. After a new time or address, holders are
 * notified and can cancel until the start.
 */
export async function refreshTickets(context, { sessionId }) {
  const path = `sessions/${sessionId}`;
  const storedSession = await readDocument(context, path);
  if (!storedSession) return;

  await runSellerTransaction(context, storedSession.leaderId, async (transaction) => {
    const session = await transaction.require(path);
    // The holders of a cancelled session are notified of the cancellation only.
    if (session.status === 'cancelled') return;
    const course = await transaction.require(`courses/${session.courseId}`);
    const details = { ...summarizeCourse(course), start: session.start, end: session.end };
    const tickets = await transaction.query(
      context.db
        .collection('tickets')
        .where('sessionId', '==', sessionId)
        .where('status', '==', 'valid'),
    );
    tickets.forEach((ticket) => transaction.update(`tickets/${ticket.id}`, details));
    await refreshWaitlistEntries(transaction, session, details);

    const changedTickets = tickets.filter((ticket) => hasNewTimeOrAddress(ticket, details));
    for (const ticket of changedTickets) {
      transaction.update(`tickets/${ticket.id}`, { cancellableUntil: session.start });
    }
    await moveEarnings(
      transaction,
      changedTickets.map(({ id }) => id),
      session,
    );
    for (const [userId, ticket] of new Map(changedTickets.map((item) => [item.holderId, item]))) {
      enqueueNotification(context, transaction, {
        userId,
        type: 'session-changed',
        params: {
          title: course.title,
          start: session.start.toISOString(),
          timeZone: course.timeZone,
          address: course.address,
        },
        path: `/ticket/${ticket.id}`,
      });
    }
  });
}

import { randomUUID } from 'node:crypto';

import { moveEarnings } from '../billing/ledger.js';
import { readDocument } from '../firestore/documents.js';
import { deriveId } from '../firestore/ids.js';
import { runSellerTransaction, runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { createChangeParams, hasNewTimeOrAddress } from '../orders/sessionChanges.js';
import { refreshWaitlist } from '../waitlist/refreshWaitlist.js';
import { summarizeCourse } from './listings.js';

/**
 * Copies a session's current details to its tickets. After a new time or address, holders are
 * notified and can cancel until the start.
 */
async function refreshSessionTickets(context, { sessionId, editId, isSeries }) {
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
    await refreshWaitlist(context, transaction, session, details);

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
        id: deriveId('session-changed', editId, userId),
        userId,
        type: 'session-changed',
        params: { ...createChangeParams(details), ...(isSeries && { context: 'series' }) },
        path: `/ticket/${ticket.id}`,
      });
    }
  });
}

/** One session's error must not hold up the later ones. */
async function refreshOrQueueRetry(context, { sessionId, editId }) {
  try {
    await refreshSessionTickets(context, { sessionId, editId, isSeries: true });
  } catch (error) {
    context.logger.error(`refreshing the tickets of sessionId ${sessionId} failed`, error);
    await runTransaction(context, (transaction) =>
      enqueueJob(context, transaction, 'refreshTickets', { sessionId, editId }),
    );
  }
}

/**
 * Job: refreshes one session a run, in date order. The notifications of one `editId` share an id for
 * each holder, who therefore gets only the one for their earliest changed date.
 */
export async function refreshTickets(
  context,
  { sessionId, laterSessionIds = [], editId = randomUUID() },
) {
  if (laterSessionIds.length === 0) {
    await refreshSessionTickets(context, { sessionId, editId, isSeries: false });
    return null;
  }
  await refreshOrQueueRetry(context, { sessionId, editId });
  const [nextSessionId, ...remainingSessionIds] = laterSessionIds;
  return { payload: { sessionId: nextSessionId, laterSessionIds: remainingSessionIds, editId } };
}

export function enqueueTicketRefresh(context, transaction, sessions) {
  if (sessions.length === 0) return;
  const [sessionId, ...laterSessionIds] = [...sessions]
    .sort((first, second) => first.start - second.start)
    .map(({ id }) => id);
  const payload = { sessionId, laterSessionIds, editId: randomUUID() };
  enqueueJob(context, transaction, 'refreshTickets', payload);
}

import { readPage, readQuery, requireDocument } from '../firestore/documents.js';
import { deriveId } from '../firestore/ids.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { runEachIndependently } from '../jobs/runEachIndependently.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { applyRefund, refundOrderItems } from '../orders/refundOrderItems.js';

const PAGE_SIZE = 50;

/** A holder's notifications for the sessions of a cancelled series share an id, so one is sent. */
function createNotification({ session, ticket, isSeriesCancelled }) {
  const { holderId, title, timeZone } = ticket;
  const type = 'session-cancelled';
  return {
    id: deriveId(type, isSeriesCancelled ? session.courseId : session.id, holderId),
    userId: holderId,
    type,
    params: {
      title,
      start: session.start.toISOString(),
      timeZone,
      ...(isSeriesCancelled && { context: 'series' }),
    },
    path: `/ticket/${ticket.id}`,
  };
}

/** Refunds one order's tickets for the session and notifies their holder, in one transaction. */
function refundHolder(context, { session, ticket, reason, isSeriesCancelled }) {
  return runSellerTransaction(context, session.leaderId, async (transaction) => {
    const order = await transaction.require(`orders/${ticket.orderId}`);
    const tickets = await transaction.requireAll(order.items.map(({ id }) => `tickets/${id}`));
    const itemIds = tickets.filter(({ sessionId }) => sessionId === session.id).map(({ id }) => id);
    await applyRefund(context, transaction, { orderId: order.id, itemIds, reason });
    enqueueNotification(
      context,
      transaction,
      createNotification({ session, ticket, isSeriesCancelled }),
    );
  });
}

/** A refunded ticket leaves the query, so the job needs no cursor. */
export async function refundSessionTickets(
  context,
  { sessionId, reason, isSeriesCancelled = false, pageSize = PAGE_SIZE },
) {
  const session = await requireDocument(context, `sessions/${sessionId}`);
  const tickets = await readQuery(
    context.db
      .collection('tickets')
      .where('sessionId', '==', sessionId)
      .where('status', '==', 'valid')
      .limit(pageSize),
  );
  const ticketsByOrder = new Map(tickets.map((ticket) => [ticket.orderId, ticket]));
  await runEachIndependently([...ticketsByOrder.values()], (ticket) =>
    refundHolder(context, { session, ticket, reason, isSeriesCancelled }),
  );
  return tickets.length === pageSize ? {} : null;
}

export async function refundCoursePasses(context, { courseId, reason, cursor = null }) {
  const { documents: passPurchases, nextCursor } = await readPage(
    context.db
      .collection('passPurchases')
      .where('courseId', '==', courseId)
      .where('status', '==', 'active'),
    { cursor, pageSize: PAGE_SIZE },
  );
  const unexpiredPurchases = passPurchases.filter(
    ({ expiresAt }) => expiresAt >= context.clock.now(),
  );
  await runEachIndependently(unexpiredPurchases, ({ id, orderId }) =>
    refundOrderItems(context, { orderId, itemIds: [id], reason }),
  );
  return nextCursor && { payload: { courseId, reason, cursor: nextCursor } };
}

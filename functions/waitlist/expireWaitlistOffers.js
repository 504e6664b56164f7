import { readQuery } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { runEachIndependently } from '../jobs/runEachIndependently.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { deleteEntries } from './closeWaitlist.js';
import { offerFreeSeats } from './offerFreeSeats.js';

const BATCH_SIZE = 100;

/** One transaction expires all of a session's offers, because each deletion renumbers its waitlist. */
function expireSessionOffers(context, { sessionId, leaderId }) {
  return runSellerTransaction(context, leaderId, async (transaction) => {
    const now = context.clock.now();
    const expiredEntries = await deleteEntries(
      transaction,
      sessionId,
      ({ status, offerExpiresAt }) => status === 'offered' && offerExpiresAt <= now,
    );
    await offerFreeSeats(context, transaction, sessionId);
    // Without held seats, the offer is part of a pending order that can still be paid.
    for (const entry of expiredEntries.filter(({ heldSeats }) => heldSeats > 0)) {
      enqueueNotification(context, transaction, {
        userId: entry.userId,
        type: 'waitlist-offer-expired',
        params: { title: entry.title, start: entry.start.toISOString(), timeZone: entry.timeZone },
        path: `/course/${entry.courseId}`,
      });
    }
  });
}

export async function expireWaitlistOffers(context) {
  const entries = await readQuery(
    context.db
      .collection('waitlistEntries')
      .where('offerExpiresAt', '<=', context.clock.now())
      .limit(BATCH_SIZE),
  );
  const entriesBySessionId = new Map(entries.map((entry) => [entry.sessionId, entry]));
  await runEachIndependently([...entriesBySessionId.values()], (entry) =>
    expireSessionOffers(context, entry),
  );
}

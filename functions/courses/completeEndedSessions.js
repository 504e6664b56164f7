import { readQuery } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { runEachIndependently } from '../jobs/runEachIndependently.js';
import { closeWaitlist } from '../waitlist/closeWaitlist.js';

const BATCH_SIZE = 200;

function completeSession(context, { id, leaderId }) {
  return runSellerTransaction(context, leaderId, async (transaction) => {
    const session = await transaction.require(`sessions/${id}`);
    if (session.status !== 'scheduled') return;
    transaction.update(`sessions/${id}`, { status: 'done' });
    transaction.delete(`sessionListings/${id}`);
    await closeWaitlist(transaction, id);
  });
}

export async function completeEndedSessions(context) {
  const sessions = await readQuery(
    context.db
      .collection('sessions')
      .where('status', '==', 'scheduled')
      .where('end', '<=', context.clock.now())
      .limit(BATCH_SIZE),
  );
  await runEachIndependently(sessions, (session) => completeSession(context, session));
}

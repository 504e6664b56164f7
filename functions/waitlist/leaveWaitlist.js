import { readDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { deleteEntries } from './closeWaitlist.js';
import { offerFreeSeats } from './offerFreeSeats.js';
import { getEntryPath, readOwnEntry, readWaitlist, writeWaitlist } from './waitlist.js';

/** Removes the user from the waitlist, if they are on it, and passes their offer on. */
export async function removeFromWaitlist(context, transaction, { sessionId, userId }) {
  const session = await transaction.require(`sessions/${sessionId}`);
  if (!(await readOwnEntry(transaction, session, userId))) return;
  await deleteEntries(transaction, sessionId, (entry) => entry.userId === userId);
  await offerFreeSeats(context, transaction, sessionId);
}

/** After the user has gained one seat without an order, they keep waiting for the other ones. */
export async function reduceWaitlistEntry(context, transaction, { sessionId, userId }) {
  const session = await transaction.require(`sessions/${sessionId}`);
  const entry = await readOwnEntry(transaction, session, userId);
  if (!entry) return;
  if (entry.quantity === 1) {
    await removeFromWaitlist(context, transaction, { sessionId, userId });
    return;
  }
  transaction.update(getEntryPath(sessionId, userId), { quantity: entry.quantity - 1 });
  writeWaitlist(transaction, sessionId, await readWaitlist(transaction, session));
}

/** Leaving with an open offer declines it. */
export async function leaveWaitlist(context, { sessionId }) {
  const entry = await readDocument(context, getEntryPath(sessionId, context.userId));
  if (!entry) return;
  await runSellerTransaction(context, entry.leaderId, (transaction) =>
    removeFromWaitlist(context, transaction, entry),
  );
}

import { changeSeatsTaken } from '../courses/changeSeatsTaken.js';
import { getEntryPath, readWaitlist, writeWaitlist } from './waitlist.js';

/** Deletes the entries that match `predicate` and frees the seats that their offers hold. */
export async function deleteEntries(transaction, sessionId, predicate) {
  const session = await transaction.require(`sessions/${sessionId}`);
  const entries = await readWaitlist(transaction, session);
  const deletedEntries = entries.filter(predicate);
  if (deletedEntries.length === 0) return;
  for (const { userId, heldSeats } of deletedEntries) {
    transaction.delete(getEntryPath(sessionId, userId));
    await changeSeatsTaken(transaction, sessionId, -heldSeats);
  }
  writeWaitlist(
    transaction,
    sessionId,
    entries.filter((entry) => !predicate(entry)),
  );
}

export function closeWaitlist(transaction, sessionId) {
  return deleteEntries(transaction, sessionId, () => true);
}

import { changeSeatsTaken } from '../courses/changeSeatsTaken.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { getEntryPath, readWaitlist, writeWaitlist } from './waitlist.js';

/** Deletes and returns the entries that match `predicate`, and frees the seats of their offers. */
export async function deleteEntries(transaction, sessionId, predicate) {
  const session = await transaction.require(`sessions/${sessionId}`);
  const entries = await readWaitlist(transaction, session);
  const deletedEntries = entries.filter(predicate);
  if (deletedEntries.length === 0) return [];
  for (const { userId, heldSeats } of deletedEntries) {
    transaction.delete(getEntryPath(sessionId, userId));
    await changeSeatsTaken(transaction, sessionId, -heldSeats);
  }
  writeWaitlist(
    transaction,
    sessionId,
    entries.filter((entry) => !predicate(entry)),
  );
  return deletedEntries;
}

export function closeWaitlist(transaction, sessionId) {
  return deleteEntries(transaction, sessionId, () => true);
}

/** Closes the waitlist of a cancelled session and notifies the users on it. */
export async function cancelWaitlist(context, transaction, session) {
  for (const { userId, title, timeZone } of await readWaitlist(transaction, session)) {
    enqueueNotification(context, transaction, {
      userId,
      type: 'waitlist-session-cancelled',
      params: { title, start: session.start.toISOString(), timeZone },
      path: `/course/${session.courseId}`,
    });
  }
  await closeWaitlist(transaction, session.id);
}

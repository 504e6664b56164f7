// `waitlists/{sessionId}` holds the user ids in order, so that a sale needs no query. Each user has
// a `waitlistEntries` document, the only part that they can read.

export function getEntryPath(sessionId, userId) {
  return `waitlistEntries/${sessionId}_${userId}`;
}

/** Returns the session's entries in order. A session without a waitlist costs no read. */
export async function readWaitlist(transaction, session) {
  if (session.waitlistCount === 0) return [];
  const { userIds } = await transaction.require(`waitlists/${session.id}`);
  return transaction.requireAll(userIds.map((userId) => getEntryPath(session.id, userId)));
}

export function readOwnEntry(transaction, session, userId) {
  return session.waitlistCount === 0 ? null : transaction.get(getEntryPath(session.id, userId));
}

/** Stores the order of `entries`, the position of each, and the session's demand. */
export function writeWaitlist(transaction, sessionId, entries) {
  const path = `waitlists/${sessionId}`;
  if (entries.length === 0) transaction.delete(path);
  else transaction.set(path, { userIds: entries.map(({ userId }) => userId) });

  entries.forEach((entry, index) => {
    if (entry.position === index + 1) return;
    transaction.update(getEntryPath(sessionId, entry.userId), { position: index + 1 });
  });
  transaction.update(`sessions/${sessionId}`, {
    waitlistCount: entries.length,
    waitlistSeats: entries.reduce((total, { quantity }) => total + quantity, 0),
  });
}

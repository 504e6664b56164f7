import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { createChangeParams, hasNewTimeOrAddress } from '../orders/sessionChanges.js';
import { getEntryPath, readWaitlist } from './waitlist.js';

/** Copies `details` to the session's entries, and notifies their users of a new time or address. */
export async function refreshWaitlist(context, transaction, session, details) {
  for (const entry of await readWaitlist(transaction, session)) {
    const path = getEntryPath(session.id, entry.userId);
    transaction.update(path, details);
    // An offer ends at the start at the latest, also after the session has moved forward.
    if (entry.status === 'offered' && entry.offerExpiresAt > session.start) {
      transaction.update(path, { offerExpiresAt: session.start });
    }
    if (!hasNewTimeOrAddress(entry, details)) continue;
    enqueueNotification(context, transaction, {
      userId: entry.userId,
      type: 'waitlist-session-changed',
      params: createChangeParams(details),
      path: `/waitlist/${session.id}`,
    });
  }
}

import { useCallback, useState } from 'react';

/** Prefers a session without an own ticket, so that the user does not book one twice by accident. */
function findDefaultId({ bookableIds, bookedIds, preferredId }) {
  const unbookedIds = bookableIds.filter((id) => !bookedIds.includes(id));
  const candidateIds = unbookedIds.length > 0 ? unbookedIds : bookableIds;
  return candidateIds.includes(preferredId) ? preferredId : candidateIds[0];
}

/**
 * Which of `bookableIds` are selected. `bookedIds` has the session id of each of the user's tickets.
 * A session that stops being bookable leaves the selection, and a new ticket resets it.
 */
export function useSessionSelection({ bookableIds, bookedIds, preferredId }) {
  const [chosenIds, setChosenIds] = useState(null);
  const [ticketCount, setTicketCount] = useState(bookedIds.length);
  if (ticketCount !== bookedIds.length) {
    setTicketCount(bookedIds.length);
    setChosenIds(null);
  }
  const defaultId = findDefaultId({ bookableIds, bookedIds, preferredId });
  const selectedIds = bookableIds.filter((id) => (chosenIds ?? [defaultId]).includes(id));

  const toggleSession = useCallback(
    (sessionId) =>
      setChosenIds((previousIds) => {
        const ids = previousIds ?? [defaultId];
        return ids.includes(sessionId) ? ids.filter((id) => id !== sessionId) : [...ids, sessionId];
      }),
    [defaultId],
  );

  return { bookableIds, defaultId, selectedIds, toggleSession, setSelectedIds: setChosenIds };
}

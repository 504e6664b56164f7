import { useCallback, useState } from 'react';

/**
 * Which of `bookableIds` are selected. Until the user chooses, that is `preferredId` or the first.
 * A session that stops being bookable leaves the selection.
 */
export function useSessionSelection(bookableIds, preferredId) {
  const [chosenIds, setChosenIds] = useState(null);
  const defaultId = bookableIds.includes(preferredId) ? preferredId : bookableIds[0];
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

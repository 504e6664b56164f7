import { useEffect, useState } from 'react';

import { useDraftStore } from './useDraftStore.js';

/**
 * Keeps `values` on the phone while they differ from the saved ones. After `markSaved(values)` the
 * course exists on the server, so later input is stored under its id.
 */
export function useDraftSync({ initialKey, baseValues, courseId, values, stepHistory }) {
  const storeDraft = useDraftStore((state) => state.storeDraft);
  const removeDraft = useDraftStore((state) => state.removeDraft);
  const [saved, setSaved] = useState({ key: initialKey, values: baseValues });
  const { key } = saved;
  const hasChanges = JSON.stringify(values) !== JSON.stringify(saved.values);

  useEffect(() => {
    if (hasChanges) storeDraft({ key, courseId, values, stepHistory });
    else removeDraft(key);
  }, [hasChanges, key, courseId, values, stepHistory, storeDraft, removeDraft]);

  function markSaved(savedValues) {
    removeDraft(key);
    // The server stores no room before it is booked, so the choice stays on the phone.
    const hasUnbookedRoom = savedValues.venueType === 'room' && savedValues.roomId !== null;
    if (hasUnbookedRoom) storeDraft({ key: courseId, courseId, values: savedValues, stepHistory });
    setSaved({
      key: courseId,
      values: hasUnbookedRoom ? { ...savedValues, roomId: null } : savedValues,
    });
  }

  return { hasChanges, markSaved, discardDraft: () => removeDraft(key) };
}

import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { useUpdateInboxEntry } from '../../api/inbox.js';
import { useIsOnline } from '../../api/index.js';

/** Moves the entry's `lastReadAt` to the newest incoming message while the chat is in view. */
export function useReadMarker(entry, messages) {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const { mutate: updateEntry } = useUpdateInboxEntry(entry);
  const newestSentAtMs = messages
    .find(({ senderId }) => senderId !== entry.userId)
    ?.sentAt.getTime();
  const hasUnreadMessage = newestSentAtMs > entry.lastReadAt.getTime();
  const shouldMark = hasUnreadMessage && isScreenFocused && isAppFocused && isOnline;
  // Firestore reverts a refused write, which must not cause the same write again.
  const markedSentAtMs = useRef(null);

  useEffect(() => {
    if (!shouldMark || markedSentAtMs.current === newestSentAtMs) return;
    markedSentAtMs.current = newestSentAtMs;
    updateEntry({ lastReadAt: new Date(newestSentAtMs), isUnread: false });
  }, [shouldMark, newestSentAtMs, updateEntry]);
}

import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { useUpdateInboxEntry } from '../../api/inbox.js';
import { useIsOnline } from '../../api/index.js';
import { hasUnreadMessage } from '../../domain/chat.js';

/** Moves the entry's `lastReadAt` to the newest incoming message while the chat is in view. */
export function useReadMarker(entry, messages) {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const { mutate: updateEntry } = useUpdateInboxEntry(entry);
  const newestSentAtMs = messages
    .find(({ senderId }) => senderId !== entry.userId)
    ?.sentAt.getTime();
  const lastReadAtMs = entry.lastReadAt.getTime();
  const readAtMs = Math.max(newestSentAtMs ?? 0, lastReadAtMs);
  // Version 1.0.0 of the app moves `lastReadAt` without clearing `isUnread`.
  const isFlagStale = entry.isUnread && !hasUnreadMessage(entry);
  const shouldMark =
    (readAtMs > lastReadAtMs || isFlagStale) && isScreenFocused && isAppFocused && isOnline;
  // Firestore reverts a refused write, which must not cause the same write again.
  const markedAtMs = useRef(null);

  useEffect(() => {
    if (!shouldMark || markedAtMs.current === readAtMs) return;
    markedAtMs.current = readAtMs;
    updateEntry({ lastReadAt: new Date(readAtMs), isUnread: false });
  }, [shouldMark, readAtMs, updateEntry]);
}

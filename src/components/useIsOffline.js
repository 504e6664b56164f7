import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Reads the NetInfo state that the API layer reports to TanStack Query, so that both agree. */
export function useIsOffline() {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}

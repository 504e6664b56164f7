import { onlineManager, QueryClient } from '@tanstack/react-query';

import { isConnectionError } from './errors.js';
import { shareStructure } from './shareStructure.js';

const STALE_TIME_MS = 30_000;
const RECOVERY_INTERVAL_MS = 5000;

/**
 * A slow or stalled connection recovers without a NetInfo event, so the query polls until it
 * succeeds. A failed next page is left to its list, because a refetch would reload every page.
 */
export function getRecoveryInterval({ state }) {
  const shouldPoll =
    isConnectionError(state.error) && onlineManager.isOnline() && !state.fetchMeta?.fetchMore;
  return shouldPoll ? RECOVERY_INTERVAL_MS : false;
}

export function createQueryClient() {
  // networkMode 'always' lets a request fail with code 'offline' instead of pausing: a screen shows
  // the reason, and a payment is never sent later without the user.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchInterval: getRecoveryInterval,
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        structuralSharing: shareStructure,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

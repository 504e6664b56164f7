import { QueryClient } from '@tanstack/react-query';

import { shareStructure } from './shareStructure.js';

const STALE_TIME_MS = 30_000;

export function createQueryClient() {
  // networkMode 'always' lets a request fail with code 'offline' instead of pausing: a screen shows
  // the reason, and a payment is never sent later without the user.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        structuralSharing: shareStructure,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

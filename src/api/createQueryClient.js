import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/** Keeps the references of unchanged data. TanStack's default treats every Date as changed. */
function shareStructure(previousData, nextData) {
  const isUnchanged = JSON.stringify(previousData) === JSON.stringify(nextData);
  return isUnchanged ? previousData : replaceEqualDeep(previousData, nextData);
}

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

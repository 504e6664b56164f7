import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesProvider.js';
import { subscribeToDeviceState } from '../connectivity.js';
import { createQueryClient } from '../createQueryClient.js';
import { countQueuedItems } from '../createSyncQueue.js';
import { useLiveQuery } from '../liveQuery.js';
import { queryKeys } from '../queryKeys.js';
import { createPersistenceOptions } from '../storage/queryPersistence.js';
import { useFirebase } from '../useFirebase.js';
import { createSessionManager } from './createSessionManager.js';

const UserScopeContext = createContext(null);
const SessionContext = createContext(null);

function getSessionStatus(userId, profile) {
  if (userId === null) return 'guest';
  if (profile === undefined) return 'profile-loading';
  return profile === null ? 'profile-missing' : 'signed-in';
}

function ProfileProvider({ scope, signOut, children }) {
  const { db } = useFirebase();
  const { userId } = scope;
  const { data, error, refetch } = useLiveQuery({
    queryKey: queryKeys.profile(userId),
    createSource: () => doc(db, 'users', userId),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'profile', maxEntries: 1, isEssential: true }),
  });
  const session = useMemo(
    () => ({
      userId,
      status: getSessionStatus(userId, data),
      profile: data ?? null,
      profileError: error,
      refetchProfile: refetch,
      countUnsentItems: () => countQueuedItems(scope.storage),
      signOut,
    }),
    [userId, data, error, refetch, scope, signOut],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Provides the query cache and the session. Renders `children` once local storage is read. */
export function SessionProvider({ children }) {
  const { firebase, crashReporter } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [manager] = useState(() =>
    createSessionManager({
      auth: firebase.auth,
      asyncStorage: AsyncStorage,
      queryClient,
      onError: (error) => crashReporter.captureError(error),
    }),
  );
  const scope = useStore(manager.store, (state) => state.scope);

  useEffect(() => subscribeToDeviceState(firebase.db), [firebase.db]);
  useEffect(() => manager.startObserving(), [manager]);

  if (!scope) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <UserScopeContext value={scope}>
        <ProfileProvider scope={scope} signOut={manager.signOut}>
          {children}
        </ProfileProvider>
      </UserScopeContext>
    </QueryClientProvider>
  );
}

/**
 * Returns `{ userId, profile, status, profileError, refetchProfile, countUnsentItems, signOut }`.
 * `status` is 'guest', 'profile-loading', 'profile-missing' (Profile setup is due) or 'signed-in'.
 * `profile` is the live `users/{userId}` document, and null in every status but 'signed-in'.
 */
export function useSession() {
  return useContext(SessionContext);
}

export function useUserScope() {
  return useContext(UserScopeContext);
}

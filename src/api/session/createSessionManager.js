import { onAuthStateChanged, signOut as signOutOfFirebase } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { STORAGE_KEY_PREFIX } from '../storage/userStorage.js';
import { openUserScope } from './openUserScope.js';

const LAST_USER_ID_KEY = `${STORAGE_KEY_PREFIX}lastUserId`;

/** Keeps `store.scope` (null until the first is open) in step with the user of Firebase Auth. */
export function createSessionManager({ auth, asyncStorage, queryClient, onError }) {
  const store = createStore(() => ({ scope: null }));
  let isStarted = false;
  let lastTask = Promise.resolve();

  function runSerially(task) {
    lastTask = lastTask.then(task).catch(onError);
    return lastTask;
  }

  async function switchScope(userId) {
    const previousScope = store.getState().scope;
    if (!isStarted || previousScope?.userId === userId) return;
    previousScope?.close();
    if (previousScope?.userId) queryClient.clear();

    const scope = await openUserScope({ userId, asyncStorage, queryClient, onError });
    if (!isStarted) {
      scope.close();
      return;
    }
    if (previousScope?.userId === null) {
      scope.adoptGuestStores(previousScope);
      previousScope.storage.clear();
    }
    store.setState({ scope });
    if (userId) await asyncStorage.setItem(LAST_USER_ID_KEY, userId);
    else await asyncStorage.removeItem(LAST_USER_ID_KEY);
  }

  // Auth reloads the stored user from the server before it reports one, which takes up to 60 s on
  // a stalled connection. The last user's data is shown in the meantime.
  async function restoreLastScope() {
    const userId = auth.currentUser?.uid ?? (await asyncStorage.getItem(LAST_USER_ID_KEY));
    if (userId) await switchScope(userId);
  }

  /** Returns a function that stops the manager. */
  function startObserving() {
    isStarted = true;
    runSerially(restoreLastScope);
    const unsubscribe = onAuthStateChanged(auth, (user) =>
      runSerially(() => switchScope(user?.uid ?? null)),
    );
    return () => {
      isStarted = false;
      unsubscribe();
      store.getState().scope?.close();
      store.setState({ scope: null });
      queryClient.clear();
    };
  }

  /** Only this clears a user's storage: an expired session keeps its unsent queue items. */
  async function signOut() {
    const { scope } = store.getState();
    await signOutOfFirebase(auth);
    await runSerially(() => switchScope(null));
    await scope.storage.clear();
  }

  return { store, startObserving, signOut };
}

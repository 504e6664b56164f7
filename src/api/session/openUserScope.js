import { QUERY_CACHE_NAME, startQueryPersistence } from '../storage/queryPersistence.js';
import { openUserStorage } from '../storage/userStorage.js';

/** Everything that the device keeps for one user, or for the guest: storage, stores and queues. */
export async function openUserScope({ userId, asyncStorage, queryClient, onError }) {
  const storage = await openUserStorage({ asyncStorage, userId, onError });
  const cleanupFunctions = [await startQueryPersistence({ queryClient, storage, onError })];
  const instancesByName = new Map();

  return {
    userId,
    storage,

    /** Returns the scope's one instance called `name`, which `createInstance` makes on first use. */
    getInstance(name, createInstance) {
      if (!instancesByName.has(name)) instancesByName.set(name, createInstance());
      return instancesByName.get(name);
    },

    addCleanup(cleanupFunction) {
      cleanupFunctions.push(cleanupFunction);
    },

    /** Copies the stores of `guestScope`, so that a cart or a filter survives signing in. */
    adoptGuestStores(guestScope) {
      for (const name of guestScope.storage.listNames()) {
        if (name !== QUERY_CACHE_NAME && storage.getItem(name) === null) {
          storage.setItem(name, guestScope.storage.getItem(name));
        }
      }
    },

    close() {
      for (const cleanupFunction of cleanupFunctions.splice(0)) cleanupFunction();
    },
  };
}

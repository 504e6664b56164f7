import { useStore } from 'zustand';

import { createPersistedStore } from '../storage/createPersistedStore.js';
import { useUserScope } from './SessionProvider.js';

/**
 * Defines a zustand store that is persisted for each user, and returns its selector hook:
 * `const useCart = createUserStoreHook('cart', (set, get) => ({ ... }))`. The stored state is there
 * on the first render. `persistOptions` are zustand's (`partialize`, `version`, `migrate`).
 */
export function createUserStoreHook(name, initializeState, persistOptions) {
  const storeName = `stores/${name}`;
  return function useUserStore(selector) {
    const { storage, getInstance } = useUserScope();
    const store = getInstance(storeName, () =>
      createPersistedStore({ storage, name: storeName, initializeState, ...persistOptions }),
    );
    return useStore(store, selector);
  };
}

import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { replaceDate, reviveDate } from './serialization.js';

/** A zustand store kept in a user storage. `persistOptions` go to zustand's persist middleware. */
export function createPersistedStore({ storage, name, initializeState, ...persistOptions }) {
  return createStore(
    persist(initializeState, {
      name,
      storage: createJSONStorage(() => storage, { replacer: replaceDate, reviver: reviveDate }),
      ...persistOptions,
    }),
  );
}

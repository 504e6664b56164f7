import { createUserStoreHook } from '../../api/index.js';

// Apple sends the name only on the first authorization, so it is stored until Profile setup.
export const useSignUpStore = createUserStoreHook('signUp', (set) => ({
  suggestedName: '',
  setSuggestedName: (suggestedName) => set({ suggestedName }),
}));

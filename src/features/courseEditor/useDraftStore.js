import { createUserStoreHook } from '../../api/index.js';

const MAX_DRAFTS = 20;

/** Unsaved editor input: `drafts` is `[{ key, courseId, values, stepHistory }]`, newest first. */
export const useDraftStore = createUserStoreHook('courseDrafts', (set, get) => {
  const omitDraft = (key) => get().drafts.filter((draft) => draft.key !== key);
  return {
    drafts: [],
    findDraft: (key) => get().drafts.find((draft) => draft.key === key) ?? null,
    storeDraft: (draft) => set({ drafts: [draft, ...omitDraft(draft.key)].slice(0, MAX_DRAFTS) }),
    removeDraft: (key) => set({ drafts: omitDraft(key) }),
  };
});

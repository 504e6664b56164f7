import { create } from 'zustand';

/** Passes a search result to Room detail (`viewedQuote`), and the choice back (`chosenQuote`). */
export const useRoomChoiceStore = create((set) => ({
  viewedQuote: null,
  chosenQuote: null,
  viewQuote: (viewedQuote) => set({ viewedQuote, chosenQuote: null }),
  chooseQuote: (chosenQuote) => set({ chosenQuote }),
  clearChoice: () => set({ chosenQuote: null }),
}));

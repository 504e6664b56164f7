import { useServices } from '../services/ServicesProvider.js';

/** Returns `{ app, auth, db, functions }`. */
export function useFirebase() {
  return useServices().firebase;
}

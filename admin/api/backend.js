import { initializeApp } from 'firebase/app';
import { browserSessionPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { createContext, useContext } from 'react';

export const BackendContext = createContext(null);

/** The sign-in ends with the tab, and Firestore Lite has no cache, so no data stays on disk. */
export function createBackend({ firebaseOptions, functionsUrl }) {
  const app = initializeApp(firebaseOptions);
  return {
    auth: initializeAuth(app, { persistence: browserSessionPersistence }),
    db: getFirestore(app),
    // The Content Security Policy allows only this origin, which can be a custom domain.
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}

export function useBackend() {
  return useContext(BackendContext);
}

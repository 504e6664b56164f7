import { useMutation, useQueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { useEffect, useState } from 'react';

import { useBackend } from './backend.js';

/** The Firebase user, null when signed out, and undefined until that is known. */
export function useAccount() {
  const { auth } = useBackend();
  const queryClient = useQueryClient();
  const [account, setAccount] = useState(undefined);
  useEffect(
    () =>
      onAuthStateChanged(auth, (user) => {
        if (!user) queryClient.clear();
        setAccount(user);
      }),
    [auth, queryClient],
  );
  return account;
}

export function useSignIn() {
  const { auth } = useBackend();
  return useMutation({
    mutationFn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
    gcTime: 0,
  });
}

export function useSignOut() {
  const { auth } = useBackend();
  return () => signOut(auth);
}

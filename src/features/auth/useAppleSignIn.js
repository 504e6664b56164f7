import { useMutation, useQuery } from '@tanstack/react-query';

import { signInWithAppleToken } from '../../api/auth.js';
import { isConnectionError, useFirebase } from '../../api/index.js';
import { OperationError } from '../../domain/errors.js';
import { useServices } from '../../services/ServicesProvider.js';
import { useSignUpStore } from './useSignUpStore.js';

export function useAppleSignIn() {
  const { appleSignIn } = useServices();
  const { auth } = useFirebase();
  const setSuggestedName = useSignUpStore((state) => state.setSuggestedName);

  const availability = useQuery({
    queryKey: ['appleSignInAvailability'],
    queryFn: () => appleSignIn.isAvailable(),
    staleTime: Infinity,
  });

  const signIn = useMutation({
    async mutationFn() {
      try {
        const authorization = await appleSignIn.signIn();
        if (authorization === null) return;
        if (authorization.displayName) setSuggestedName(authorization.displayName);
        await signInWithAppleToken(auth, authorization);
      } catch (error) {
        if (isConnectionError(error) || error.code === 'account-disabled') throw error;
        throw new OperationError('apple-sign-in-failed', error.message);
      }
    },
  });

  return { isAvailable: availability.data === true, signIn };
}

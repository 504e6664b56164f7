import { useQuery } from '@tanstack/react-query';
import { EmailAuthProvider, OAuthProvider, reauthenticateWithCredential } from 'firebase/auth';

import { runAuthRequest } from './auth.js';
import { callOperation } from './callOperation.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { useFirebase } from './useFirebase.js';

const WRONG_PASSWORD = { code: 'wrong-password', field: 'password' };

const ERRORS_BY_AUTH_CODE = {
  'auth/invalid-credential': WRONG_PASSWORD,
  'auth/wrong-password': WRONG_PASSWORD,
  'auth/user-mismatch': { code: 'wrong-apple-account' },
  'auth/too-many-requests': { code: 'rate-limited' },
};

/** Returns all pages of the export as `{ account, ...sections }`. */
export async function fetchAccountData(functions) {
  const data = {};
  let cursor = null;
  do {
    const page = await callOperation(functions, 'exportAccountData', { cursor });
    data.account ??= page.account;
    for (const [name, documents] of Object.entries(page.sections)) {
      (data[name] ??= []).push(...documents);
    }
    cursor = page.nextCursor;
  } while (cursor);
  return data;
}

/** Never cached, because the user confirms these exact consequences. */
export function useDeletionPreview() {
  const { functions } = useFirebase();
  const { userId } = useSession();
  return useQuery({
    queryKey: queryKeys.orders('deletionPreview', userId),
    queryFn: () => callOperation(functions, 'previewAccountDeletion'),
    gcTime: 0,
    staleTime: 0,
  });
}

export function hasAppleProvider(auth) {
  return auth.currentUser.providerData.some(({ providerId }) => providerId === 'apple.com');
}

function reauthenticateUser(auth, credential) {
  return runAuthRequest(
    () => reauthenticateWithCredential(auth.currentUser, credential),
    ERRORS_BY_AUTH_CODE,
  );
}

export function reauthenticateWithPassword(auth, password) {
  return reauthenticateUser(auth, EmailAuthProvider.credential(auth.currentUser.email, password));
}

export function reauthenticateWithAppleToken(auth, { idToken, rawNonce }) {
  return reauthenticateUser(auth, new OAuthProvider('apple.com').credential({ idToken, rawNonce }));
}

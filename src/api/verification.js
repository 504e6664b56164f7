import { doc } from 'firebase/firestore';

import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { useFirebase } from './useFirebase.js';

/** The details that the user submitted last. Their status is also in the profile. */
export function useVerification() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.verification(userId),
    createSource: () => doc(db, 'verifications', userId),
  });
}

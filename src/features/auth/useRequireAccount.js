import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useSession } from '../../api/index.js';

/**
 * Returns `requireAccount(action)`, which runs `action({ userId, profile })`. A guest sees Welcome
 * first; the action runs when the calling screen regains focus, and is dropped if they stayed a guest.
 */
export function useRequireAccount() {
  const router = useRouter();
  const session = useSession();
  const sessionRef = useRef(session);
  const pendingActionRef = useRef(null);

  useEffect(() => {
    sessionRef.current = session;
  }, [session]);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      const { userId, profile } = sessionRef.current;
      if (userId !== null) action?.({ userId, profile });
    }, []),
  );

  return useCallback(
    (action) => {
      const { userId, profile } = sessionRef.current;
      if (userId !== null) {
        action({ userId, profile });
        return;
      }
      pendingActionRef.current = action;
      router.navigate('/welcome');
    },
    [router],
  );
}

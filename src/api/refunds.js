import { doc } from 'firebase/firestore';

import { useLiveQuery } from './liveQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { useFirebase } from './useFirebase.js';

export function useRefund(refundId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.orders('refund', userId, refundId),
    createSource: () => doc(db, 'refunds', refundId),
  });
}

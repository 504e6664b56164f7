import { useQuery } from '@tanstack/react-query';

import { callOperation } from './callOperation.js';
import { queryKeys } from './queryKeys.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

/** The payment gateway's `{ percent, fixedCents }`. */
export function useFeeSchedule() {
  const { functions } = useFirebase();
  return useQuery({
    queryKey: queryKeys.finance('feeSchedule'),
    queryFn: () => callOperation(functions, 'getFeeSchedule', {}),
    ...createPersistenceOptions({ group: 'feeSchedule', maxEntries: 1 }),
  });
}

import { useMutation, useQueryClient } from '@tanstack/react-query';

import { callOperation } from './callOperation.js';
import { useFirebase } from './useFirebase.js';

/**
 * A TanStack mutation that runs the operation `name` with the input given to `mutate`.
 * `invalidates` lists query key prefixes. They are refetched after a failure too, because a refusal
 * often means that the cached data is outdated, and a timed-out call may have succeeded.
 */
export function useOperation(name, { invalidates = [], timeoutMs, onSuccess, onError } = {}) {
  const { functions } = useFirebase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callOperation(functions, name, input, { timeoutMs }),
    onSuccess,
    onError,
    onSettled: () => {
      for (const queryKey of invalidates) queryClient.invalidateQueries({ queryKey });
    },
  });
}

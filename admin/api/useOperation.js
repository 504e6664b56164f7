import { useMutation, useQueryClient } from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';

import { useBackend } from './backend.js';

/** A mutation that runs the server operation `name`, and then refetches all data on the page. */
export function useOperation(name) {
  const { functions } = useBackend();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(input) {
      const response = await httpsCallable(functions, 'executeOperation')({ name, input });
      return response.data;
    },
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

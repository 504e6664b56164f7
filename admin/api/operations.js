import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';

import { useBackend } from './backend.js';

async function callOperation(functions, name, input) {
  const response = await httpsCallable(functions, 'executeOperation')({ name, input });
  return response.data;
}

/** A mutation that runs the server operation `name`, and then refetches all data on the page. */
export function useOperation(name) {
  const { functions } = useBackend();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callOperation(functions, name, input),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

/** A query for the result of an operation that changes nothing. */
export function useOperationQuery(name, input) {
  const { functions } = useBackend();
  return useQuery({
    queryKey: ['operation', name, input],
    queryFn: () => callOperation(functions, name, input),
  });
}

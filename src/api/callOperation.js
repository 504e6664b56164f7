import { httpsCallable } from 'firebase/functions';

import { runRequest } from './runRequest.js';

const OPERATION_TIMEOUT_MS = 30_000;
const MAX_CONTENTION_RETRIES = 3;
const CONTENTION_DELAY_MS = 250;

/** Calls a callable function and returns its result. Rejects with an OperationError. */
export async function callFunction(functions, name, data, options = {}) {
  const { timeoutMs = OPERATION_TIMEOUT_MS } = options;
  const callable = httpsCallable(functions, name, { timeout: timeoutMs });
  const response = await runRequest(() => callable(data), { timeoutMs });
  return response.data;
}

/** Runs a server operation. A 'contention' failure is retried with the same input. */
export async function callOperation(functions, name, input = {}, options = {}) {
  // The SDK encodes an undefined property as null, which an optional field of a schema rejects.
  const request = JSON.parse(JSON.stringify({ name, input }));
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await callFunction(functions, 'executeOperation', request, options);
    } catch (error) {
      if (error.code !== 'contention' || retryCount === MAX_CONTENTION_RETRIES) throw error;
      const delayMs = CONTENTION_DELAY_MS * 2 ** retryCount * (1 + Math.random());
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
}

import { onlineManager } from '@tanstack/react-query';

import { OperationError } from '../domain/errors.js';
import { convertError } from './errors.js';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Runs a network request, and rejects only with an OperationError: 'offline' without a connection,
 * 'timeout' after `timeoutMs`. The Firebase SDK alone leaves a stalled request pending for over a
 * minute. Direct Firestore writes use it too: `runRequest(() => setDoc(reference, data))`.
 */
export async function runRequest(sendRequest, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  if (!onlineManager.isOnline()) {
    throw new OperationError('offline', 'device has no network connection');
  }
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(
      () => reject(new OperationError('timeout', `no response within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    throw convertError(error);
  } finally {
    clearTimeout(timerId);
  }
}

import { environmentManager, QueryObserver, timeoutManager } from '@tanstack/react-query';

import { OperationError } from '../../domain/errors.js';
import { createQueryClient } from '../createQueryClient.js';

const intervalCallbacks = new Set();
let unsubscribe;

beforeAll(() => {
  environmentManager.setIsServer(() => false);
  timeoutManager.setTimeoutProvider({
    setTimeout: () => 0,
    clearTimeout: () => {},
    setInterval(callback) {
      intervalCallbacks.add(callback);
      return callback;
    },
    clearInterval: (callback) => intervalCallbacks.delete(callback),
  });
});

afterEach(() => unsubscribe());

/** Returns the observer of a query whose first request has failed, and whose second succeeds. */
async function observeFailedQuery(errorCode) {
  let requestCount = 0;
  const observer = new QueryObserver(createQueryClient(), {
    queryKey: ['courses'],
    async queryFn() {
      requestCount += 1;
      if (requestCount === 1) throw new OperationError(errorCode, 'first request failed');
      return ['yoga'];
    },
  });
  unsubscribe = observer.subscribe(() => {});
  await observer.getCurrentQuery().promise.catch(() => {});
  return observer;
}

async function runIntervals(observer) {
  for (const callback of [...intervalCallbacks]) callback();
  await observer.getCurrentQuery().promise?.catch(() => {});
}

test.each(['timeout', 'offline'])('refetches after %s while the device is online', async (code) => {
  const observer = await observeFailedQuery(code);

  await runIntervals(observer);

  expect(observer.getCurrentResult().data).toEqual(['yoga']);
});

test('stops polling after a success', async () => {
  const observer = await observeFailedQuery('timeout');

  await runIntervals(observer);

  expect(intervalCallbacks.size).toBe(0);
});

test('does not poll after a refusal', async () => {
  await observeFailedQuery('forbidden');

  expect(intervalCallbacks.size).toBe(0);
});

import { addHours } from 'date-fns/addHours';

import { OperationError } from '../src/domain/errors.js';
import { HOURLY_LIMITS } from '../src/domain/limits.js';
import { runTransaction } from './firestore/transactions.js';

export function getRateLimitPath({ userId }, limitName) {
  return `rateLimits/${userId}_${limitName}`;
}

/** Throws if the caller has reached the limit. Otherwise returns the counter of the current hour. */
export async function checkHourlyLimit(context, transaction, limitName) {
  const now = context.clock.now();
  const counter = await transaction.get(getRateLimitPath(context, limitName));
  if (!counter || counter.resetsAt <= now) {
    return { userId: context.userId, count: 0, resetsAt: addHours(now, 1) };
  }
  const limit = HOURLY_LIMITS[limitName];
  if (counter.count >= limit) {
    throw new OperationError(
      'rate-limited',
      `userId ${context.userId} reached ${limit} ${limitName} an hour`,
      { limit, limitName },
    );
  }
  return counter;
}

export async function incrementHourlyCounter(context, transaction, limitName) {
  const counter = await checkHourlyLimit(context, transaction, limitName);
  transaction.set(getRateLimitPath(context, limitName), { ...counter, count: counter.count + 1 });
}

export function consumeHourlyLimit(context, limitName) {
  return runTransaction(context, (transaction) =>
    incrementHourlyCounter(context, transaction, limitName),
  );
}

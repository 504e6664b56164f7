import { randomUUID } from 'node:crypto';

/**
 * Adds a job to the outbox, atomically with the other writes of `transaction`.
 *
 * A job handler `(context, payload)` runs at least once, so it must be idempotent. It continues by
 * returning `{ payload, runAt }`, either of which is optional: with the next cursor, or later.
 */
export function enqueueJob(context, transaction, name, payload, runAt = context.clock.now()) {
  transaction.set(`jobs/${randomUUID()}`, {
    name,
    payload,
    status: 'pending',
    runAt,
    attemptCount: 0,
    lastError: null,
    createdAt: context.clock.now(),
  });
}

import { GrpcStatus } from 'firebase-admin/firestore';

import { createTestContext } from '../../../test/support/createTestContext.js';
import { runTransaction } from '../transactions.js';

/** Resolves with the number of attempts of a transaction whose first attempt fails with `message`. */
function runWithInvalidArgument(message) {
  let attemptCount = 0;
  return runTransaction(createTestContext(), async (transaction) => {
    await transaction.get('sessions/session-1');
    attemptCount += 1;
    if (attemptCount > 1) return attemptCount;
    throw Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  });
}

test('retries a transaction that an abort has closed', async () => {
  expect(await runWithInvalidArgument('Transaction is invalid or closed.')).toBe(2);
});

test('reports contention if the transaction is closed in every attempt', async () => {
  const message = 'The referenced transaction has expired or is no longer valid.';
  const failAttempt = async () => {
    throw Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  };

  await expect(runTransaction(createTestContext(), failAttempt)).rejects.toMatchObject({
    code: 'contention',
  });
});

test('does not retry another invalid argument', async () => {
  await expect(runWithInvalidArgument('Document is too large.')).rejects.toThrow('too large');
});

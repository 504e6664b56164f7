import { getAccountDeletionPath, isSignInRecent } from '../../../src/domain/accountDeletion.js';
import { OperationError } from '../../../src/domain/errors.js';
import { runSellerTransaction } from '../../firestore/transactions.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { previewAccountDeletion } from './previewAccountDeletion.js';

/**
 * Deletes the profile at once, because every operation, sale and client write depends on it. The job
 * `eraseAccount` does the rest.
 */
export async function deleteAccount(context) {
  const { userId, user, token, clock } = context;
  if (!isSignInRecent(token.auth_time, clock.now())) {
    throw new OperationError(
      'reauthentication-required',
      `auth_time ${token.auth_time} of userId ${userId} is not recent`,
    );
  }
  const { blocker, finalBalanceCents } = await previewAccountDeletion(context);
  if (blocker) {
    throw new OperationError(
      blocker,
      `userId ${userId} has finalBalanceCents ${finalBalanceCents}`,
      { amountCents: Math.abs(finalBalanceCents) },
    );
  }

  await runSellerTransaction(context, userId, async (transaction) => {
    const path = getAccountDeletionPath(userId);
    if (await transaction.get(path)) return;
    const language = user?.language ?? 'en';
    transaction.set(path, {
      language,
      requestedAt: clock.now(),
      completedAt: null,
      // A payout must not take the earnings that the deletion's refunds still have to offset.
      isPayoutOnHold: true,
    });
    transaction.delete(`users/${userId}`);
    transaction.delete(`publicProfiles/${userId}`);
    enqueueJob(context, transaction, 'eraseAccount', { userId });
  });
}

import { OperationError } from '../../src/domain/errors.js';
import { assertVerified } from '../access.js';
import { payDueBalance } from '../billing/payouts.js';
import { runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { recordAdminAction } from './recordAdminAction.js';

async function requireFailed(transaction, path) {
  const document = await transaction.require(path);
  if (document.status !== 'failed') {
    throw new OperationError('not-failed', `document ${path} has status ${document.status}`);
  }
  return document;
}

export async function retryJob(context, { jobId }) {
  await runTransaction(context, async (transaction) => {
    const targetPath = `jobs/${jobId}`;
    const { name, payload } = await requireFailed(transaction, targetPath);
    transaction.delete(targetPath);
    enqueueJob(context, transaction, name, payload);
    recordAdminAction(context, transaction, {
      action: 'job-retried',
      targetPath,
      details: { name },
    });
  });
}

/** The gateway refused the last attempt for good, so the next one gets a new idempotency key. */
export async function retryRefund(context, { refundId }) {
  await runTransaction(context, async (transaction) => {
    const targetPath = `refunds/${refundId}`;
    const { attemptNumber } = await requireFailed(transaction, targetPath);
    transaction.update(targetPath, {
      status: 'pending',
      failureReason: null,
      refundRef: null,
      attemptNumber: attemptNumber + 1,
    });
    enqueueJob(context, transaction, 'sendRefund', { refundId });
    recordAdminAction(context, transaction, { action: 'refund-retried', targetPath });
  });
}

/** A failed payout's amount is back in the balance, so a retry pays whatever is due now. */
export async function retryPayout(context, { payoutId }) {
  const { userId } = await runTransaction(context, async (transaction) => {
    const targetPath = `payouts/${payoutId}`;
    const failedPayout = await requireFailed(transaction, targetPath);
    const verification = await transaction.get(`verifications/${failedPayout.userId}`);
    assertVerified({ id: failedPayout.userId, verificationStatus: verification?.status });
    recordAdminAction(context, transaction, { action: 'payout-retried', targetPath });
    return failedPayout;
  });
  const payout = await payDueBalance(context, userId);
  return { amountCents: payout?.amountCents ?? 0 };
}

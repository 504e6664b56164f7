import { addHours } from 'date-fns/addHours';

import { readDocument } from '../firestore/documents.js';
import { runTransaction } from '../firestore/transactions.js';
import { setVerificationStatus } from './verificationStatus.js';

/** The gateway never overrides an admin's rejection or suspension; `review` leaves it to an admin. */
function findNextStatus(status, gatewayStatus) {
  if (gatewayStatus === 'verified' && status === 'pending') return 'verified';
  if (gatewayStatus === 'rejected' && status !== 'suspended') return 'rejected';
  return status;
}

/** Copies the gateway's onboarding state to the user's verification, and returns that state. */
export async function syncVerification(context, userId) {
  const path = `verifications/${userId}`;
  const previous = await readDocument(context, path);
  if (!previous) return null;
  const onboarding = await context.paymentGateway.getOnboarding({
    accountId: previous.paymentAccountId,
  });
  if (onboarding.status === 'pending') return onboarding.status;

  await runTransaction(context, async (transaction) => {
    const verification = await transaction.require(path);
    if (verification.paymentAccountId !== previous.paymentAccountId) return;
    transaction.update(path, { gatewayStatus: onboarding.status });
    const status = findNextStatus(verification.status, onboarding.status);
    if (status === verification.status) return;
    await setVerificationStatus(context, transaction, {
      userId,
      status,
      reason: onboarding.reason,
    });
  });
  return onboarding.status;
}

/** Covers a webhook that is lost, or that arrives before the verification is stored. */
export async function pollVerification(context, { userId }) {
  const gatewayStatus = await syncVerification(context, userId);
  return gatewayStatus === 'pending' ? { runAt: addHours(context.clock.now(), 1) } : null;
}

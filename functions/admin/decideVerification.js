import { OperationError } from '../../src/domain/errors.js';
import { setVerificationStatus } from '../accounts/verificationStatus.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { recordAdminAction } from './recordAdminAction.js';

const APPROVABLE_GATEWAY_STATUSES = ['review', 'verified'];

/** `status` is 'verified', 'rejected' or 'suspended'. Approving also lifts a suspension. */
export async function decideVerification(context, { userId, status, reason }) {
  await runSellerTransaction(context, userId, async (transaction) => {
    const targetPath = `verifications/${userId}`;
    const verification = await transaction.require(targetPath);
    if (verification.status === status) return;
    const isApproval = status === 'verified';
    if (isApproval && !APPROVABLE_GATEWAY_STATUSES.includes(verification.gatewayStatus)) {
      throw new OperationError(
        'approval-not-allowed',
        `userId ${userId} has gatewayStatus ${verification.gatewayStatus}`,
      );
    }
    await setVerificationStatus(context, transaction, {
      userId,
      status,
      reason: isApproval ? null : reason,
    });
    recordAdminAction(context, transaction, {
      action: `verification-${status}`,
      targetPath,
      reason,
    });
  });
}

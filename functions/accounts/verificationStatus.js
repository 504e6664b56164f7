import { enqueueJob } from '../jobs/enqueueJob.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';

/** Writes `status` to every document that mirrors it, and lists or unlists the seller's courses. */
export async function setVerificationStatus(context, transaction, { userId, status, reason }) {
  const verification = await transaction.require(`verifications/${userId}`);
  const user = await transaction.get(`users/${userId}`);
  const isVerified = status === 'verified';
  transaction.update(`verifications/${userId}`, { status, reason });
  // A deleted account keeps its verification until the final payout.
  if (!user) return;
  transaction.update(`users/${userId}`, { verificationStatus: status, verificationReason: reason });
  transaction.update(`publicProfiles/${userId}`, {
    isVerified,
    vatPercent: verification.vatPercent,
  });
  if (isVerified !== (user.verificationStatus === 'verified')) {
    enqueueJob(context, transaction, 'syncLeaderListings', { leaderId: userId });
  }
  if (status === user.verificationStatus || status === 'pending') return;

  enqueueNotification(context, transaction, {
    userId,
    type: `verification-${status}`,
    params: { reason },
    path: '/verification',
  });
}

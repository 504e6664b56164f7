import { enqueueJob } from '../jobs/enqueueJob.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';

/** Writes `status` to every document that mirrors it, and lists or unlists the seller's courses. */
export async function setVerificationStatus(context, transaction, { userId, status, reason }) {
  const [user, verification] = await transaction.requireAll([
    `users/${userId}`,
    `verifications/${userId}`,
  ]);
  const isVerified = status === 'verified';
  transaction.update(`verifications/${userId}`, { status, reason });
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

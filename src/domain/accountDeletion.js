import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { OperationError } from './errors.js';

const MAX_SIGN_IN_AGE_SECONDS = 300;

/** The document exists from the request on, and outlives the account. */
export function getAccountDeletionPath(userId) {
  return `accountDeletions/${userId}`;
}

/** `accountDeletion` is the document at `getAccountDeletionPath`, or null. */
export function assertNotDeleted(accountDeletion) {
  if (accountDeletion) {
    throw new OperationError('account-deleted', `userId ${accountDeletion.id} is deleted`);
  }
}

/** `authTime` is the ID token's `auth_time` claim, in seconds since the epoch. */
export function isSignInRecent(authTime, now) {
  return differenceInSeconds(now, new Date(authTime * 1000)) <= MAX_SIGN_IN_AGE_SECONDS;
}

/**
 * Returns the error code that prevents a deletion, or null. `finalBalanceCents` is the balance after
 * the deletion's own cancellations. Only a verified seller can be paid.
 */
export function findDeletionBlocker({ finalBalanceCents, verificationStatus }) {
  if (finalBalanceCents < 0) return 'balance-negative';
  if (finalBalanceCents > 0 && verificationStatus !== 'verified') return 'balance-not-payable';
  return null;
}

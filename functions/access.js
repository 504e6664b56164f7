import { OperationError } from '../src/domain/errors.js';
import { hasSellerRole } from '../src/domain/profile.js';

const ROLE_CHECKS = {
  user: () => true,
  leader: (user) => user.roles.includes('leader'),
  provider: (user) => user.roles.includes('provider'),
  seller: hasSellerRole,
  admin: (user) => user.roles.includes('admin'),
};

/** `guest` needs nothing, `account` a sign-in, and every other `access` value a profile too. */
export function assertAccess(access, { userId, user }) {
  if (access === 'guest') return;
  if (!userId) throw new OperationError('unauthenticated', `access ${access} requires a sign-in`);
  if (access === 'account') return;
  if (!user || !ROLE_CHECKS[access](user)) {
    throw new OperationError('forbidden', `userId ${userId} lacks access ${access}`);
  }
}

/** Returns `document` if its `ownerField` is the caller's id. */
export function assertOwner({ userId }, document, ownerField) {
  if (document[ownerField] !== userId) {
    throw new OperationError(
      'forbidden',
      `userId ${userId} is not the ${ownerField} of document ${document.id}`,
    );
  }
  return document;
}

export function assertVerified(user) {
  if (user.verificationStatus !== 'verified') {
    throw new OperationError(
      'not-verified',
      `userId ${user.id} has verificationStatus ${user.verificationStatus}`,
    );
  }
}

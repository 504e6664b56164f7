import { toLocalDate } from '../../src/domain/dates.js';
import { OperationError } from '../../src/domain/errors.js';
import { hasMinimumAge, MIN_SELLER_AGE } from '../../src/domain/verification.js';
import { deriveId } from '../firestore/ids.js';
import { runTransaction } from '../firestore/transactions.js';
import { resolveVenue } from '../geocoding/resolveVenue.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { setVerificationStatus } from './verificationStatus.js';

/** A verified seller submits again to change their details; sales pause until the gateway decides. */
function assertCanSubmit({ id, verificationStatus }) {
  if (['pending', 'suspended'].includes(verificationStatus)) {
    throw new OperationError(
      'verification-already-submitted',
      `userId ${id} has verificationStatus ${verificationStatus}`,
    );
  }
}

/** Invoice numbers and monthly totals follow the time zone of the seller's address. */
async function findTimeZone({ postcode, city }) {
  const { timeZone } = await resolveVenue({ street: '', postcode, city, pin: null });
  return timeZone;
}

export async function submitVerification(context, { requestId, iban, ...details }) {
  const { userId, user, clock, paymentGateway } = context;
  assertCanSubmit(user);
  const timeZone = await findTimeZone(details.address);
  if (!hasMinimumAge(details.dateOfBirth, toLocalDate(clock.now(), timeZone))) {
    throw new OperationError('under-age', `dateOfBirth is under ${MIN_SELLER_AGE} years ago`, {
      field: 'dateOfBirth',
      limit: MIN_SELLER_AGE,
    });
  }

  const { accountId } = await paymentGateway.createOnboarding({
    ...details,
    iban,
    reference: userId,
    idempotencyKey: deriveId('onboarding', userId, requestId),
  });

  await runTransaction(context, async (transaction) => {
    assertCanSubmit(await transaction.require(`users/${userId}`));
    transaction.set(`verifications/${userId}`, {
      ...details,
      timeZone,
      ibanLast4: iban.slice(-4),
      paymentAccountId: accountId,
      gatewayStatus: 'pending',
      submittedAt: clock.now(),
    });
    transaction.update(`users/${userId}`, { paymentAccountId: accountId });
    await setVerificationStatus(context, transaction, { userId, status: 'pending', reason: null });
    enqueueJob(context, transaction, 'pollVerification', { userId });
  });
}

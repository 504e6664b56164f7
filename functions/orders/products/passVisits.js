import { OperationError } from '../../../src/domain/errors.js';
import { findPassRejection } from '../../../src/domain/passes.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';

export async function redeemPassVisits(
  transaction,
  { passPurchaseId, userId, sessions, visitCount },
) {
  const path = `passPurchases/${passPurchaseId}`;
  const passPurchase = await transaction.require(path);
  if (passPurchase.userId !== userId || passPurchase.courseId !== sessions[0].courseId) {
    throw new OperationError(
      'forbidden',
      `passPurchaseId ${passPurchaseId} belongs to another userId or courseId`,
    );
  }
  const rejectionCode = findPassRejection(passPurchase, { sessions, visitCount });
  if (rejectionCode) {
    throw new OperationError(
      rejectionCode,
      `passPurchaseId ${passPurchaseId} cannot cover visitCount ${visitCount}: ${rejectionCode}`,
    );
  }
  transaction.update(path, { visitsLeft: passPurchase.visitsLeft - visitCount });
}

/** A visit that returns to a refunded pass can no longer be used, so it is refunded too. */
export async function returnPassVisit(context, transaction, passPurchaseId) {
  const path = `passPurchases/${passPurchaseId}`;
  const { visitsLeft, status, orderId, refundReason } = await transaction.require(path);
  transaction.update(path, { visitsLeft: visitsLeft + 1 });
  if (status === 'refunded') {
    enqueueJob(context, transaction, 'refundReturnedVisits', {
      orderId,
      itemIds: [passPurchaseId],
      reason: refundReason,
    });
  }
}

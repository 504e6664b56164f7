import { GrpcStatus } from 'firebase-admin/firestore';

import { OperationError } from '../../src/domain/errors.js';
import { BufferedTransaction } from './BufferedTransaction.js';

const CLOSED_TRANSACTION_PATTERN = /transaction has expired|invalid or closed/;

/**
 * The SDK resends a query that was aborted, in the transaction that the abort closed. The resulting
 * INVALID_ARGUMENT is turned back into an abort, which is retried and then reported as contention.
 */
function toRetryableError(error) {
  const isClosed =
    error.code === GrpcStatus.INVALID_ARGUMENT && CLOSED_TRANSACTION_PATTERN.test(error.message);
  if (!isClosed) return error;
  return Object.assign(new Error(error.message, { cause: error }), { code: GrpcStatus.ABORTED });
}

/** Firestore retries `callback`; gateway calls must stay outside it. */
export async function runTransaction({ db }, callback) {
  try {
    return await db.runTransaction(async (firestoreTransaction) => {
      const transaction = new BufferedTransaction(db, firestoreTransaction);
      try {
        const result = await callback(transaction);
        transaction.flush();
        return result;
      } catch (error) {
        throw toRetryableError(error);
      }
    });
  } catch (error) {
    if (error.code === GrpcStatus.ABORTED) throw new OperationError('contention', error.message);
    throw error;
  }
}

/**
 * Runs one transaction of `sellerId` at a time in this process, because all of them lock the same
 * sessions, totals and invoice counter. Correctness does not depend on the queue. `callback` must
 * not start another seller transaction.
 */
export function runSellerTransaction(context, sellerId, callback) {
  return context.sellerQueue.enqueueTask(sellerId, () => runTransaction(context, callback));
}

import { GrpcStatus } from 'firebase-admin/firestore';

import { OperationError } from '../../src/domain/errors.js';
import { BufferedTransaction } from './BufferedTransaction.js';

/** Firestore retries `callback`; gateway calls must stay outside it. */
export async function runTransaction({ db }, callback) {
  try {
    return await db.runTransaction(async (firestoreTransaction) => {
      const transaction = new BufferedTransaction(db, firestoreTransaction);
      const result = await callback(transaction);
      transaction.flush();
      return result;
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

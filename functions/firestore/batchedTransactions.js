import { OperationError } from '../../src/domain/errors.js';
import { runTransaction } from './transactions.js';

// Keeps a batch of the largest orders below Firestore's request limit of 10 MiB.
const MAX_BATCH_SIZE = 20;

/** An OperationError concerns one step. Any other error fails or retries the whole transaction. */
async function runStep(transaction, { callback }) {
  try {
    return { result: await transaction.runWithSavepoint(callback) };
  } catch (error) {
    if (!(error instanceof OperationError)) throw error;
    return { error };
  }
}

async function runSteps(transaction, steps) {
  await transaction.getAll(steps.flatMap(({ paths }) => paths));
  const outcomes = [];
  for (const step of steps) outcomes.push(await runStep(transaction, step));
  return outcomes;
}

/**
 * Like runSellerTransaction, except that the steps that wait for `sellerId` share one transaction
 * (group commit), so that a rush on one session costs one read and one commit for many buyers.
 * `step` is `{ paths, callback }`: `paths` are fetched ahead, and `callback` must not query.
 */
export async function runBatchedSellerTransaction(context, sellerId, step) {
  const { result, error } = await context.sellerQueue.enqueueBatchItem(sellerId, step, {
    runBatch: (steps) => runTransaction(context, (transaction) => runSteps(transaction, steps)),
    maxBatchSize: MAX_BATCH_SIZE,
  });
  if (error) throw error;
  return result;
}

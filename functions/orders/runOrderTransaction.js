import { runBatchedSellerTransaction } from '../firestore/batchedTransactions.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { products } from './products/index.js';

/** Runs `callback(transaction)` for an order, after fetching `paths` in one request. */
export function runOrderTransaction(context, { type, sellerId }, { paths, callback }) {
  if (products[type].isBatchable) {
    return runBatchedSellerTransaction(context, sellerId, { paths, callback });
  }
  return runSellerTransaction(context, sellerId, async (transaction) => {
    await transaction.getAll(paths);
    return callback(transaction);
  });
}

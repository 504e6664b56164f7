import { groupRefundedItems } from '../../../src/domain/payouts.js';
import { readQuery } from '../../firestore/documents.js';
import { runSellerTransaction } from '../../firestore/transactions.js';
import { selectDocuments } from '../selectDocuments.js';

// Firestore limits a transaction to 10 MiB, changed index entries included.
const ITEMS_PER_TRANSACTION = 250;

function selectUnpaidEntries(context, sellerId) {
  return selectDocuments(context, 'ledgerEntries', { sellerId, payoutId: null });
}

export function readUnpaidEntries(context, sellerId) {
  return readQuery(selectUnpaidEntries(context, sellerId));
}

/**
 * Makes the entries of refunded items due now. They sum to minus the processing, which no later
 * payout could offset if they stayed due after the date of the cancelled session.
 */
export async function offsetCancelledSales(context, sellerId) {
  const now = context.clock.now();
  const entries = await readQuery(
    selectUnpaidEntries(context, sellerId).where('availableAt', '>', now),
  );
  const refundedItems = groupRefundedItems(entries);
  // An item's entries move together, so that a payout never takes a sale without its refund.
  for (let index = 0; index < refundedItems.length; index += ITEMS_PER_TRANSACTION) {
    const pageEntries = refundedItems.slice(index, index + ITEMS_PER_TRANSACTION).flat();
    await runSellerTransaction(context, sellerId, (transaction) => {
      pageEntries.forEach(({ id }) =>
        transaction.update(`ledgerEntries/${id}`, { availableAt: now }),
      );
    });
  }
}

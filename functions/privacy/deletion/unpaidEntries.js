import { readQuery } from '../../firestore/documents.js';
import { runSellerTransaction } from '../../firestore/transactions.js';
import { selectDocuments } from '../selectDocuments.js';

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
export function offsetCancelledSales(context, sellerId) {
  return runSellerTransaction(context, sellerId, async (transaction) => {
    const now = context.clock.now();
    const entries = await transaction.query(
      selectUnpaidEntries(context, sellerId).where('availableAt', '>', now),
    );
    const netCentsByItemId = new Map();
    for (const { itemId, netCents } of entries) {
      netCentsByItemId.set(itemId, (netCentsByItemId.get(itemId) ?? 0) + netCents);
    }
    for (const { id } of entries.filter(({ itemId }) => netCentsByItemId.get(itemId) <= 0)) {
      transaction.update(`ledgerEntries/${id}`, { availableAt: now });
    }
  });
}

/** Keeps the weekly run from paying out earnings that the deletion's refunds still have to offset. */
export async function postponeEarnings(context, transaction, { sellerId, availableAt }) {
  const entries = await transaction.query(
    selectUnpaidEntries(context, sellerId).where('availableAt', '<=', availableAt),
  );
  entries.forEach(({ id }) => transaction.update(`ledgerEntries/${id}`, { availableAt }));
}

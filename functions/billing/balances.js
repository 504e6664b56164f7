import { sumCents } from '../../src/domain/money.js';
import { selectFrozenEntries } from '../../src/domain/payouts.js';
import { runSellerTransaction } from '../firestore/transactions.js';

/** Returns the unpaid entries that are due at `dueAt` and not frozen by a dispute. */
export async function readDueEntries({ db }, transaction, { sellerId, dueAt }) {
  const entries = await transaction.query(
    db
      .collection('ledgerEntries')
      .where('sellerId', '==', sellerId)
      .where('payoutId', '==', null)
      .where('availableAt', '<=', dueAt),
  );
  if (entries.length === 0) return [];
  const disputes = await transaction.query(
    db.collection('disputes').where('sellerId', '==', sellerId).where('status', '==', 'open'),
  );
  const frozenEntries = new Set(selectFrozenEntries(entries, disputes));
  return entries.filter((entry) => !frozenEntries.has(entry));
}

/** Stores a seller's due sum for the back office. A missing document means 0. */
export async function saveDueBalance({ clock }, transaction, sellerId, dueCents) {
  const path = `balances/${sellerId}`;
  if (((await transaction.get(path))?.dueCents ?? 0) === dueCents) return;
  transaction.set(path, { sellerId, dueCents, updatedAt: clock.now() });
}

/** Job: follows the refund of a sale that was paid out, which can make the due sum negative. */
export async function refreshDueBalance(context, { sellerId }) {
  await runSellerTransaction(context, sellerId, async (transaction) => {
    const dueAt = context.clock.now();
    const entries = await readDueEntries(context, transaction, { sellerId, dueAt });
    await saveDueBalance(context, transaction, sellerId, sumCents(entries, 'netCents'));
  });
}

/** Returns the entries that a payout may include now. An open dispute freezes its order's entries. */
export async function readDueEntries({ db, clock }, transaction, sellerId) {
  const entries = await transaction.query(
    db
      .collection('ledgerEntries')
      .where('sellerId', '==', sellerId)
      .where('payoutId', '==', null)
      .where('availableAt', '<=', clock.now()),
  );
  if (entries.length === 0) return [];
  const disputes = await transaction.query(
    db.collection('disputes').where('sellerId', '==', sellerId).where('status', '==', 'open'),
  );
  const frozenOrderIds = new Set(disputes.map(({ orderId }) => orderId));
  return entries.filter(({ orderId }) => !frozenOrderIds.has(orderId));
}

/** Stores what stays due after a payout attempt, for the back office. A missing document means 0. */
export async function saveDueBalance({ clock }, transaction, sellerId, dueCents) {
  const path = `balances/${sellerId}`;
  if (((await transaction.get(path))?.dueCents ?? 0) === dueCents) return;
  transaction.set(path, { sellerId, dueCents, updatedAt: clock.now() });
}

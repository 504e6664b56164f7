import { toLocalMonth } from '../../src/domain/dates.js';

function createEntry({ clock }, payout, fields) {
  return {
    sellerId: payout.userId,
    orderId: null,
    grossCents: 0,
    feeCents: 0,
    processingCents: 0,
    month: toLocalMonth(clock.now(), payout.timeZone),
    availableAt: clock.now(),
    createdAt: clock.now(),
    ...fields,
  };
}

/** Debits the seller. The entries that carry the payout's id then sum to zero. */
export function recordPayout(context, transaction, payout) {
  transaction.set(
    `ledgerEntries/payout_${payout.id}`,
    createEntry(context, payout, {
      type: 'payout',
      netCents: -payout.amountCents,
      payoutId: payout.id,
    }),
  );
}

/** Credits a failed payout back. The entry is due at once, so the next payout includes it. */
export function recordPayoutReversal(context, transaction, payout) {
  transaction.set(
    `ledgerEntries/payout-reversal_${payout.id}`,
    createEntry(context, payout, {
      type: 'payout-reversal',
      netCents: payout.amountCents,
      payoutId: null,
      reversedPayoutId: payout.id,
    }),
  );
}

// A list is `{ collectionName, filters, order, reference }`. `filters` and `order` hold the
// arguments of Firestore's `where` and `orderBy`. With `reference`, the rows are the documents of
// its `collectionName` whose ids the matches hold in `idField`.

const OLDEST_FIRST = ['createdAt', 'asc'];
const NEWEST_FIRST = ['createdAt', 'desc'];

export function defineList(collectionName, fieldValues, order) {
  const filters = Object.entries(fieldValues).map(([field, value]) => [field, '==', value]);
  return { collectionName, filters, order };
}

export const VERIFICATION_LISTS = {
  review: defineList('verifications', { status: 'pending', gatewayStatus: 'review' }, [
    'submittedAt',
    'asc',
  ]),
  pending: defineList('verifications', { status: 'pending', gatewayStatus: 'pending' }, [
    'submittedAt',
    'asc',
  ]),
  verified: defineList('verifications', { status: 'verified' }, ['submittedAt', 'desc']),
  rejected: defineList('verifications', { status: 'rejected' }, ['submittedAt', 'desc']),
  suspended: defineList('verifications', { status: 'suspended' }, ['submittedAt', 'desc']),
};

export const DISPUTE_LISTS = {
  open: defineList('disputes', { status: 'open' }, OLDEST_FIRST),
  refunded: defineList('disputes', { status: 'refunded' }, NEWEST_FIRST),
  dismissed: defineList('disputes', { status: 'dismissed' }, NEWEST_FIRST),
};

export const REPORT_LISTS = {
  open: defineList('reports', { status: 'open' }, OLDEST_FIRST),
  removed: defineList('reports', { status: 'removed' }, NEWEST_FIRST),
  dismissed: defineList('reports', { status: 'dismissed' }, NEWEST_FIRST),
};

export const FAILURE_LISTS = {
  refunds: defineList('refunds', { status: 'failed' }, OLDEST_FIRST),
  // A payout keeps the status 'failed'. It is unresolved until a later one includes its reversal.
  payouts: {
    ...defineList('ledgerEntries', { type: 'payout-reversal', payoutId: null }, [
      'availableAt',
      'asc',
    ]),
    reference: { collectionName: 'payouts', idField: 'reversedPayoutId' },
  },
  jobs: defineList('jobs', { status: 'failed' }, OLDEST_FIRST),
};

export const BALANCE_LISTS = {
  negative: {
    collectionName: 'balances',
    filters: [['dueCents', '<', 0]],
    order: ['dueCents', 'asc'],
  },
};

export const AUDIT_LISTS = { all: defineList('auditLog', {}, NEWEST_FIRST) };

/** `fieldValues` is empty for all orders, or holds a `userId` or a `sellerId`. */
export function defineOrderList(fieldValues) {
  return defineList('orders', fieldValues, NEWEST_FIRST);
}

/** Each seller has their own sequence, so one invoice number can match many orders. */
export function defineInvoiceOrderList(number) {
  return {
    ...defineList('invoices', { number }, ['issuedAt', 'desc']),
    reference: { collectionName: 'orders', idField: 'orderId' },
  };
}

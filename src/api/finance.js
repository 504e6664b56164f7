import { useQuery } from '@tanstack/react-query';
import {
  collection,
  doc,
  getAggregateFromServer,
  limit,
  query,
  sum,
  where,
} from 'firebase/firestore';

import { sumCents } from '../domain/money.js';
import { getNextPayoutRunStart, selectFrozenEntries } from '../domain/payouts.js';
import { fetchDocuments } from './documents.js';
import { useLiveQuery } from './liveQuery.js';
import { usePagedQuery } from './pagedQuery.js';
import { queryKeys } from './queryKeys.js';
import { runRequest } from './runRequest.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

const PAGE_SIZE = 20;
const MAX_OPEN_DISPUTES = 20;
const NO_EARNINGS = { totalCents: 0, dueCents: 0 };

const persistenceOptions = createPersistenceOptions({ group: 'finance' });

async function fetchNetCents(entries) {
  const snapshot = await runRequest(() =>
    getAggregateFromServer(entries, { netCents: sum('netCents') }),
  );
  return snapshot.data().netCents;
}

async function fetchEarnings(entries, payoutAt) {
  const [totalCents, dueCents] = await Promise.all([
    fetchNetCents(entries),
    fetchNetCents(query(entries, where('availableAt', '<=', payoutAt))),
  ]);
  return { totalCents, dueCents };
}

function fetchOpenDisputes(db, sellerId) {
  return fetchDocuments(
    query(
      collection(db, 'disputes'),
      where('sellerId', '==', sellerId),
      where('status', '==', 'open'),
      limit(MAX_OPEN_DISPUTES),
    ),
  );
}

async function fetchFrozenEarnings(disputes, unpaidEntries, payoutAt) {
  if (disputes.length === 0) return NO_EARNINGS;
  const orderIds = disputes.map(({ orderId }) => orderId);
  const entries = await fetchDocuments(query(unpaidEntries, where('orderId', 'in', orderIds)));
  const frozenEntries = selectFrozenEntries(entries, disputes);
  const dueEntries = frozenEntries.filter(({ availableAt }) => availableAt <= payoutAt);
  return {
    totalCents: sumCents(frozenEntries, 'netCents'),
    dueCents: sumCents(dueEntries, 'netCents'),
  };
}

/** Sums only entries without a payout, so its cost does not grow with the seller's history. */
async function fetchBalance(db, sellerId, now) {
  const payoutAt = getNextPayoutRunStart(now);
  const unpaidEntries = query(
    collection(db, 'ledgerEntries'),
    where('sellerId', '==', sellerId),
    where('payoutId', '==', null),
  );
  const [unpaid, disputes] = await Promise.all([
    fetchEarnings(unpaidEntries, payoutAt),
    fetchOpenDisputes(db, sellerId),
  ]);
  const frozen = await fetchFrozenEarnings(disputes, unpaidEntries, payoutAt);
  const dueCents = unpaid.dueCents - frozen.dueCents;
  const frozenCents = frozen.totalCents;
  return {
    payoutAt,
    dueCents,
    frozenCents,
    laterCents: unpaid.totalCents - frozenCents - dueCents,
    disputes,
  };
}

/**
 * `{ payoutAt, dueCents, laterCents, frozenCents, disputes }`; the three amounts sum to the balance.
 * A persisted result can lack `disputes`, the open ones.
 */
export function useBalance() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useQuery({
    queryKey: queryKeys.finance('balance', userId),
    queryFn: () => fetchBalance(db, userId, new Date()),
    refetchOnMount: 'always',
    ...persistenceOptions,
  });
}

/** The stored totals of `months` (at most 30). A month without bookings has no document. */
export function useMonthlyTotals(months) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.finance('monthlyTotals', userId, months),
    createSource: () =>
      query(
        collection(db, 'monthlyTotals'),
        where('sellerId', '==', userId),
        where('month', 'in', months),
      ),
    ...persistenceOptions,
  });
}

export function usePayouts({ enabled }) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return usePagedQuery({
    queryKey: queryKeys.payouts('list', userId),
    createSource: () => query(collection(db, 'payouts'), where('userId', '==', userId)),
    order: [['createdAt', 'desc']],
    pageSize: PAGE_SIZE,
    enabled,
    ...persistenceOptions,
  });
}

export function usePayout(payoutId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.payouts('detail', userId, payoutId),
    createSource: () => doc(db, 'payouts', payoutId),
  });
}

export function usePayoutEntries(payoutId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return usePagedQuery({
    queryKey: queryKeys.payouts('entries', userId, payoutId),
    createSource: () =>
      query(
        collection(db, 'ledgerEntries'),
        where('sellerId', '==', userId),
        where('payoutId', '==', payoutId),
      ),
    order: [['createdAt', 'desc']],
  });
}

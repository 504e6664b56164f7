import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { addDaysToDate } from '../domain/dates.js';
import { getEarningsAvailableAt } from '../domain/deadlines.js';
import { ACTIVE_BOOKING_STATUSES } from '../domain/roomBookings.js';
import { useLiveQuery } from './liveQuery.js';
import { usePagedQuery } from './pagedQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

const MAX_PENDING_REQUESTS = 20;
const MAX_WEEK_ENTRIES = 1000;

/** The order holds the dates and statuses of all its bookings, so they cost one read. */
export function useRoomOrder(orderId) {
  const { db } = useFirebase();
  return useLiveQuery({
    queryKey: queryKeys.roomBookings('order', orderId),
    createSource: () => doc(db, 'orders', orderId),
    enabled: Boolean(orderId),
    ...createPersistenceOptions({ group: 'roomOrders', maxEntries: 5 }),
  });
}

/** The requests for the user's rooms, the most urgent first. */
export function usePendingRequests() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.roomBookings('requests', userId),
    createSource: () =>
      query(
        collection(db, 'orders'),
        where('sellerId', '==', userId),
        where('status', '==', 'authorized'),
        orderBy('expiresAt'),
        limit(MAX_PENDING_REQUESTS),
      ),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'roomRequests' }),
  });
}

/** The room orders that the user placed, newest first. */
export function useRentedOrders() {
  const { db } = useFirebase();
  const { userId } = useSession();
  return usePagedQuery({
    queryKey: queryKeys.roomBookings('rented', userId),
    createSource: () =>
      query(collection(db, 'orders'), where('userId', '==', userId), where('type', '==', 'room')),
    order: [['createdAt', 'desc']],
    enabled: userId !== null,
    staleTime: 0,
    ...createPersistenceOptions({ group: 'rentedOrders' }),
  });
}

/** The range is one day wider on each side, which covers the local week of every time zone. */
function getWeekRange(weekStart) {
  return [addDaysToDate(weekStart, -1), addDaysToDate(weekStart, 8)].map((date) => new Date(date));
}

function createRangeConstraints(field, [start, end]) {
  return [
    where(field, '>=', start),
    where(field, '<', end),
    orderBy(field),
    limit(MAX_WEEK_ENTRIES),
  ];
}

export function useWeekBookings(weekStart) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.roomBookings('week', userId, weekStart),
    createSource: () =>
      query(
        collection(db, 'roomBookings'),
        where('providerId', '==', userId),
        where('status', 'in', ACTIVE_BOOKING_STATUSES),
        ...createRangeConstraints('start', getWeekRange(weekStart)),
      ),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'weekBookings', maxEntries: 4 }),
  });
}

export function useWeekBlocks(weekStart) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.roomBookings('blocks', userId, weekStart),
    createSource: () =>
      query(
        collection(db, 'roomBlocks'),
        where('ownerId', '==', userId),
        ...createRangeConstraints('start', getWeekRange(weekStart)),
      ),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'weekBlocks', maxEntries: 4 }),
  });
}

/** The sales and refunds of the bookings that end in the week, cancelled ones included. */
export function useWeekLedgerEntries(weekStart) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.roomBookings('ledger', userId, weekStart),
    createSource: () =>
      query(
        collection(db, 'ledgerEntries'),
        where('sellerId', '==', userId),
        where('orderType', '==', 'room'),
        ...createRangeConstraints(
          'availableAt',
          getWeekRange(weekStart).map((end) => getEarningsAvailableAt(end)),
        ),
      ),
    enabled: userId !== null,
    ...createPersistenceOptions({ group: 'weekLedgerEntries', maxEntries: 4 }),
  });
}

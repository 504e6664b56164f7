import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { ATTENDED_CHECK_INS, getReviewId } from '../domain/reviews.js';
import { useLiveQuery } from './liveQuery.js';
import { usePagedQuery } from './pagedQuery.js';
import { queryKeys } from './queryKeys.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useDropExtraPages } from './useDropExtraPages.js';
import { useFirebase } from './useFirebase.js';

const LATEST_REVIEW_COUNT = 3;

function createReviewsQuery(db, courseId) {
  return query(
    collection(db, 'reviews'),
    where('courseId', '==', courseId),
    where('isRemoved', '==', false),
  );
}

export function useLatestReviews(course) {
  const { db } = useFirebase();
  return useLiveQuery({
    queryKey: queryKeys.reviews('latest', course.id),
    createSource: () =>
      query(
        createReviewsQuery(db, course.id),
        orderBy('createdAt', 'desc'),
        limit(LATEST_REVIEW_COUNT),
      ),
    enabled: course.ratingCount > 0,
    ...createPersistenceOptions({ group: 'latestReviews', maxEntries: 10 }),
  });
}

export function useReviews(courseId) {
  const { db } = useFirebase();
  const queryKey = queryKeys.reviews('list', courseId);
  useDropExtraPages(queryKey);
  return usePagedQuery({
    queryKey,
    createSource: () => createReviewsQuery(db, courseId),
    order: [['createdAt', 'desc']],
    staleTime: 0,
  });
}

export function useOwnReview(courseId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.reviews('own', userId, courseId),
    createSource: () => doc(db, 'reviews', getReviewId(courseId, userId)),
    enabled: userId !== null,
  });
}

/** `data` is the user's checked-in ticket of the course that ends first, or null. */
export function useFirstAttendedTicket(courseId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.tickets('attended', userId, courseId),
    createSource: () =>
      query(
        collection(db, 'tickets'),
        where('holderId', '==', userId),
        where('courseId', '==', courseId),
        where('status', '==', 'valid'),
        where('checkIn', 'in', ATTENDED_CHECK_INS),
        orderBy('end'),
        limit(1),
      ),
    select: ([ticket = null]) => ticket,
    enabled: userId !== null,
  });
}

import { useFirstAttendedTicket, useOwnReview } from '../../api/reviews.js';
import { combineQueries } from '../../api/combineQueries.js';
import { useCurrentTime } from '../../components/index.js';
import { canRateAfterTicket } from '../../domain/tickets.js';

function getAccess({ ticket, review }, now) {
  if (review?.isRemoved) return 'removed';
  if (!ticket || !canRateAfterTicket(ticket, now)) return 'not-attended';
  return review ? 'edit' : 'create';
}

/**
 * A query whose `data` is `{ access, review }`. `access` is 'create', 'edit', 'not-attended' or
 * 'removed', and `review` is the user's own or null. A guest's query has no data.
 */
export function useReviewAccess(courseId) {
  const now = useCurrentTime();
  const query = combineQueries({
    ticket: useFirstAttendedTicket(courseId),
    review: useOwnReview(courseId),
  });
  const { data } = query;
  return { ...query, data: data && { access: getAccess(data, now), review: data.review } };
}

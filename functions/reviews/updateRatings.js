import { calculateRating } from '../../src/domain/reviews.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

/** Applies one review's change to its course, its leader's public profile and the listings. */
export async function updateRatings(context, transaction, { courseId, leaderId, ...change }) {
  if (change.stars === change.previousStars) return;
  for (const path of [`courses/${courseId}`, `publicProfiles/${leaderId}`]) {
    // A leader who deleted their account has no public profile.
    const document = await transaction.get(path);
    if (document) transaction.update(path, calculateRating(document, change));
  }
  enqueueJob(context, transaction, 'syncCourseListings', { courseId, leaderId });
}

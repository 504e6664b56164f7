import { z } from 'zod';

import { createOptionalTextSchema } from './fields.js';
import { MAX_REVIEW_LENGTH } from './limits.js';

export const STAR_VALUES = [5, 4, 3, 2, 1];
export const ATTENDED_CHECK_INS = ['scanned', 'manual'];

export const reviewSchema = z.object({
  stars: z.literal(STAR_VALUES, { error: 'stars-required' }),
  text: createOptionalTextSchema(MAX_REVIEW_LENGTH).default(''),
});

export function getReviewId(courseId, userId) {
  return `${courseId}_${userId}`;
}

/**
 * Returns the rating fields of a course or public profile after one review has changed from
 * `previousStars` to `stars`. Null means no review. `ratingDistribution` maps stars to a count.
 */
export function calculateRating(document, { previousStars, stars }) {
  const ratingDistribution = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, ...document.ratingDistribution };
  if (previousStars !== null) ratingDistribution[previousStars] -= 1;
  if (stars !== null) ratingDistribution[stars] += 1;

  const ratingCount = STAR_VALUES.reduce((count, value) => count + ratingDistribution[value], 0);
  const ratingSum = STAR_VALUES.reduce((sum, value) => sum + value * ratingDistribution[value], 0);
  const ratingAvg = ratingCount === 0 ? 0 : ratingSum / ratingCount;
  return { ratingDistribution, ratingCount, ratingSum, ratingAvg };
}

import { idSchema } from '../../src/domain/fields.js';
import { reviewSchema } from '../../src/domain/reviews.js';
import { saveReview } from './saveReview.js';

export const operations = {
  saveReview: {
    inputSchema: reviewSchema.extend({ courseId: idSchema }),
    access: 'user',
    handler: saveReview,
  },
};

import { z } from 'zod';

import { idSchema } from '../../src/domain/fields.js';
import { previewCourseCancellation, previewSessionCancellation } from './previewCancellation.js';

export const operations = {
  previewSessionCancellation: {
    inputSchema: z.object({ sessionId: idSchema }),
    access: 'leader',
    handler: previewSessionCancellation,
  },
  previewCourseCancellation: {
    inputSchema: z.object({ courseId: idSchema }),
    access: 'leader',
    handler: previewCourseCancellation,
  },
};

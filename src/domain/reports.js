import { z } from 'zod';

import { createOptionalTextSchema, idSchema } from './fields.js';
import { MAX_REASON_LENGTH } from './limits.js';

const REPORT_TARGET_TYPES = ['message', 'review', 'course', 'room'];
export const REPORT_REASONS = ['spam', 'harassment', 'misleading', 'illegal', 'other'];

export const reportTargetSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
});

export const reportSchema = reportTargetSchema
  .extend({
    reason: z.enum(REPORT_REASONS, { error: 'report-reason-required' }),
    comment: createOptionalTextSchema(MAX_REASON_LENGTH).default(''),
  })
  .refine(({ reason, comment }) => reason !== 'other' || comment !== '', {
    error: 'report-comment-required',
    path: ['comment'],
  });

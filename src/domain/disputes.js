import { z } from 'zod';

import { createTextSchema, idSchema } from './fields.js';
import { MAX_REASON_LENGTH } from './limits.js';

export const PROBLEM_CATEGORIES = ['did-not-happen', 'not-as-described', 'wrong-charge', 'other'];

export const reasonSchema = createTextSchema(MAX_REASON_LENGTH);

export const problemReportSchema = z.object({
  orderId: idSchema,
  category: z.enum(PROBLEM_CATEGORIES, { error: 'required' }),
  description: reasonSchema,
});

/** An order has at most one dispute of each `source`: 'buyer' or 'chargeback'. */
export function getDisputeId(orderId, source) {
  return `${source}_${orderId}`;
}

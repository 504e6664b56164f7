import { z } from 'zod';

import { toLocalDate } from './dates.js';
import { createIntegerSchema, createTextSchema, dateSchema, priceCentsSchema } from './fields.js';

const MAX_CODE_LENGTH = 30;

/** Codes ignore case and surrounding spaces. */
export const codeTextSchema = createTextSchema(MAX_CODE_LENGTH).normalize().toUpperCase();

export const discountCodeFields = {
  code: codeTextSchema.regex(/^[\p{L}\p{N}_-]+$/u, { error: 'invalid-code-characters' }),
  percentOff: createIntegerSchema(1, 100).nullable(),
  amountOffCents: priceCentsSchema.min(1, { error: 'invalid-amount' }).nullable(),
  maxUses: createIntegerSchema(1, 100_000).nullable(),
  validUntil: dateSchema.nullable(),
  active: z.boolean(),
};

export const discountCodeSchema = z
  .object(discountCodeFields)
  .refine(({ percentOff, amountOffCents }) => (percentOff === null) !== (amountOffCents === null), {
    path: ['percentOff'],
    error: 'required',
  });

/** Returns the error code that makes `discountCode` unusable, or null. */
export function findCodeRejection(discountCode, { now, timeZone }) {
  const { active, validUntil, maxUses, uses } = discountCode;
  if (!active || (validUntil !== null && toLocalDate(now, timeZone) > validUntil)) {
    return 'code-expired';
  }
  return maxUses !== null && uses >= maxUses ? 'code-used-up' : null;
}

import { z } from 'zod';

import { MAX_PRICE_CENTS } from './limits.js';

// Every message is an error code. The user text receives the issue's minimum or maximum as `limit`.

// Excludes "/" and the "__name__" form, which Firestore reads as a path and a reserved id.
export const idSchema = z
  .string({ error: 'required' })
  .regex(/^[A-Za-z0-9][\w-]{0,199}$/, { error: 'invalid-input' });

export const dateSchema = z.iso.date({ error: 'invalid-date' });
export const timeSchema = z.iso.time({ precision: -1, error: 'invalid-time' });
export const instantSchema = z.iso
  .datetime({ error: 'invalid-date' })
  .refine((text) => text >= '1970', { error: 'invalid-date' })
  .transform((text) => new Date(text));
export const weekdaySchema = z.int().min(1).max(7);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const centsSchema = z.int({ error: 'invalid-amount' }).min(0, { error: 'invalid-amount' });
export const priceCentsSchema = centsSchema.max(MAX_PRICE_CENTS, { error: 'price-too-high' });

export function createOptionalTextSchema(maxLength) {
  return z.string({ error: 'required' }).trim().max(maxLength, { error: 'too-long' });
}

export function createTextSchema(maxLength) {
  return createOptionalTextSchema(maxLength).min(1, { error: 'required' });
}

export function createIntegerSchema(minimum, maximum) {
  return z
    .int({ error: 'invalid-number' })
    .min(minimum, { error: 'too-small' })
    .max(maximum, { error: 'too-large' });
}

export function createListSchema(itemSchema, maxLength) {
  return z.array(itemSchema, { error: 'required' }).max(maxLength, { error: 'too-many' });
}

/** A non-empty list of distinct ids. */
export function createIdListSchema(maxLength) {
  return createListSchema(idSchema, maxLength)
    .min(1, { error: 'required' })
    .refine((ids) => new Set(ids).size === ids.length, { error: 'invalid-input' });
}

/** Converts a zod issue to the `{ code, details }` shape of an OperationError. */
export function describeIssue(issue) {
  const isErrorCode = /^[a-z]+(-[a-z]+)*$/.test(issue.message);
  return {
    code: isErrorCode ? issue.message : 'invalid-input',
    details: {
      field: issue.path.join('.'),
      limit: issue.maximum ?? issue.minimum ?? null,
      ...issue.params,
    },
  };
}

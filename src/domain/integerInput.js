import { z } from 'zod';

const integerTextSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, { error: 'invalid-number' })
  .transform((text) => (text === '' ? null : Number(text)));

/** Parses typed digits and validates the number with `integerSchema`. Empty text is refused. */
export function createIntegerInputSchema(integerSchema) {
  return integerTextSchema.pipe(z.number({ error: 'required' })).pipe(integerSchema);
}

/** Like createIntegerInputSchema, but empty text is null, which `integerSchema` must accept. */
export function createOptionalIntegerInputSchema(integerSchema) {
  return integerTextSchema.pipe(integerSchema);
}

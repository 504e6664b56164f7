import { z } from 'zod';

import { coordinatesSchema, createOptionalTextSchema, createTextSchema } from './fields.js';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from './limits.js';

// Covers every euro-area format, such as "10999", "1012 AB", "1100-148" and "D02 X285".
const POSTCODE_PATTERN = /^(?=.*\d)[A-Z\d][A-Z\d -]{2,9}$/i;

/** `street` includes the house number. */
export const addressSchema = z.object({
  street: createTextSchema(MAX_ADDRESS_LENGTH),
  postcode: z
    .string({ error: 'required' })
    .trim()
    .min(1, { error: 'required', abort: true })
    .regex(POSTCODE_PATTERN, { error: 'invalid-postcode' }),
  city: createTextSchema(MAX_NAME_LENGTH),
});

/** `pin` is the position that the user confirmed on the map. */
export const venueSchema = addressSchema.extend({
  name: createOptionalTextSchema(MAX_NAME_LENGTH).default(''),
  pin: coordinatesSchema.nullable().default(null),
});

/** Returns "Oranienstraße 25, 10999 Berlin", omitting empty parts. */
export function formatAddress({ street, postcode, city }) {
  const locality = [postcode, city].filter(Boolean).join(' ');
  return [street, locality].filter(Boolean).join(', ');
}

/** Takes a course or a ticket. */
export function formatVenue({ venueName, address }) {
  return [venueName, address].filter(Boolean).join(', ');
}

/** A candidate below street precision needs a confirmed pin before publication. */
export function isStreetPrecision(precision) {
  return precision === 'house' || precision === 'street';
}

import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { z } from 'zod';

import { addressSchema } from './address.js';
import { createTextSchema, dateSchema, idSchema } from './fields.js';
import { MAX_NAME_LENGTH } from './limits.js';
import { taxNumberSchema } from './taxNumber.js';

export const BUSINESS_TYPES = ['individual', 'company', 'nonprofit'];
export const VAT_MODES = ['small-business', 'exempt', 'rate'];
export const MIN_SELLER_AGE = 18;

const ibanSchema = createTextSchema(60)
  .transform((text) => electronicFormatIBAN(text.replace(/\s/g, '')))
  .refine((iban) => isValidIBAN(iban), { error: 'invalid-iban' });

export const verificationFields = {
  legalName: createTextSchema(MAX_NAME_LENGTH),
  dateOfBirth: dateSchema,
  address: addressSchema,
  businessType: z.enum(BUSINESS_TYPES, { error: 'required' }),
  taxNumber: taxNumberSchema,
  vatMode: z.enum(VAT_MODES, { error: 'required' }),
  vatPercent: z
    .number({ error: 'invalid-number' })
    .min(0, { error: 'too-small' })
    .max(30, { error: 'too-large' })
    .multipleOf(0.1, { error: 'invalid-number' }),
  iban: ibanSchema,
};

export const verificationSchema = z
  .object({ requestId: idSchema, ...verificationFields })
  .refine(({ vatMode, vatPercent }) => (vatMode === 'rate') === vatPercent > 0, {
    path: ['vatPercent'],
    error: 'invalid-vat-rate',
  });

/** Both parameters are YYYY-MM-DD. */
export function hasMinimumAge(dateOfBirth, today) {
  return dateOfBirth <= `${Number(today.slice(0, 4)) - MIN_SELLER_AGE}${today.slice(4)}`;
}

import * as jsvat from 'jsvat-next';

import { createTextSchema } from './fields.js';

// Node detects no named exports in this CommonJS package, and bundlers give it no default export.
const { checkVAT, countries } = jsvat.default ?? jsvat;

// A country prefix before a digit. National tax numbers have no common format or checksum.
const VAT_ID_PATTERN = /^(ATU|[A-Z]{2})\s*\d/i;

function isInvalidVatId(text) {
  if (!VAT_ID_PATTERN.test(text)) return false;
  const { isSupportedCountry, isValid } = checkVAT(text, countries);
  return isSupportedCountry && !isValid;
}

/** A national tax number, or a VAT id with a valid checksum. */
export const taxNumberSchema = createTextSchema(30)
  .regex(/\d{2}/, { error: 'invalid-tax-number' })
  .refine((text) => !isInvalidVatId(text), { error: 'invalid-vat-id' });

import { z } from 'zod';

import { addressSchema } from '../../domain/address.js';
import { hasMinimumAge, MIN_SELLER_AGE, verificationFields } from '../../domain/verification.js';

export const EMPTY_VALUES = {
  businessType: 'individual',
  legalName: '',
  dateOfBirth: null,
  street: '',
  postcode: '',
  city: '',
  taxNumber: '',
  vatMode: null,
  vatPercent: '',
  iban: '',
};

function parsePercent(text) {
  return Number(text.replace(',', '.').replace('%', ''));
}

function hasValidVatRate({ vatMode, vatPercent }) {
  if (vatMode !== 'rate') return true;
  const percent = parsePercent(vatPercent);
  return percent > 0 && verificationFields.vatPercent.safeParse(percent).success;
}

/** Returns the steps in order, each `{ name, schema }`. `today` is YYYY-MM-DD. */
export function createSteps(today) {
  const { businessType, legalName, dateOfBirth, taxNumber, vatMode, iban } = verificationFields;
  const adultDateOfBirth = dateOfBirth.refine((date) => hasMinimumAge(date, today), {
    error: 'under-age',
    params: { limit: MIN_SELLER_AGE },
  });
  const taxSchema = z
    .object({ taxNumber, vatMode, vatPercent: z.string() })
    .refine(hasValidVatRate, { path: ['vatPercent'], error: 'invalid-vat-rate' });
  return [
    {
      name: 'identity',
      schema: z.object({ businessType, legalName, dateOfBirth: adultDateOfBirth }),
    },
    { name: 'address', schema: addressSchema },
    { name: 'tax', schema: taxSchema },
    { name: 'payout', schema: z.object({ iban }) },
  ];
}

export function listStepFields(step) {
  return Object.keys(step.schema.shape);
}

/** Validates all `steps`, and returns the input of `submitVerification` without its `requestId`. */
export function createFormSchema(steps) {
  return steps
    .map(({ schema }) => schema)
    .reduce((left, right) => z.intersection(left, right))
    .transform(({ street, postcode, city, vatPercent, ...fields }) => ({
      ...fields,
      address: { street, postcode, city },
      vatPercent: fields.vatMode === 'rate' ? parsePercent(vatPercent) : 0,
    }));
}

/** The server keeps only the last digits of the IBAN, so that field starts empty. */
export function createResubmissionValues(verification) {
  const { businessType, legalName, dateOfBirth, address, taxNumber, vatMode } = verification;
  const vatPercent = vatMode === 'rate' ? String(verification.vatPercent) : '';
  return {
    businessType,
    legalName,
    dateOfBirth,
    ...address,
    taxNumber,
    vatMode,
    vatPercent,
    iban: '',
  };
}

import { collectFieldErrors } from '../../../components/forms/collectFieldErrors.js';
import { createFormSchema, createSteps, EMPTY_VALUES } from '../verificationForm.js';

const schema = createFormSchema(createSteps('2027-01-10'));
const VALUES = {
  businessType: 'individual',
  legalName: 'Lena Hoffmann',
  dateOfBirth: '1990-05-17',
  street: 'Oranienstraße 25',
  postcode: '10999',
  city: 'Berlin',
  taxNumber: '14/123/45678',
  vatMode: 'rate',
  vatPercent: '19',
  iban: 'DE89370400440532013000',
};

test('normalizes an IBAN in lower case with spaces', () => {
  const input = schema.parse({ ...VALUES, iban: 'de89 3704 0044 0532 0130 00' });

  expect(input.iban).toBe('DE89370400440532013000');
});

test('parses a VAT rate with a decimal comma', () => {
  expect(schema.parse({ ...VALUES, vatPercent: '5,5' }).vatPercent).toBe(5.5);
});

test('ignores a typed VAT rate for a small business', () => {
  expect(schema.parse({ ...VALUES, vatMode: 'small-business' }).vatPercent).toBe(0);
});

test('reports a missing VAT rate while other steps are incomplete', () => {
  const errors = collectFieldErrors(schema, { ...EMPTY_VALUES, vatMode: 'rate' });

  expect(errors.vatPercent.code).toBe('invalid-vat-rate');
});

test('rejects a seller on the day before the 18th birthday', () => {
  const errors = collectFieldErrors(schema, { ...VALUES, dateOfBirth: '2009-01-11' });

  expect(errors.dateOfBirth).toMatchObject({ code: 'under-age', details: { limit: 18 } });
});

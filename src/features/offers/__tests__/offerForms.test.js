import { collectFieldErrors } from '../../../components/forms/collectFieldErrors.js';
import { getFormatters } from '../../../i18n/formatters.js';
import {
  codeFormSchema,
  createCodeValues,
  createPassValues,
  passFormSchema,
} from '../offerForms.js';

const CODE_VALUES = {
  ...createCodeValues(null, getFormatters('en')),
  code: 'CLAY',
  percentOff: '10',
};

test('drops the percentage of an amount code', () => {
  const input = codeFormSchema.parse({
    ...CODE_VALUES,
    discountType: 'amount',
    amountOffCents: '8,50',
  });

  expect(input).toMatchObject({ percentOff: null, amountOffCents: 850 });
});

test('parses an empty maxUses as no limit', () => {
  expect(codeFormSchema.parse(CODE_VALUES).maxUses).toBeNull();
});

test.each([
  ['', 'required'],
  ['0', 'too-small'],
  ['101', 'too-large'],
  ['12,5', 'invalid-number'],
])('rejects percentOff "%s" as %s', (percentOff, expectedCode) => {
  const errors = collectFieldErrors(codeFormSchema, { ...CODE_VALUES, percentOff });

  expect(errors.percentOff.code).toBe(expectedCode);
});

test('keeps the price of a pass that is reopened and saved in German', () => {
  const pass = { courseId: 'c1', visits: 10, priceCents: 125050, validDays: 90, active: true };

  expect(passFormSchema.parse(createPassValues(pass, getFormatters('de'))).priceCents).toBe(125050);
});

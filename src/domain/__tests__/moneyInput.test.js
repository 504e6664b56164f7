import { chargeablePriceSchema } from '../course.js';
import { describeIssue } from '../fields.js';
import { createMoneyInputSchema } from '../moneyInput.js';

const priceSchema = createMoneyInputSchema(chargeablePriceSchema);

function getFirstError(text) {
  return describeIssue(priceSchema.safeParse(text).error.issues[0]);
}

test.each(['8,50', '8.50', '€ 8,5'])('parses "%s" as 850 cents', (text) => {
  expect(priceSchema.parse(text)).toBe(850);
});

test('names both readings of an ambiguous amount', () => {
  expect(getFirstError('1.250')).toMatchObject({
    code: 'ambiguous-amount',
    details: { text: '1.250', wholeAmount: '1250' },
  });
});

test.each([
  [' ', 'required'],
  ['ten', 'invalid-amount'],
  ['0,20', 'price-too-low'],
  ['5001', 'price-too-high'],
])('rejects "%s" with %s', (text, expectedCode) => {
  expect(getFirstError(text).code).toBe(expectedCode);
});

import { calculateDiscount, calculatePayout, calculateVat } from '../pricing.js';

const FEE_SCHEDULE = { percent: 1.5, fixedCents: 25 };

test('nets 1745 cents of 2000', () => {
  expect(calculatePayout(2000, FEE_SCHEDULE)).toEqual({
    platformFeeCents: 200,
    processingCents: 55,
    netCents: 1745,
  });
});

test('charges no fees on a gross amount of 0', () => {
  expect(calculatePayout(0, FEE_SCHEDULE)).toEqual({
    platformFeeCents: 0,
    processingCents: 0,
    netCents: 0,
  });
});

test('rounds a percent discount half up', () => {
  expect(calculateDiscount(3750, { percentOff: 15, amountOffCents: null })).toBe(563);
});

test('caps an amount discount at the subtotal', () => {
  expect(calculateDiscount(1000, { percentOff: null, amountOffCents: 2000 })).toBe(1000);
});

test('extracts the included VAT', () => {
  expect(calculateVat(8100, 19)).toBe(1293);
});

import fc from 'fast-check';

import { allocateCents, parseMoneyInput } from '../money.js';

describe('parseMoneyInput', () => {
  test.each([
    ['8,50', 850],
    ['8.50', 850],
    ['8,5', 850],
    ['€ 8', 800],
    [' 8 € ', 800],
    ['8,-', 800],
    ['12 EUR', 1200],
    [',99', 99],
    ['0', 0],
    ['1.250,00', 125000],
    ['1,250.00', 125000],
    ['1 250,00', 125000],
    ['19.99', 1999],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseMoneyInput(text)).toBe(expectedCents);
  });

  test.each(['1.250', '1,250'])('rejects the ambiguous %j', (text) => {
    expect(parseMoneyInput(text)).toBeNull();
  });

  test.each(['', '€', '-5', '1e3', '8,5,0', '12.34.56', 'ten', '9'.repeat(20)])(
    'rejects the malformed %j',
    (text) => {
      expect(parseMoneyInput(text)).toBeNull();
    },
  );
});

describe('allocateCents', () => {
  test('gives the remainder to the first of equal weights', () => {
    expect(allocateCents(3187, [1250, 1250, 1250])).toEqual([1063, 1062, 1062]);
  });

  test('gives the remainder to the largest fraction', () => {
    expect(allocateCents(100, [1, 2])).toEqual([33, 67]);
  });

  test('splits equally when all weights are zero', () => {
    expect(allocateCents(4, [0, 0])).toEqual([2, 2]);
  });

  test('preserves the total for any weights', () => {
    const weightLists = fc.array(fc.nat(500_000), { minLength: 1, maxLength: 120 });
    fc.assert(
      fc.property(fc.nat(60_000_000), weightLists, (totalCents, weights) => {
        expect(allocateCents(totalCents, weights).reduce((a, b) => a + b)).toBe(totalCents);
      }),
      { seed: 1 },
    );
  });
});

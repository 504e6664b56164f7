import { calculateClassResult } from '../classResult.js';

const CLASS = {
  priceCents: 2000,
  capacity: 12,
  rentCents: 4200,
  feeSchedule: { percent: 1.5, fixedCents: 25 },
};

test('subtracts the rent from the net payout of a full class', () => {
  expect(calculateClassResult(CLASS).fullClassCents).toBe(16740);
});

test.each([
  [0, 0],
  [3490, 2],
  [3491, 3],
  [30000, 18],
])('rentCents %i needs a breakEvenAttendance of %i', (rentCents, expectedAttendance) => {
  expect(calculateClassResult({ ...CLASS, rentCents }).breakEvenAttendance).toBe(
    expectedAttendance,
  );
});

test('a free course never covers the rent', () => {
  expect(calculateClassResult({ ...CLASS, priceCents: 0 })).toEqual({
    breakEvenAttendance: null,
    fullClassCents: -4200,
  });
});

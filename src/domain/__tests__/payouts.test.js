import { getNextPayoutRunStart, selectPayoutEntries, selectFrozenEntries } from '../payouts.js';

test.each([
  ['2027-03-07T23:30:00Z', '2027-03-08T06:00:00Z'],
  ['2027-03-08T05:59:59Z', '2027-03-08T06:00:00Z'],
  ['2027-03-08T06:00:00Z', '2027-03-15T06:00:00Z'],
  ['2027-12-31T12:00:00Z', '2028-01-03T06:00:00Z'],
])('the next payout run after %s starts at %s', (now, expectedStart) => {
  expect(getNextPayoutRunStart(new Date(now))).toEqual(new Date(expectedStart));
});

test.each([
  [
    [500, 300],
    [300, 500],
  ],
  [
    [500, 300, -100],
    [-100, 300],
  ],
  [
    [500, 300, -300, 900],
    [-300, 300, 500],
  ],
])('of the amounts %j, a payout of 2 entries takes %j', (amounts, expectedAmounts) => {
  const entries = amounts.map((netCents) => ({ netCents }));

  expect(selectPayoutEntries(entries, 2).map(({ netCents }) => netCents)).toEqual(expectedAmounts);
});

test.each([
  ['freezes a disputed sale', [1745], 1],
  ['freezes a partly refunded sale with its refund', [1745, -500], 2],
  ['does not freeze a refunded sale', [1745, -1800], 0],
  ['does not freeze the refund of a sale that was paid out', [-1745], 0],
])('%s', (name, amounts, expectedCount) => {
  const entries = amounts.map((netCents) => ({ orderId: 'order-1', itemId: 'item-1', netCents }));

  expect(selectFrozenEntries(entries, [{ orderId: 'order-1' }])).toHaveLength(expectedCount);
});

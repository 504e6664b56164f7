import { applyTicketTimes, getPurchaseStatus, groupOrderItems, isPurchase } from '../purchases.js';

const PAID_ORDER = { status: 'paid', totalCents: 4000, refundedCents: 0, creditedCents: 0 };

test.each([
  ['paid', {}],
  ['booked', { totalCents: 0 }],
  ['authorized', { status: 'authorized' }],
  ['refunding', { refundedCents: 2000 }],
  ['partly-refunded', { refundedCents: 2000, creditedCents: 2000 }],
  ['refunded', { status: 'refunded', refundedCents: 4000, creditedCents: 4000 }],
  ['cancelled', { status: 'refunded', totalCents: 0 }],
  ['returned', { status: 'failed', refundedCents: 4000 }],
  ['failed', { status: 'failed' }],
])('the purchase status is %s for %j', (expectedStatus, changes) => {
  expect(getPurchaseStatus({ ...PAID_ORDER, ...changes })).toBe(expectedStatus);
});

test('an abandoned checkout is no purchase', () => {
  expect(isPurchase({ status: 'failed', refundedCents: 0 })).toBe(false);
});

test('a returned late payment is a purchase', () => {
  expect(isPurchase({ status: 'failed', refundedCents: 4000 })).toBe(true);
});

test('counts a room booking that was cancelled without a refund as cancelled', () => {
  const items = [{ id: 'b1', start: new Date(0), priceCents: 4200, isRevoked: false }];

  expect(groupOrderItems({ items, cancellations: { b1: 'renter' } })).toMatchObject([
    { cancelledCount: 1, totalCents: 4200 },
  ]);
});

test("orders the items by their tickets' current times", () => {
  const items = [
    { id: 't1', start: new Date('2027-03-04T17:30:00Z') },
    { id: 't2', start: new Date('2027-03-11T17:30:00Z') },
  ];
  const movedTicket = { id: 't1', start: new Date('2027-03-18T17:30:00Z') };

  expect(applyTicketTimes({ items }, [movedTicket]).items).toMatchObject([
    { id: 't2', start: new Date('2027-03-11T17:30:00Z') },
    { id: 't1', start: new Date('2027-03-18T17:30:00Z') },
  ]);
});

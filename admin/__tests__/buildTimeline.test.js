import { buildTimeline } from '../pages/orders/buildTimeline.js';

const createDate = (day) => new Date(Date.UTC(2027, 2, day));

const ORDER = { createdAt: createDate(1), paidAt: createDate(1), totalCents: 2000 };

function listEventTypes(overrides) {
  const records = { order: ORDER, tickets: [], refunds: [], invoices: [], disputes: [] };
  return buildTimeline({ ...records, ...overrides }).map(({ type }) => type);
}

test('sorts the events of all records by date', () => {
  const eventTypes = listEventTypes({
    tickets: [{ checkedInAt: createDate(2) }],
    disputes: [{ source: 'buyer', createdAt: createDate(3), resolvedAt: createDate(4) }],
    refunds: [{ status: 'succeeded', createdAt: createDate(4), completedAt: createDate(5) }],
    invoices: [
      { type: 'credit-note', issuedAt: createDate(5) },
      { type: 'invoice', issuedAt: createDate(1) },
    ],
  });

  expect(eventTypes).toEqual([
    'placed',
    'paid',
    'ticketsIssued',
    'invoice',
    'checkedIn',
    'problemReported',
    'disputeResolved',
    'refundStarted',
    'refundSucceeded',
    'credit-note',
  ]);
});

test('an unpaid order has no payment event', () => {
  expect(listEventTypes({ order: { ...ORDER, paidAt: null } })).toEqual(['placed']);
});

test('a failed refund ends with its failure', () => {
  const refunds = [{ status: 'failed', createdAt: createDate(2), completedAt: null }];

  expect(listEventTypes({ refunds })).toEqual(['placed', 'paid', 'refundStarted', 'refundFailed']);
});

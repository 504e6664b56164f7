import { calculateEarnings } from '../calculateEarnings.js';

const WEEK = {
  rooms: [{ id: 'hall', timeZone: 'Europe/Berlin' }],
  dates: ['04', '05', '06', '07', '08', '09', '10'].map((day) => `2027-01-${day}`),
  bookings: [],
};

// Earnings become available 48 hours after the booking ends.
const SALE = {
  itemId: 'booking',
  subjectId: 'hall',
  grossCents: 4200,
  netCents: 3692,
  availableAt: new Date('2027-01-08T19:00Z'),
};

function calculateNetCents(...ledgerEntries) {
  return calculateEarnings({ ...WEEK, ledgerEntries }).netCents;
}

test('counts a confirmed booking', () => {
  const bookings = [{ id: 'booking' }];

  expect(calculateEarnings({ ...WEEK, bookings, ledgerEntries: [SALE] })).toEqual({
    netCents: 3692,
    bookingCount: 1,
    lateCancellationCount: 0,
  });
});

test('includes the rent of a booking that was cancelled without a refund', () => {
  expect(calculateEarnings({ ...WEEK, ledgerEntries: [SALE] })).toEqual({
    netCents: 3692,
    bookingCount: 0,
    lateCancellationCount: 1,
  });
});

test("deducts the processing that a provider's cancellation costs", () => {
  const refund = { ...SALE, grossCents: -4200, netCents: -3780 };

  expect(calculateEarnings({ ...WEEK, ledgerEntries: [SALE, refund] })).toEqual({
    netCents: -88,
    bookingCount: 0,
    lateCancellationCount: 0,
  });
});

test('omits a room that is not selected', () => {
  expect(calculateNetCents({ ...SALE, subjectId: 'loft' })).toBe(0);
});

test('includes a booking that ends at the last midnight of the week', () => {
  expect(calculateNetCents({ ...SALE, availableAt: new Date('2027-01-12T23:00Z') })).toBe(3692);
});

test('omits a booking that ends at the first midnight of the week', () => {
  expect(calculateNetCents({ ...SALE, availableAt: new Date('2027-01-05T23:00Z') })).toBe(0);
});

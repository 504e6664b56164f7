import { seedDatabase } from '../../../dev/seed/index.js';
import { toLocalMonth } from '../../../src/domain/dates.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { auditDatabase } from '../auditDatabase.js';

const SEED_TIMEOUT_MS = 300_000;

let context;

// Seeding is slow, so all tests share one database and each restores what it changed.
beforeAll(async () => {
  context = createTestContext();
  await seedDatabase(context);
}, SEED_TIMEOUT_MS);

/** Audits the database while one document has `changes`, or is deleted if they are null. */
async function auditWithFault(collectionName, filters, createChanges) {
  const [document] = await listDocuments(context, collectionName, filters);
  const { id, ...data } = document;
  const reference = context.db.doc(`${collectionName}/${id}`);
  const changes = await createChanges(document);
  await (changes ? reference.update(changes) : reference.delete());
  const problems = await auditDatabase(context);
  await reference.set(data);
  return problems.join('\n');
}

test('finds nothing in the seed data', async () => {
  expect(await auditDatabase(context)).toEqual([]);
});

test.each([
  ['sessions', { seatsTaken: 0 }, 'seatsTaken', 'seatsTaken is 1, expected 0'],
  ['sessions', { waitlistCount: 2 }, 'waitlistCount', 'waitlistCount is 3, expected 2'],
  ['waitlistEntries', { position: 2 }, 'position', 'waitlist positions is 1,3, expected 1,2'],
  ['waitlistEntries', {}, 'heldSeats', 'seatsTaken is 8, expected 9'],
  ['passPurchases', { visitsLeft: 9 }, 'visitsLeft', 'visitsLeft is 10, expected 9'],
  ['discountCodes', { code: 'CLAY10' }, 'uses', 'uses is 2, expected 1'],
  [
    'orders',
    { status: 'paid', refundedCents: 0 },
    'refundedCents',
    'refundedCents is 1, expected 0',
  ],
  ['ledgerEntries', { type: 'sale' }, 'grossCents', 'ledger grossCents is'],
  ['ledgerEntries', { type: 'sale' }, 'netCents', 'netCents is'],
  ['monthlyTotals', {}, 'feeCents', 'feeCents is'],
  ['monthlyTotals', {}, 'rentCents', 'rentCents is'],
  ['invoices', { type: 'fee-invoice' }, 'totalCents', 'invoices/fee_'],
  ['payouts', {}, 'amountCents', 'amountCents is'],
  [
    'invoices',
    { type: 'credit-note' },
    'vatCents',
    'vatCents of its invoice and credit notes is 1',
  ],
  ['invoices', { sequenceNumber: 1, type: 'invoice' }, 'sequenceNumber', 'count of number 1 is 0'],
])(
  'names a document of %s matching %j whose %s is 1 too high',
  async (collectionName, filters, fieldName, expectedText) => {
    const problems = await auditWithFault(collectionName, filters, (document) => ({
      [fieldName]: (document[fieldName] ?? 0) + 1,
    }));

    expect(problems).toContain(expectedText);
  },
);

test('names a missing ticket', async () => {
  expect(await auditWithFault('tickets', { status: 'valid' }, () => null)).toContain(
    'the number of valid tickets is',
  );
});

test('names a repeated invoice number', async () => {
  const problems = await auditWithFault('invoices', { sequenceNumber: 2 }, () => ({
    sequenceNumber: 1,
  }));

  expect(problems).toContain('the count of number 1 is 2, expected 1');
});

test('names overlapping confirmed bookings', async () => {
  const bookings = await listDocuments(context, 'roomBookings', { status: 'confirmed' });
  const { roomId, start, end } = bookings.at(-1);

  const problems = await auditWithFault('roomBookings', { status: 'confirmed' }, () => ({
    roomId,
    start,
    end,
  }));

  expect(problems).toContain('overlaps confirmed booking');
});

test('names a booking whose status differs from its order', async () => {
  const problems = await auditWithFault('roomBookings', { status: 'confirmed' }, () => ({
    status: 'cancelled',
  }));

  expect(problems).toContain('status is cancelled, expected confirmed');
});

test('names a booking that is missing from the occupancy of its room', async () => {
  const [{ roomId, start, timeZone }] = await listDocuments(context, 'roomBookings', {
    status: 'confirmed',
  });
  const filters = { __name__: `${roomId}_${toLocalMonth(start, timeZone)}` };

  expect(await auditWithFault('roomOccupancy', filters, () => null)).toContain(
    'its presence in roomOccupancy is false, expected true',
  );
});

import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { offsetCancelledSales } from '../deletion/unpaidEntries.js';

const SESSION_END = new Date('2027-04-01T18:00:00Z');

test('makes refunded items due beyond one transaction, and leaves a valid sale', async () => {
  const context = createTestContext();
  const batch = context.db.batch();
  const addEntry = (itemId, netCents) =>
    batch.set(context.db.collection('ledgerEntries').doc(), {
      sellerId: 'mara',
      payoutId: null,
      availableAt: SESSION_END,
      itemId,
      netCents,
    });
  addEntry('valid-ticket', 1745);
  for (let index = 0; index < 251; index += 1) {
    addEntry(`refunded-ticket-${index}`, 1745);
    addEntry(`refunded-ticket-${index}`, -1800);
  }
  await batch.commit();

  await offsetCancelledSales(context, 'mara');

  expect(await listDocuments(context, 'ledgerEntries', { availableAt: SESSION_END })).toMatchObject(
    [{ itemId: 'valid-ticket' }],
  );
});

import { FieldValue } from 'firebase-admin/firestore';

import { callOperation, editCourse, runDueJobs } from '../../../dev/factories/index.js';
import { listDocuments } from '../../../test/support/createTestContext.js';
import { createSale } from './payoutFixtures.js';

test("gives a sale its session's start as serviceStart", async () => {
  const { context } = await createSale();

  expect(await listDocuments(context, 'ledgerEntries')).toMatchObject([
    { serviceStart: new Date('2027-03-04T17:30:00Z') },
  ]);
});

test('moves serviceStart with the session', async () => {
  const { context, course } = await createSale();

  await editCourse(context, course, { schedule: { ...course.schedule, startTime: '19:00' } });
  await runDueJobs(context);

  expect(await listDocuments(context, 'ledgerEntries')).toMatchObject([
    { serviceStart: new Date('2027-03-04T18:00:00Z') },
  ]);
});

test('refunds a sale that has no serviceStart', async () => {
  const { context, order } = await createSale();
  const ticketId = order.items[0].id;
  const sale = context.db.doc(`ledgerEntries/sale_${ticketId}`);
  await sale.update({ serviceStart: FieldValue.delete() });

  await callOperation(context, order.buyer, 'cancelTicket', { ticketId });

  expect(await listDocuments(context, 'ledgerEntries', { type: 'refund' })).toMatchObject([
    { serviceStart: null },
  ]);
});

import {
  callOperation,
  createPaidOrder,
  createPublishedCourse,
  runDueJobs,
  runFeeInvoices,
  runSchedule,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';

/** Sells one €20 ticket on 1 March for a session in April. */
async function createSale() {
  const context = createTestContext();
  const course = await createPublishedCourse(context, { schedule: { startsInDays: 45 } });
  return { context, order: await createPaidOrder(context, { course }) };
}

function listFeeInvoices(context) {
  return listDocuments(context, 'invoices', { type: 'fee-invoice' });
}

function cancelTicket(context, { buyer, items }) {
  return callOperation(context, buyer, 'cancelTicket', { ticketId: items[0].id });
}

test("invoices a month's fees, VAT included, on the 2nd of the next month", async () => {
  const { context, order } = await createSale();
  context.clock.setTime('2027-04-02T00:00:00Z');
  await runSchedule(context);
  expect(await listFeeInvoices(context)).toMatchObject([
    {
      number: '2027-0001',
      month: '2027-03',
      buyerId: order.sellerId,
      issuer: { legalName: 'Studiolo GmbH' },
      lines: [{ totalCents: 200 }, { totalCents: 55 }],
      totalCents: 255,
      vatCents: 41,
    },
  ]);
});

test('issues none on the 1st, when the month has not ended in every time zone', async () => {
  const { context } = await createSale();
  context.clock.setTime('2027-04-01T23:59:00Z');
  await runSchedule(context);
  expect(await listFeeInvoices(context)).toEqual([]);
});

test('catches up on a month after the schedule missed the 2nd twice', async () => {
  const { context } = await createSale();
  await runSchedule(context);
  context.clock.setTime('2027-05-10T00:00:00Z');
  await runSchedule(context);
  await runSchedule(context);
  expect(await listFeeInvoices(context)).toMatchObject([{ month: '2027-03', totalCents: 255 }]);
});

test('retries a seller whose fee invoice threw an error in a job of its own', async () => {
  const { context } = await createSale();
  const operator = { ...context.config.operator, timeZone: 'Invalid/Zone' };
  await runFeeInvoices({ ...context, config: { ...context.config, operator } }, '2027-03');
  await runDueJobs(context);
  expect(await listFeeInvoices(context)).toMatchObject([{ number: '2027-0001' }]);
});

test('issues one fee invoice when the job runs twice', async () => {
  const { context } = await createSale();
  await runFeeInvoices(context, '2027-03');
  await runFeeInvoices(context, '2027-03');
  expect(await listFeeInvoices(context)).toMatchObject([{ number: '2027-0001' }]);
});

test('issues none for a month whose fees were all reversed', async () => {
  const { context, order } = await createSale();
  await cancelTicket(context, order);
  await runFeeInvoices(context, '2027-03');
  expect(await listFeeInvoices(context)).toEqual([]);
});

test('credits fees that a refund in a later month reversed', async () => {
  const { context, order } = await createSale();
  context.clock.setTime('2027-04-05T10:00:00Z');
  await cancelTicket(context, order);
  await runFeeInvoices(context, '2027-04');
  expect(await listFeeInvoices(context)).toMatchObject([{ totalCents: -255, vatCents: -41 }]);
});

test('addresses a deleted seller as on their last invoice', async () => {
  const { context, order } = await createSale();
  await context.db.doc(`verifications/${order.sellerId}`).delete();
  await runFeeInvoices(context, '2027-03');
  expect(await listFeeInvoices(context)).toMatchObject([{ buyer: { name: 'Mara Keller' } }]);
});

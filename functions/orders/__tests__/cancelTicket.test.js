import {
  callOperation,
  createPaidOrder,
  createPublishedCourse,
  deliverWebhooks,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { HOUR_MS, MINUTE_MS } from '../../../test/support/durations.js';
import {
  readLedgerBalance,
  readOrder,
  readPayment,
  readSeatsTaken,
} from '../../../test/support/orderState.js';

let context;
let course;

beforeEach(async () => {
  context = createTestContext();
  course = await createPublishedCourse(context);
});

function cancelTicket(order, index = 0) {
  return callOperation(context, order.buyer, 'cancelTicket', { ticketId: order.items[index].id });
}

test('allows a cancellation exactly 24 hours before the start', async () => {
  const order = await createPaidOrder(context, { course });
  context.clock.setTime(course.sessions[0].start.getTime() - 24 * HOUR_MS);

  expect(await cancelTicket(order)).toEqual({ refundCents: 2000 });
});

test('refuses a cancellation one millisecond after the deadline', async () => {
  const order = await createPaidOrder(context, { course });
  context.clock.setTime(course.sessions[0].start.getTime() - 24 * HOUR_MS + 1);

  await expect(cancelTicket(order)).rejects.toMatchObject({ code: 'cancellation-closed' });
});

test('keeps the order paid while one of its tickets is valid', async () => {
  const order = await createPaidOrder(context, { course, quantity: 2 });

  await cancelTicket(order);

  expect(await readOrder(context, order)).toMatchObject({ status: 'paid', refundedCents: 2000 });
  expect(await readSeatsTaken(context, course.sessions[0])).toBe(1);
});

test('refunds once when a ticket is cancelled twice', async () => {
  const order = await createPaidOrder(context, { course });

  await Promise.all([cancelTicket(order), cancelTicket(order)]);
  await runDueJobs(context);

  expect((await readPayment(context, order)).refunds).toMatchObject([{ amountCents: 2000 }]);
});

test("leaves the seller's balance at 0 after a buyer cancels", async () => {
  await cancelTicket(await createPaidOrder(context, { course }));

  expect(await readLedgerBalance(context, course.leader)).toBe(0);
});

test('refunds once when the gateway times out after refunding', async () => {
  const order = await createPaidOrder(context, { course });
  await cancelTicket(order);
  context.paymentGateway.scheduleTimeout('refund', 'after');
  await runDueJobs(context);

  context.clock.advance(MINUTE_MS);
  await runDueJobs(context);

  expect((await readPayment(context, order)).refunds).toHaveLength(1);
  expect(await listDocuments(context, 'refunds')).toMatchObject([{ status: 'succeeded' }]);
});

test('issues no credit note while the refund is pending', async () => {
  await context.paymentGateway.setOutcome('refund', 'pending');
  await cancelTicket(await createPaidOrder(context, { course }));

  await runDueJobs(context);

  expect(await listDocuments(context, 'invoices', { type: 'credit-note' })).toEqual([]);
});

test('issues the credit note when the gateway confirms a pending refund', async () => {
  await context.paymentGateway.setOutcome('refund', 'pending');
  await cancelTicket(await createPaidOrder(context, { course }));
  await runDueJobs(context);
  const [{ refundRef }] = await listDocuments(context, 'refunds');

  await context.paymentGateway.finishRefund({ refundId: refundRef, status: 'succeeded' });
  await deliverWebhooks(context);

  expect(await listDocuments(context, 'invoices', { type: 'credit-note' })).toMatchObject([
    { number: '2027-0002', totalCents: -2000 },
  ]);
});

test('records the reason of a failed refund', async () => {
  await context.paymentGateway.setOutcome('refund', 'failed');
  await cancelTicket(await createPaidOrder(context, { course }));

  await runDueJobs(context);

  expect(await listDocuments(context, 'refunds')).toMatchObject([
    { status: 'failed', failureReason: 'card-closed' },
  ]);
});

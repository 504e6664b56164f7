import {
  callOperation,
  createPaidOrder,
  createPendingOrder,
  createPublishedCourse,
  deliverWebhooks,
  payOrder,
  runDueJobs,
  runSchedule,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { MINUTE_MS } from '../../../test/support/durations.js';
import {
  listNotificationTypes,
  readLedgerBalance,
  readOrder,
  readPayment,
  readSeatsTaken,
} from '../../../test/support/orderState.js';
import { processPaymentWebhook } from '../../gateways/handlePaymentWebhook.js';

let context;

beforeEach(() => {
  context = createTestContext();
});

/** The payment is under way at the bank, where it can no longer be cancelled, when the hold expires. */
async function createExpiredOrder(options) {
  const order = await createPendingOrder(context, options);
  const { clientSecret } = order;
  await context.paymentGateway.confirmPayment({ clientSecret, outcome: 'processing' });
  context.clock.advance(16 * MINUTE_MS);
  await runSchedule(context);
  return order;
}

async function finishPayment(order) {
  await context.paymentGateway.finishPayment({ paymentId: order.paymentRef });
  await deliverWebhooks(context);
  await runDueJobs(context);
}

test('writes the ticket, the ledger entry, the invoice and the notification', async () => {
  const course = await createPublishedCourse(context);

  const order = await createPaidOrder(context, { course });
  await runDueJobs(context);

  expect(order).toMatchObject({ status: 'paid', invoiceNumber: '2027-0001' });
  expect(order.tickets).toMatchObject([{ status: 'valid', paidCents: 2000 }]);
  expect(await readLedgerBalance(context, course.leader)).toBe(1745);
  expect(await listNotificationTypes(context, order.buyer)).toEqual(['ticket-order-paid']);
});

test('settles once when the success event arrives twice, concurrently', async () => {
  const course = await createPublishedCourse(context);
  const { clientSecret } = await createPendingOrder(context, { course, quantity: 2 });
  await context.paymentGateway.confirmPayment({ clientSecret });
  const [request] = await context.paymentGateway.takeWebhookRequests();

  await Promise.all([request, request].map((copy) => processPaymentWebhook(context, copy)));

  expect(await listDocuments(context, 'tickets')).toHaveLength(2);
  expect(await listDocuments(context, 'invoices')).toHaveLength(1);
  expect(await listDocuments(context, 'monthlyTotals')).toMatchObject([{ grossCents: 4000 }]);
});

test('rejects a webhook with an invalid signature', async () => {
  const request = { rawBody: '{"type":"payment.updated"}', headers: {} };

  expect(await processPaymentWebhook(context, request)).toBe(false);
});

test('keeps the hold after a declined payment', async () => {
  const course = await createPublishedCourse(context);
  const { id: orderId, buyer, clientSecret } = await createPendingOrder(context, { course });
  await context.paymentGateway.confirmPayment({ clientSecret, outcome: 'card-declined' });

  const { status } = await callOperation(context, buyer, 'confirmOrder', { orderId });

  expect(status).toBe('pending');
  expect(await readSeatsTaken(context, course.sessions[0])).toBe(1);
});

test('gives abandoned seats to the next buyer after 15 minutes, with the first invoice number', async () => {
  const course = await createPublishedCourse(context, { capacity: 2 });
  await createPendingOrder(context, { course, quantity: 2 });
  context.clock.advance(15 * MINUTE_MS);

  const order = await createPaidOrder(context, { course, quantity: 2 });

  expect(order).toMatchObject({ status: 'paid', invoiceNumber: '2027-0001' });
});

test('settles instead of expiring an order whose success event was lost', async () => {
  const course = await createPublishedCourse(context);
  const order = await createPendingOrder(context, { course });
  await context.paymentGateway.confirmPayment({ clientSecret: order.clientSecret });
  context.clock.advance(15 * MINUTE_MS);

  await runSchedule(context);

  expect((await readOrder(context, order)).status).toBe('paid');
});

test('releases an expired hold while the gateway is unreachable', async () => {
  const course = await createPublishedCourse(context);
  await createPendingOrder(context, { course });
  context.clock.advance(15 * MINUTE_MS);
  context.paymentGateway.scheduleTimeout('getPayment', 'before');

  await runSchedule(context);

  expect(await readSeatsTaken(context, course.sessions[0])).toBe(0);
});

test('refunds a late payment once when another buyer has the seat', async () => {
  const course = await createPublishedCourse(context, { capacity: 1 });
  const lateOrder = await createExpiredOrder({ course });
  const otherOrder = await createPaidOrder(context, { course });

  await finishPayment(lateOrder);

  expect(await listDocuments(context, 'tickets')).toMatchObject([{ orderId: otherOrder.id }]);
  expect(await listDocuments(context, 'invoices')).toMatchObject([{ orderId: otherOrder.id }]);
  expect(await readSeatsTaken(context, course.sessions[0])).toBe(1);
  expect((await readPayment(context, lateOrder)).refunds).toMatchObject([{ amountCents: 2000 }]);
  expect(await listNotificationTypes(context, lateOrder.buyer)).toEqual(['payment-returned']);
});

test('gives a late payment the seat if it is still free', async () => {
  const course = await createPublishedCourse(context, { capacity: 1 });
  const lateOrder = await createExpiredOrder({ course });

  await finishPayment(lateOrder);

  expect((await readOrder(context, lateOrder)).status).toBe('paid');
  expect(await readSeatsTaken(context, course.sessions[0])).toBe(1);
});

test('refunds a payment for a replaced order', async () => {
  const course = await createPublishedCourse(context);
  const order = await createPendingOrder(context, { course });
  await context.paymentGateway.confirmPayment({ clientSecret: order.clientSecret });

  await createPendingOrder(context, { course, buyer: order.buyer, quantity: 2 });
  await runDueJobs(context);

  expect((await readPayment(context, order)).refunds).toMatchObject([{ amountCents: 2000 }]);
});

test('refunds a payment for a session that was cancelled during checkout', async () => {
  const course = await createPublishedCourse(context);
  const order = await createPendingOrder(context, { course });
  await callOperation(context, course.leader, 'cancelSession', {
    sessionId: course.sessions[0].id,
  });

  const settledOrder = await payOrder(context, order);

  expect(settledOrder).toMatchObject({
    status: 'failed',
    failureReason: 'session-cancelled',
    refundedCents: 2000,
  });
  expect(await readSeatsTaken(context, course.sessions[0])).toBe(0);
});

test('charges the seller for processing when a buyer cancels a ticket of a cancelled session', async () => {
  const course = await createPublishedCourse(context);
  const { buyer, tickets } = await createPaidOrder(context, { course });
  await callOperation(context, course.leader, 'cancelSession', {
    sessionId: course.sessions[0].id,
  });

  await callOperation(context, buyer, 'cancelTicket', { ticketId: tickets[0].id });
  await runDueJobs(context);

  expect(await readLedgerBalance(context, course.leader)).toBe(-55);
});

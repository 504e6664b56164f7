import {
  callOperation,
  createPublishedCourse,
  createUser,
  runSchedule,
} from '../../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../../test/support/createTestContext.js';
import { HOUR_MS } from '../../../../test/support/durations.js';
import { OperationError } from '../../../domain/errors.js';
import { confirmSubmittedOrder, payOrder } from '../orderPayment.js';

let context;
let buyer;
let orderInput;
let dependencies;
// The outcome of the next payment sheet, and the operation whose next response is lost.
let sheetOutcome;
let timeoutOperationName;
let sheetCount;

beforeEach(async () => {
  context = createTestContext();
  const course = await createPublishedCourse(context, { priceCents: 2000 });
  buyer = await createUser(context);
  let attempt = null;
  sheetOutcome = 'success';
  timeoutOperationName = null;
  sheetCount = 0;
  orderInput = {
    type: 'ticket',
    courseId: course.id,
    sessionIds: [course.sessions[0].id],
    quantity: 1,
    expectedTotalCents: 2000,
  };
  dependencies = {
    clock: context.clock,
    getAttempt: () => attempt,
    setAttempt(nextAttempt) {
      attempt = nextAttempt;
    },
    async callOperation(name, input) {
      const result = await callOperation(context, buyer, name, input);
      if (name !== timeoutOperationName) return result;
      timeoutOperationName = null;
      throw new OperationError('timeout', `no response to ${name}`);
    },
    paymentSheet: {
      async present({ clientSecret }) {
        sheetCount += 1;
        if (sheetOutcome === 'cancelled') return { status: 'cancelled' };
        return context.paymentGateway.confirmPayment({ clientSecret, outcome: sheetOutcome });
      },
    },
  };
});

async function listOrderStatuses() {
  return (await listDocuments(context, 'orders')).map(({ status }) => status).sort();
}

async function cancelPaymentSheet() {
  sheetOutcome = 'cancelled';
  await payOrder(dependencies, orderInput);
  sheetOutcome = 'success';
}

test('reuses the order after createOrder timed out', async () => {
  timeoutOperationName = 'createOrder';
  await expect(payOrder(dependencies, orderInput)).rejects.toMatchObject({ code: 'timeout' });

  await payOrder(dependencies, orderInput);

  expect(await listOrderStatuses()).toEqual(['paid']);
});

test('replaces the order when the input changes', async () => {
  await cancelPaymentSheet();

  await payOrder(dependencies, { ...orderInput, quantity: 2, expectedTotalCents: 4000 });

  expect(await listOrderStatuses()).toEqual(['failed', 'paid']);
});

test('creates a new order after the previous one expired', async () => {
  await cancelPaymentSheet();
  context.clock.advance(16 * 60_000);
  await runSchedule(context);

  await payOrder(dependencies, orderInput);

  expect(await listOrderStatuses()).toEqual(['failed', 'paid']);
});

test('creates a new order for the same input after the previous one was paid', async () => {
  await payOrder(dependencies, orderInput);

  await payOrder(dependencies, orderInput);

  expect(await listOrderStatuses()).toEqual(['paid', 'paid']);
});

test('reports a pending order when the response to confirmOrder is lost', async () => {
  timeoutOperationName = 'confirmOrder';

  expect(await payOrder(dependencies, orderInput)).toMatchObject({ status: 'pending' });
});

test('presents no second sheet for an unconfirmed payment, even if the input changes', async () => {
  timeoutOperationName = 'confirmOrder';
  await payOrder(dependencies, orderInput);

  await payOrder(dependencies, { ...orderInput, quantity: 2, expectedTotalCents: 4000 });

  expect(sheetCount).toBe(1);
});

test('confirms a pending order once the bank has processed its payment', async () => {
  sheetOutcome = 'processing';
  const { orderId, status } = await payOrder(dependencies, orderInput);
  await context.paymentGateway.finishPayment({ paymentId: `pay_${orderId}` });

  const order = await confirmSubmittedOrder(dependencies);

  expect([status, order.status]).toEqual(['pending', 'paid']);
});

test('rejects with payment-unconfirmed when a pending order expires', async () => {
  sheetOutcome = 'processing';
  await payOrder(dependencies, orderInput);
  context.clock.advance(16 * 60_000);
  await runSchedule(context);

  await expect(confirmSubmittedOrder(dependencies)).rejects.toMatchObject({
    code: 'payment-unconfirmed',
  });
});

test('rejects with the decline code of the card', async () => {
  sheetOutcome = 'insufficient-funds';

  await expect(payOrder(dependencies, orderInput)).rejects.toMatchObject({
    code: 'insufficient-funds',
  });
});

test('discards an unconfirmed attempt whose order was refunded since', async () => {
  timeoutOperationName = 'confirmOrder';
  await payOrder(dependencies, orderInput);
  const [ticket] = await listDocuments(context, 'tickets');
  await callOperation(context, buyer, 'cancelTicket', { ticketId: ticket.id });

  expect(await confirmSubmittedOrder(dependencies)).toBeNull();
});

test('discards an unconfirmed attempt that is older than 24 hours', async () => {
  timeoutOperationName = 'confirmOrder';
  await payOrder(dependencies, orderInput);
  context.clock.advance(25 * HOUR_MS);

  expect(await confirmSubmittedOrder(dependencies)).toBeNull();
});

test('creates a new order for the same input 25 hours after an interrupted payment', async () => {
  await cancelPaymentSheet();
  const [{ paymentRef }] = await listDocuments(context, 'orders');
  await context.paymentGateway.confirmPayment({ clientSecret: `${paymentRef}_secret` });
  context.clock.advance(25 * HOUR_MS);
  await runSchedule(context);

  await payOrder(dependencies, orderInput);

  expect(await listOrderStatuses()).toEqual(['paid', 'paid']);
});

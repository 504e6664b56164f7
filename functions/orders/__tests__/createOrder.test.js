import {
  callOperation,
  runSchedule,
  createPaidOrder,
  createPendingOrder,
  createPublishedCourse,
  createUser,
  editCourse,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { MINUTE_MS } from '../../../test/support/durations.js';
import { readOrder, readPayment, readSeatsTaken } from '../../../test/support/orderState.js';

let context;

beforeEach(() => {
  context = createTestContext();
});

test('holds the seats of an unpaid order', async () => {
  const course = await createPublishedCourse(context);

  await createPendingOrder(context, { course, quantity: 3 });

  expect(await readSeatsTaken(context, course.sessions[0])).toBe(3);
});

test('sells 20 seats to 200 concurrent buyers and refuses the rest as sold out', async () => {
  const course = await createPublishedCourse(context, { capacity: 20 });
  const buyers = await Promise.all(Array.from({ length: 200 }, () => createUser(context)));

  const results = await Promise.allSettled(
    buyers.map((buyer) => createPaidOrder(context, { course, buyer })),
  );

  const errorCodes = results.flatMap(({ reason }) => reason?.code ?? reason ?? []);
  expect(errorCodes).toEqual(Array(180).fill('sold-out'));
  expect(await listDocuments(context, 'tickets')).toHaveLength(20);
  expect(await readSeatsTaken(context, course.sessions[0])).toBe(20);
});

test('holds no session when one of the chosen sessions is sold out', async () => {
  const course = await createPublishedCourse(context, { capacity: 1, schedule: { weekCount: 2 } });
  await createPaidOrder(context, { course, sessions: [course.sessions[1]] });

  const order = createPendingOrder(context, { course, sessions: course.sessions });

  await expect(order).rejects.toMatchObject({ code: 'sold-out' });
  expect(await readSeatsTaken(context, course.sessions[0])).toBe(0);
});

test('creates one order, one charge and one ticket for four calls with one requestId', async () => {
  const course = await createPublishedCourse(context, { capacity: 1 });
  const options = { course, buyer: await createUser(context), requestId: 'request-1' };

  await Promise.all(Array.from({ length: 4 }, () => createPaidOrder(context, options)));

  expect(await listDocuments(context, 'orders')).toHaveLength(1);
  expect(await context.paymentGateway.listPayments()).toMatchObject([
    { amountCents: 2000, status: 'succeeded' },
  ]);
  expect(await listDocuments(context, 'tickets')).toHaveLength(1);
});

test('returns the same payment when createPayment timed out after taking effect', async () => {
  const course = await createPublishedCourse(context);
  const options = { course, buyer: await createUser(context), requestId: 'request-1' };
  context.paymentGateway.scheduleTimeout('createPayment', 'after');
  await expect(createPendingOrder(context, options)).rejects.toMatchObject({
    code: 'payments-unavailable',
  });

  await createPaidOrder(context, options);

  expect(await context.paymentGateway.listPayments()).toMatchObject([{ status: 'succeeded' }]);
});

test("replaces the buyer's pending order and cancels its payment", async () => {
  const course = await createPublishedCourse(context, { capacity: 2 });
  const firstOrder = await createPendingOrder(context, { course, quantity: 2 });

  await createPendingOrder(context, { course, buyer: firstOrder.buyer });
  await runDueJobs(context);

  expect(await readOrder(context, firstOrder)).toMatchObject({
    status: 'failed',
    failureReason: 'replaced',
  });
  expect((await readPayment(context, firstOrder)).status).toBe('cancelled');
  expect(await readSeatsTaken(context, course.sessions[0])).toBe(1);
});

test('cancels the payment of an expired order whose createPayment timed out', async () => {
  const course = await createPublishedCourse(context);
  context.paymentGateway.scheduleTimeout('createPayment', 'after');
  await Promise.allSettled([createPendingOrder(context, { course })]);
  context.clock.advance(15 * MINUTE_MS);

  await runSchedule(context);

  expect(await context.paymentGateway.listPayments()).toMatchObject([{ status: 'cancelled' }]);
});

test('does not extend a hold by a replacement while others wait for the seat', async () => {
  const course = await createPublishedCourse(context, { capacity: 1 });
  const { buyer } = await createPendingOrder(context, { course });
  const waitlistInput = { sessionId: course.sessions[0].id, quantity: 1 };
  await callOperation(context, await createUser(context), 'joinWaitlist', waitlistInput);
  context.clock.advance(14 * MINUTE_MS);

  const { expiresAt } = await createPendingOrder(context, { course, buyer });

  expect(expiresAt).toEqual(new Date('2027-03-01T11:15:00Z'));
});

test('refuses a total that differs from expectedTotalCents and names the new total', async () => {
  const course = await createPublishedCourse(context);
  await editCourse(context, course, { priceCents: 2500 });

  await expect(createPendingOrder(context, { course })).rejects.toMatchObject({
    code: 'price-changed',
    details: { totalCents: 2500 },
  });
});

test('requires a billing address above 25000 cents', async () => {
  const course = await createPublishedCourse(context, { priceCents: 25001 });

  await expect(createPendingOrder(context, { course, billingAddress: null })).rejects.toMatchObject(
    {
      code: 'billing-address-required',
    },
  );
});

test('closes sales at the start of the session', async () => {
  const course = await createPublishedCourse(context);
  context.clock.setTime(course.sessions[0].start);

  await expect(createPendingOrder(context, { course })).rejects.toMatchObject({
    code: 'sales-closed',
  });
});

test("refuses a session of another course at this course's price", async () => {
  const cheapCourse = await createPublishedCourse(context, { priceCents: 100 });
  const { sessions } = await createPublishedCourse(context);

  await expect(
    createPendingOrder(context, { course: cheapCourse, sessions }),
  ).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('refuses more than 120 tickets', async () => {
  const course = await createPublishedCourse(context, { schedule: { weekCount: 13 } });

  const order = createPendingOrder(context, { course, sessions: course.sessions, quantity: 10 });

  await expect(order).rejects.toMatchObject({ code: 'too-many-tickets', details: { limit: 120 } });
});

test('refuses the 61st order of an hour', async () => {
  const course = await createPublishedCourse(context);
  const buyer = await createUser(context);
  for (let index = 0; index < 60; index += 1) await createPendingOrder(context, { course, buyer });

  await expect(createPendingOrder(context, { course, buyer })).rejects.toMatchObject({
    code: 'rate-limited',
    details: { limit: 60 },
  });
});

test('updates the listing when fewer than 4 seats are left', async () => {
  const course = await createPublishedCourse(context, { capacity: 5 });

  await createPendingOrder(context, { course, quantity: 2 });

  expect(await listDocuments(context, 'sessionListings')).toMatchObject([{ seatsLeft: 3 }]);
});

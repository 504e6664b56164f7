import {
  callOperation,
  createDiscountCode,
  createPaidOrder,
  createPendingOrder,
  createPublishedCourse,
  createRoom,
  createRoomOrder,
  createVerifiedLeader,
  payOrder,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { sumCents } from '../../../src/domain/money.js';
import { calculatePayout } from '../../../src/domain/pricing.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';

async function cancelTicket(context, order, itemIndex) {
  await callOperation(context, order.buyer, 'cancelTicket', {
    ticketId: order.items[itemIndex].id,
  });
  await runDueJobs(context);
}

async function cancelSession(context, course, sessionIndex) {
  const sessionId = course.sessions[sessionIndex].id;
  await callOperation(context, course.leader, 'cancelSession', { sessionId });
  await runDueJobs(context);
}

/** Three sessions at €12.50 with a 15% code. */
async function createDiscountedSeriesOrder(context) {
  const course = await createPublishedCourse(context, {
    priceCents: 1250,
    schedule: { weekCount: 3 },
  });
  const discountCode = await createDiscountCode(context, { leader: course.leader, percentOff: 15 });
  const order = await createPaidOrder(context, { course, sessions: course.sessions, discountCode });
  return { course, order };
}

describe('numbering', () => {
  test('gives concurrent payments the next numbers once each, and failed payments none', async () => {
    const context = createTestContext();
    const course = await createPublishedCourse(context, { capacity: 25 });
    const counters = context.db.collection('invoiceCounters');
    await counters.doc(`${course.leaderId}_2027`).set({ lastNumber: 7 });
    await counters.doc('other-issuer_2027').set({ lastNumber: 3 });
    const orders = await Promise.all(
      Array.from({ length: 25 }, () => createPendingOrder(context, { course })),
    );

    await Promise.all([
      ...orders.slice(5).map((order) => payOrder(context, order)),
      ...orders.slice(0, 5).map(async ({ id: orderId, buyer, clientSecret }) => {
        await context.paymentGateway.confirmPayment({ clientSecret, outcome: 'card-declined' });
        await callOperation(context, buyer, 'confirmOrder', { orderId });
      }),
    ]);

    const invoices = await listDocuments(context, 'invoices');
    expect(invoices.map(({ sequenceNumber }) => sequenceNumber).sort((a, b) => a - b)).toEqual([
      8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26, 27,
    ]);
    expect((await counters.doc('other-issuer_2027').get()).data()).toEqual({ lastNumber: 3 });
  });

  test("restarts at New Year in the issuer's time zone", async () => {
    const context = createTestContext({ now: '2027-12-31T22:59:00Z' });
    const course = await createPublishedCourse(context);
    const lastOrder = await createPaidOrder(context, { course });
    context.clock.setTime('2027-12-31T23:00:00Z');
    const firstOrder = await createPaidOrder(context, { course });
    expect([lastOrder.invoiceNumber, firstOrder.invoiceNumber]).toEqual(['2027-0001', '2028-0001']);
  });
});

describe('an invoice', () => {
  test("for rent has the renter's verified name and address", async () => {
    const context = createTestContext();
    const leader = await createVerifiedLeader(context, {
      verification: { legalName: 'Tonwerk GmbH' },
    });

    const order = await createRoomOrder(context, { room: await createRoom(context), leader });

    expect((await readDocument(context, `invoices/${order.id}`)).buyer).toMatchObject({
      name: 'Tonwerk GmbH',
      address: { street: 'Oranienstraße 25' },
    });
  });

  test('lists the full price and the discount, which sum to the charge', async () => {
    const context = createTestContext();
    const course = await createPublishedCourse(context, { priceCents: 3000 });
    const discountCode = await createDiscountCode(context, { leader: course.leader });
    const order = await createPaidOrder(context, { course, discountCode });
    expect(await readDocument(context, `invoices/${order.id}`)).toMatchObject({
      lines: [{ totalCents: 3000 }],
      discountCents: 300,
      totalCents: 2700,
    });
  });

  test('is unchanged by a refund', async () => {
    const context = createTestContext();
    const course = await createPublishedCourse(context);
    const order = await createPaidOrder(context, { course, quantity: 2 });
    const invoice = await readDocument(context, `invoices/${order.id}`);
    await cancelTicket(context, order, 0);
    expect(await readDocument(context, `invoices/${order.id}`)).toEqual(invoice);
  });

  test('is rendered into files by a job', async () => {
    const context = createTestContext();
    const order = await createPaidOrder(context, { course: await createPublishedCourse(context) });
    await runDueJobs(context);
    const file = await context.db.doc(`files/invoice_${order.id}`).get();
    expect(file.get('data').subarray(0, 5).toString()).toBe('%PDF-');
  });
});

describe('credit notes', () => {
  test('take the next number and refer to the invoice', async () => {
    const context = createTestContext();
    const course = await createPublishedCourse(context);
    await cancelTicket(context, await createPaidOrder(context, { course, quantity: 2 }), 0);
    expect(await listDocuments(context, 'invoices', { type: 'credit-note' })).toMatchObject([
      { number: '2027-0002', totalCents: -2000, correctedInvoice: { number: '2027-0001' } },
    ]);
  });

  test('of a fully refunded order sum to its invoice, VAT included', async () => {
    const context = createTestContext();
    const { course } = await createDiscountedSeriesOrder(context);
    for (const sessionIndex of [2, 0, 1]) await cancelSession(context, course, sessionIndex);
    const [invoice] = await listDocuments(context, 'invoices', { type: 'invoice' });
    const creditNotes = await listDocuments(context, 'invoices', { type: 'credit-note' });
    expect(invoice).toMatchObject({ totalCents: 3187, vatCents: 509 });
    expect(creditNotes.map(({ totalCents }) => totalCents).sort()).toEqual([-1062, -1062, -1063]);
    expect(sumCents(creditNotes, 'vatCents')).toBe(-509);
  });
});

describe('the ledger', () => {
  test('leaves an order paid until its last session is cancelled', async () => {
    const context = createTestContext();
    const { course, order } = await createDiscountedSeriesOrder(context);
    const statuses = [];
    for (const sessionIndex of [0, 1, 2]) {
      await cancelSession(context, course, sessionIndex);
      statuses.push((await readDocument(context, `orders/${order.id}`)).status);
    }
    expect(statuses).toEqual(['paid', 'paid', 'refunded']);
  });

  test.each([
    [2000, 1, 1745],
    [1255, 3, 3307],
    [50, 1, 19],
  ])('nets what the calculator shows for %i cents × %i', async (priceCents, quantity, netCents) => {
    const context = createTestContext();
    const course = await createPublishedCourse(context, { priceCents });
    await createPaidOrder(context, { course, quantity });
    const feeSchedule = await context.paymentGateway.getFeeSchedule();
    expect(calculatePayout(priceCents * quantity, feeSchedule).netCents).toBe(netCents);
    expect(sumCents(await listDocuments(context, 'ledgerEntries'), 'netCents')).toBe(netCents);
  });
});

import {
  callOperation,
  createPaidOrder,
  createPass,
  createPassPurchase,
  createPublishedCourse,
  editCourse,
  listSessions,
  runDueJobs,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { HOUR_MS } from '../../../test/support/durations.js';
import { readOrder, readSeatsTaken } from '../../../test/support/orderState.js';

let context;
let course;

beforeEach(async () => {
  context = createTestContext();
  course = await createPublishedCourse(context, { capacity: 1, schedule: { weekCount: 3 } });
});

async function moveTicket(order, session) {
  const ticketId = order.items[0].id;
  await callOperation(context, order.buyer, 'rescheduleTicket', {
    ticketId,
    sessionId: session.id,
  });
  return readDocument(context, `tickets/${ticketId}`);
}

test('moves the seat to the new session without a new payment', async () => {
  await moveTicket(await createPaidOrder(context, { course }), course.sessions[1]);

  expect((await listSessions(context, course)).map(({ seatsTaken }) => seatsTaken)).toEqual([
    0, 1, 0,
  ]);
  expect(await context.paymentGateway.listPayments()).toHaveLength(1);
});

test('replaces the qrToken', async () => {
  const order = await createPaidOrder(context, { course });

  const { qrToken } = await moveTicket(order, course.sessions[1]);

  expect(qrToken).not.toBe(order.tickets[0].qrToken);
});

test('makes the earnings available 48 hours after the new session', async () => {
  await moveTicket(await createPaidOrder(context, { course }), course.sessions[1]);

  expect(await listDocuments(context, 'ledgerEntries')).toMatchObject([
    { availableAt: new Date('2027-03-13T19:00:00Z') },
  ]);
});

test('keeps the ticket when the new session is sold out', async () => {
  const order = await createPaidOrder(context, { course });
  await createPaidOrder(context, { course, sessions: [course.sessions[1]] });

  await expect(moveTicket(order, course.sessions[1])).rejects.toMatchObject({ code: 'sold-out' });
  expect(await readSeatsTaken(context, course.sessions[0])).toBe(1);
});

test('refuses a move less than 24 hours before the start', async () => {
  const order = await createPaidOrder(context, { course });
  context.clock.setTime(course.sessions[0].start.getTime() - 23 * HOUR_MS);

  await expect(moveTicket(order, course.sessions[1])).rejects.toMatchObject({
    code: 'cancellation-closed',
  });
});

test('refuses a date that the pass does not cover', async () => {
  const pass = await createPass(context, { course, validDays: 5 });
  const passPurchase = await createPassPurchase(context, { pass });
  const order = await createPaidOrder(context, { course, passPurchase, buyer: passPurchase.buyer });

  await expect(moveTicket(order, course.sessions[1])).rejects.toMatchObject({
    code: 'pass-expired',
  });
});

test('refunds a moved ticket when its new session is cancelled', async () => {
  const order = await createPaidOrder(context, { course });
  await moveTicket(order, course.sessions[1]);

  await callOperation(context, course.leader, 'cancelSession', {
    sessionId: course.sessions[1].id,
  });
  await runDueJobs(context);

  expect((await readOrder(context, order)).status).toBe('refunded');
});

test('keeps the rest of a waitlist offer for the second ticket', async () => {
  const [, session] = course.sessions;
  await editCourse(context, course, { capacity: 2 });
  const order = await createPaidOrder(context, { course, quantity: 2 });
  await createPaidOrder(context, { course, sessions: [session], quantity: 2 });
  await callOperation(context, order.buyer, 'joinWaitlist', { sessionId: session.id, quantity: 2 });
  await editCourse(context, course, { capacity: 4 });

  await moveTicket(order, session);

  expect(await listDocuments(context, 'waitlistEntries')).toMatchObject([
    { status: 'offered', quantity: 1, heldSeats: 1 },
  ]);
  expect(await readDocument(context, `sessions/${session.id}`)).toMatchObject({
    seatsTaken: 4,
    waitlistSeats: 1,
  });
});

test('gives a ticket the new address when it moves before the refresh job runs', async () => {
  const order = await createPaidOrder(context, { course });
  await editCourse(context, course, {
    venue: { ...course.input.venue, street: 'Adalbertstraße 9' },
  });

  const { address } = await moveTicket(order, course.sessions[1]);

  expect(address).toBe('Adalbertstraße 9, 10999 Berlin');
});

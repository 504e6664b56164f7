import {
  callOperation,
  createPaidOrder,
  createPublishedCourse,
  createUser,
  editCourse,
  listSessions,
  runDueJobs,
  runSchedule,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { readLedgerBalance } from '../../../test/support/orderState.js';
import { refundSessionTickets } from '../refundCancellations.js';

let context;
let course;

beforeEach(async () => {
  context = createTestContext();
  course = await createPublishedCourse(context, { schedule: { weekCount: 2 } });
});

function cancelFirstSession() {
  return callOperation(context, course.leader, 'cancelSession', {
    sessionId: course.sessions[0].id,
  });
}

test("makes the next session the course's first listing", async () => {
  await cancelFirstSession();

  expect(await listDocuments(context, 'sessionListings')).toMatchObject([
    { id: course.sessions[1].id, previousSessionStart: new Date(0) },
  ]);
});

test('leaves the tickets of other sessions valid', async () => {
  const order = await createPaidOrder(context, { course, sessions: course.sessions });

  await cancelFirstSession();
  await runDueJobs(context);

  expect(await listDocuments(context, 'tickets', { status: 'valid' })).toMatchObject([
    { id: order.tickets[1].id },
  ]);
});

test('charges the processing to the leader', async () => {
  await createPaidOrder(context, { course });

  await cancelFirstSession();
  await runDueJobs(context);

  expect(await readLedgerBalance(context, course.leader)).toBe(-55);
});

test('refunds and notifies each holder once when the job restarts after a partial run', async () => {
  const orders = [];
  for (let index = 0; index < 3; index += 1)
    orders.push(await createPaidOrder(context, { course }));
  await cancelFirstSession();
  const payload = { sessionId: course.sessions[0].id, reason: 'seller-cancelled', pageSize: 2 };
  await refundSessionTickets(context, payload);

  await runDueJobs(context);

  const payments = await context.paymentGateway.listPayments();
  expect(payments.map(({ refunds }) => refunds.length)).toEqual([1, 1, 1]);
  expect(await listDocuments(context, 'notifications', { type: 'session-cancelled' })).toHaveLength(
    3,
  );
});

test('keeps past sessions when the course is cancelled', async () => {
  context.clock.setTime(course.sessions[0].end);
  await runSchedule(context);

  await callOperation(context, course.leader, 'cancelCourse', { courseId: course.id });

  expect(await listSessions(context, course)).toMatchObject([
    { status: 'done' },
    { status: 'cancelled' },
  ]);
});

test('notifies a holder of several dates once when the course is cancelled', async () => {
  const { buyer } = await createPaidOrder(context, { course, sessions: course.sessions });

  await callOperation(context, course.leader, 'cancelCourse', { courseId: course.id });
  await runDueJobs(context);

  const filters = { userId: buyer.id, type: 'session-cancelled' };
  expect(await listDocuments(context, 'notifications', filters)).toMatchObject([
    { params: { context: 'series' } },
  ]);
});

test('closes the waitlists of a cancelled series', async () => {
  const user = await createUser(context);
  await editCourse(context, course, { capacity: 1 });
  await createPaidOrder(context, { course, sessions: course.sessions });
  for (const { id: sessionId } of course.sessions) {
    await callOperation(context, user, 'joinWaitlist', { sessionId, quantity: 1 });
  }

  await callOperation(context, course.leader, 'cancelCourse', { courseId: course.id });
  await runDueJobs(context);

  expect(await listDocuments(context, 'waitlistEntries')).toEqual([]);
});

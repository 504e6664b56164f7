import * as factories from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { DAY_MS } from '../../../test/support/durations.js';
import { readOrder } from '../../../test/support/orderState.js';
import { requestDeletion } from './privacyFixtures.js';

const SCHEDULE = { startsInDays: 3 };

let context;

beforeEach(() => {
  context = createTestContext();
});

async function deleteWithDelay(user, delayMs) {
  await factories.runDueJobs(context);
  await requestDeletion(context, user);
  context.clock.advance(delayMs);
  await factories.runDueJobs(context);
}

test('refunds a ticket whose deadline passes after the request', async () => {
  const course = await factories.createPublishedCourse(context, { schedule: SCHEDULE });
  const order = await factories.createPaidOrder(context, { course });

  await deleteWithDelay(order.buyer, 3 * DAY_MS);

  expect(await readOrder(context, order)).toMatchObject({ refundedCents: 2000 });
});

test('refunds a pass whose return deadline passes after the request', async () => {
  const course = await factories.createPublishedCourse(context);
  const pass = await factories.createPass(context, { course });
  const { buyer, orderId } = await factories.createPassPurchase(context, { pass });

  await deleteWithDelay(buyer, 15 * DAY_MS);

  expect(await readOrder(context, { id: orderId })).toMatchObject({ refundedCents: 15000 });
});

test('refunds rent whose deadline passes after the request', async () => {
  const room = await factories.createRoom(context);
  const course = await factories.createRoomCourse(context, { room, schedule: SCHEDULE });

  await deleteWithDelay(course.leader, 2 * DAY_MS);

  expect(await readOrder(context, course.roomOrder)).toMatchObject({ status: 'refunded' });
});

test('refunds the rent of a series in one refund', async () => {
  const room = await factories.createRoom(context);
  const schedule = { ...SCHEDULE, weekCount: 3 };
  const course = await factories.createRoomCourse(context, { room, schedule });

  await deleteWithDelay(course.leader, 2 * DAY_MS);

  expect(await listDocuments(context, 'refunds')).toMatchObject([
    { amountCents: course.roomOrder.totalCents },
  ]);
});

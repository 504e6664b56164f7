import {
  callOperation,
  createPendingRoomOrder,
  createRoom,
  createRoomOrder,
  createSchedule,
  editCourse,
  runSchedule,
} from '../../../dev/factories/index.js';
import { createTestContext, readDocument } from '../../../test/support/createTestContext.js';
import { listBookingStatuses, MINUTE_MS } from './roomFixtures.js';

let context;
let room;

beforeEach(async () => {
  context = createTestContext();
  room = await createRoom(context);
});

test('holds the slots of an unpaid order', async () => {
  await createPendingRoomOrder(context, { room });

  await expect(createRoomOrder(context, { room })).rejects.toMatchObject({
    code: 'slot-unavailable',
  });
});

test('releases the slots of an unpaid order after 15 minutes', async () => {
  const unpaidOrder = await createPendingRoomOrder(context, { room });
  context.clock.advance(15 * MINUTE_MS);

  await createRoomOrder(context, { room });

  expect(await listBookingStatuses(context, unpaidOrder)).toEqual(['expired']);
});

test("replaces the course's unpaid order with a new one in another room", async () => {
  const unpaidOrder = await createPendingRoomOrder(context, { room });

  await createRoomOrder(context, { room: await createRoom(context), course: unpaidOrder.course });

  expect(await listBookingStatuses(context, unpaidOrder)).toEqual(['cancelled']);
});

describe('a payment that succeeds after expiry', () => {
  let order;

  async function finishPayment() {
    await context.paymentGateway.finishPayment({ paymentId: order.paymentRef });
    await callOperation(context, order.buyer, 'confirmOrder', { orderId: order.id });
    return readDocument(context, `orders/${order.id}`);
  }

  beforeEach(async () => {
    order = await createPendingRoomOrder(context, { room });
    const { clientSecret } = order;
    await context.paymentGateway.confirmPayment({ clientSecret, outcome: 'processing' });
    context.clock.advance(16 * MINUTE_MS);
    await runSchedule(context);
  });

  test('confirms a slot that is still free', async () => {
    await finishPayment();

    expect(await listBookingStatuses(context, order)).toEqual(['confirmed']);
  });

  test('is refunded if someone else has the slot', async () => {
    await createRoomOrder(context, { room });

    expect(await finishPayment()).toMatchObject({ status: 'failed', refundedCents: 4200 });
  });

  test('is refunded if the course has moved to another time', async () => {
    await editCourse(context, order.course, {
      schedule: createSchedule(context, { startTime: '10:00' }),
    });

    expect(await finishPayment()).toMatchObject({ status: 'failed', refundedCents: 4200 });
  });
});

import {
  callOperation,
  createPaidOrder,
  createRoom,
  createRoomCourse,
  createRoomOrder,
  createSchedule,
  createUser,
  editCourse,
  listSessions,
  runDueJobs,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { refundOrderItems } from '../../orders/refundOrderItems.js';
import {
  cancelFirstBooking,
  listBookingStatuses,
  listRoomNotificationTypes,
} from './roomFixtures.js';

// The first slot starts on 4 March 2027 at 17:30Z.
const REFUND_DEADLINE = '2027-03-02T17:30:00Z';
const AFTER_REFUND_DEADLINE = '2027-03-02T17:30:01Z';

let context;
let room;
let course;
let roomOrder;

async function listRefunds(order) {
  await runDueJobs(context);
  const refunds = await listDocuments(context, 'refunds', { orderId: order.id });
  return refunds.map(({ amountCents, reason }) => ({ amountCents, reason }));
}

async function listSessionStatuses() {
  await runDueJobs(context);
  return (await listSessions(context, course)).map(({ status }) => status);
}

function cancelFirstSession() {
  const sessionId = course.sessions[0].id;
  return callOperation(context, course.leader, 'cancelSession', { sessionId });
}

function refundFirstBookingAsAdmin() {
  const itemIds = [roomOrder.items[0].id];
  return refundOrderItems(context, { orderId: roomOrder.id, itemIds, reason: 'admin' });
}

beforeEach(async () => {
  context = createTestContext();
  room = await createRoom(context);
  course = await createRoomCourse(context, { room, schedule: { weekCount: 2 } });
  ({ roomOrder } = course);
});

describe('by the renter', () => {
  test('refunds the rent exactly 48 hours ahead', async () => {
    context.clock.setTime(REFUND_DEADLINE);

    await cancelFirstBooking(context, course.leader, roomOrder, 4200);

    expect(await listRefunds(roomOrder)).toEqual([
      { amountCents: 4200, reason: 'buyer-cancelled' },
    ]);
  });

  test('refunds nothing less than 48 hours ahead', async () => {
    context.clock.setTime(AFTER_REFUND_DEADLINE);

    await cancelFirstBooking(context, course.leader, roomOrder, 0);

    expect(await listRefunds(roomOrder)).toEqual([]);
  });

  test('frees the slot also without a refund', async () => {
    context.clock.setTime(AFTER_REFUND_DEADLINE);

    await cancelFirstBooking(context, course.leader, roomOrder, 0);

    expect(
      await createRoomOrder(context, { room, schedule: { startDate: '2027-03-04' } }),
    ).toMatchObject({ status: 'paid' });
  });

  test('changes nothing if the refund differs from the one that the app showed', async () => {
    context.clock.setTime(AFTER_REFUND_DEADLINE);

    await expect(cancelFirstBooking(context, course.leader, roomOrder, 4200)).rejects.toMatchObject(
      {
        code: 'rent-refund-changed',
      },
    );
  });

  test("refunds the session's tickets at the leader's cost", async () => {
    const ticketOrder = await createPaidOrder(context, { course });

    await cancelFirstBooking(context, course.leader, roomOrder, 4200);

    expect(await listRefunds(ticketOrder)).toEqual([
      { amountCents: 2000, reason: 'seller-cancelled' },
    ]);
  });

  test('notifies the provider', async () => {
    await cancelFirstBooking(context, course.leader, roomOrder, 4200);

    expect(await listRoomNotificationTypes(context, room.provider)).toEqual([
      'room-booked',
      'room-cancelled-by-renter',
    ]);
  });

  test("removes a draft's location with its last booking", async () => {
    const order = await createRoomOrder(context, { room, schedule: { startTime: '10:00' } });

    await cancelFirstBooking(context, order.buyer, order, 4200);

    expect(await readDocument(context, `courses/${order.courseId}`)).toMatchObject({
      roomId: null,
      isLocationConfirmed: false,
    });
  });
});

describe('through its session', () => {
  test('applies the refund deadline to the cancellation, not to the job', async () => {
    context.clock.setTime(REFUND_DEADLINE);
    await cancelFirstSession();
    context.clock.setTime(AFTER_REFUND_DEADLINE);

    expect(await listRefunds(roomOrder)).toEqual([
      { amountCents: 4200, reason: 'buyer-cancelled' },
    ]);
  });

  test('cancels the booking of that session only', async () => {
    await cancelFirstSession();
    await runDueJobs(context);

    expect(await listBookingStatuses(context, roomOrder)).toEqual(['cancelled', 'confirmed']);
  });

  test('does not book the cancelled date again when the series is extended', async () => {
    await cancelFirstSession();
    await runDueJobs(context);
    await editCourse(context, course, { schedule: createSchedule(context, { weekCount: 3 }) });

    const { items } = await createRoomOrder(context, { room, course });

    expect(items).toMatchObject([{ start: new Date('2027-03-18T17:30Z') }]);
  });
});

describe('by the provider', () => {
  beforeEach(() => context.clock.setTime(AFTER_REFUND_DEADLINE));

  test('refunds the rent once for a repeated late cancellation', async () => {
    await cancelFirstBooking(context, room.provider, roomOrder, 4200);
    await cancelFirstBooking(context, room.provider, roomOrder, 4200);

    expect(await listRefunds(roomOrder)).toEqual([
      { amountCents: 4200, reason: 'seller-cancelled' },
    ]);
  });

  test('cancels that session only', async () => {
    await cancelFirstBooking(context, room.provider, roomOrder, 4200);

    expect(await listSessionStatuses()).toEqual(['cancelled', 'scheduled']);
  });

  test("refunds the session's tickets at the platform's cost", async () => {
    const ticketOrder = await createPaidOrder(context, { course });

    await cancelFirstBooking(context, room.provider, roomOrder, 4200);

    expect(await listRefunds(ticketOrder)).toEqual([
      { amountCents: 2000, reason: 'room-cancelled' },
    ]);
  });

  test('notifies the renter', async () => {
    await cancelFirstBooking(context, room.provider, roomOrder, 4200);

    expect(await listRoomNotificationTypes(context, course.leader)).toEqual([
      'room-cancelled-by-provider',
    ]);
  });

  test('is refused once the slot has started', async () => {
    context.clock.setTime('2027-03-04T17:30:00Z');

    await expect(cancelFirstBooking(context, room.provider, roomOrder, 4200)).rejects.toMatchObject(
      {
        code: 'booking-not-cancellable',
      },
    );
  });
});

describe('by an admin', () => {
  test('cancels the booking and its session', async () => {
    await refundFirstBookingAsAdmin();

    expect(await listBookingStatuses(context, roomOrder)).toEqual(['cancelled', 'confirmed']);
    expect(await listSessionStatuses()).toEqual(['cancelled', 'scheduled']);
  });

  test('refunds a booking that the renter cancelled too late', async () => {
    context.clock.setTime(AFTER_REFUND_DEADLINE);
    await cancelFirstBooking(context, course.leader, roomOrder, 0);

    expect(await refundFirstBookingAsAdmin()).toBe(4200);
  });
});

test('forbids a third party to cancel', async () => {
  await expect(
    cancelFirstBooking(context, await createUser(context), roomOrder, 4200),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

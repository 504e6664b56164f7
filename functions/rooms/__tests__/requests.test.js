import {
  acceptRoomRequest,
  callOperation,
  createRoom,
  createRoomBlock,
  createRoomOrder,
  publishCourse,
  runDueJobs,
  runSchedule,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { createKeyedQueue } from '../../firestore/createKeyedQueue.js';
import {
  getPaymentStatus,
  HOUR_MS,
  listBookingStatuses,
  listRoomNotificationTypes,
} from './roomFixtures.js';

let context;
let room;
let order;

function requestTwoHours(startTime, options) {
  return createRoomOrder(context, {
    room,
    schedule: { startTime, durationMinutes: 120, ...options },
  });
}

/** Runs the due jobs, and returns the status of the request's booking and of its payment. */
async function getOutcome(request) {
  await runDueJobs(context);
  const [booking] = await listBookingStatuses(context, request);
  return { booking, payment: await getPaymentStatus(context, request) };
}

beforeEach(async () => {
  context = createTestContext();
  room = await createRoom(context, { bookingMode: 'request' });
  order = await requestTwoHours('10:00');
});

test('authorizes the payment of a request', async () => {
  expect(await getOutcome(order)).toEqual({ booking: 'requested', payment: 'authorized' });
});

test('notifies the provider of a request', async () => {
  expect(await listRoomNotificationTypes(context, room.provider)).toEqual(['room-requested']);
});

test('refuses to publish a course while its request is open', async () => {
  await expect(publishCourse(context, order.course)).rejects.toMatchObject({
    code: 'room-not-confirmed',
  });
});

test('captures the payment of an accepted request', async () => {
  await acceptRoomRequest(context, order);

  expect(await getOutcome(order)).toEqual({ booking: 'confirmed', payment: 'succeeded' });
});

test.each([
  ['acceptRoomRequest', 'room-request-accepted'],
  ['declineRoomRequest', 'room-request-declined'],
])('notifies the renter after %s', async (name, expectedType) => {
  await callOperation(context, room.provider, name, { orderId: order.id });

  expect(await listRoomNotificationTypes(context, order.buyer)).toEqual([expectedType]);
});

test('issues one invoice when a request is accepted twice', async () => {
  await Promise.all([acceptRoomRequest(context, order), acceptRoomRequest(context, order)]);

  expect(await listDocuments(context, 'invoices')).toHaveLength(1);
});

test('leaves no charge after a decline', async () => {
  await callOperation(context, room.provider, 'declineRoomRequest', { orderId: order.id });

  expect(await getOutcome(order)).toEqual({ booking: 'declined', payment: 'cancelled' });
});

test('lets the draft book another room after a decline', async () => {
  await callOperation(context, room.provider, 'declineRoomRequest', { orderId: order.id });

  const options = { room: await createRoom(context), course: order.course };

  expect(await createRoomOrder(context, options)).toMatchObject({ status: 'paid' });
});

test('leaves no charge after the renter withdraws', async () => {
  await callOperation(context, order.buyer, 'withdrawRoomOrder', { orderId: order.id });

  expect(await getOutcome(order)).toEqual({ booking: 'cancelled', payment: 'cancelled' });
});

test.each(['acceptRoomRequest', 'declineRoomRequest'])('forbids the renter to %s', async (name) => {
  await expect(
    callOperation(context, order.buyer, name, { orderId: order.id }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('refuses to decline an accepted request', async () => {
  await acceptRoomRequest(context, order);

  await expect(
    callOperation(context, room.provider, 'declineRoomRequest', { orderId: order.id }),
  ).rejects.toMatchObject({ code: 'request-closed' });
});

test('refuses to accept a request in hours that were blocked since', async () => {
  await createRoomBlock(context, { room, date: '2027-03-04', start: '11:00', end: '12:00' });

  await expect(acceptRoomRequest(context, order)).rejects.toMatchObject({
    code: 'slot-unavailable',
  });
});

test('refuses to accept a request for a room that an admin removed since', async () => {
  await context.db.doc(`rooms/${room.id}`).update({ active: false, isRemoved: true });

  await expect(acceptRoomRequest(context, order)).rejects.toMatchObject({
    code: 'room-unavailable',
  });
});

describe('expiry', () => {
  test('keeps a request open until 48 hours have passed', async () => {
    context.clock.advance(48 * HOUR_MS - 1);
    await runSchedule(context);

    expect(await getOutcome(order)).toEqual({ booking: 'requested', payment: 'authorized' });
  });

  test('expires a request after 48 hours', async () => {
    context.clock.advance(48 * HOUR_MS);
    await runSchedule(context);

    expect(await getOutcome(order)).toEqual({ booking: 'expired', payment: 'cancelled' });
  });

  test('notifies the renter of an expired request', async () => {
    context.clock.advance(48 * HOUR_MS);
    await runSchedule(context);

    expect(await listRoomNotificationTypes(context, order.buyer)).toEqual(['room-request-expired']);
  });

  test('ends a request at its start if that comes sooner', async () => {
    const request = await requestTwoHours('10:00', { startsInDays: 1 });

    expect(request.expiresAt).toEqual(new Date('2027-03-02T09:00Z'));
  });

  test('refuses to accept an overdue request before the schedule has run', async () => {
    context.clock.advance(48 * HOUR_MS);

    await expect(acceptRoomRequest(context, order)).rejects.toMatchObject({
      code: 'request-closed',
    });
  });
});

describe('overlapping requests', () => {
  test('declines the other request when one is accepted', async () => {
    const otherOrder = await requestTwoHours('11:00');

    await acceptRoomRequest(context, order);

    await expect(acceptRoomRequest(context, otherOrder)).rejects.toMatchObject({
      code: 'slot-unavailable',
    });
    expect(await getOutcome(otherOrder)).toEqual({ booking: 'declined', payment: 'cancelled' });
  });

  test('confirms exactly one when two instances accept both concurrently', async () => {
    const otherOrder = await requestTwoHours('11:00');
    const otherInstance = { ...context, sellerQueue: createKeyedQueue() };

    await Promise.allSettled([
      acceptRoomRequest(context, order),
      acceptRoomRequest(otherInstance, otherOrder),
    ]);

    expect([await getOutcome(order), await getOutcome(otherOrder)]).toEqual(
      expect.arrayContaining([
        { booking: 'confirmed', payment: 'succeeded' },
        { booking: 'declined', payment: 'cancelled' },
      ]),
    );
  });

  test('keeps a request open that starts when the accepted one ends', async () => {
    const otherOrder = await requestTwoHours('12:00');

    await acceptRoomRequest(context, order);

    expect(await getOutcome(otherOrder)).toEqual({ booking: 'requested', payment: 'authorized' });
  });
});

describe('capture', () => {
  test.each(['before', 'after'])('confirms after a timeout %s the capture', async (phase) => {
    context.paymentGateway.scheduleTimeout('capturePayment', phase);

    expect(await acceptRoomRequest(context, order)).toEqual({ status: 'held' });

    expect(await getOutcome(order)).toEqual({ booking: 'confirmed', payment: 'succeeded' });
  });

  test('confirms a last-minute acceptance whose capture ends after the deadline', async () => {
    context.clock.advance(48 * HOUR_MS - 1);
    context.paymentGateway.scheduleTimeout('capturePayment', 'before');
    await acceptRoomRequest(context, order);

    context.clock.advance(1);
    await runSchedule(context);

    expect(await getOutcome(order)).toEqual({ booking: 'confirmed', payment: 'succeeded' });
  });

  test('notifies the provider when a delayed capture fails', async () => {
    context.paymentGateway.scheduleTimeout('capturePayment', 'before');
    await acceptRoomRequest(context, order);
    await context.paymentGateway.setOutcome('capture', 'failed');

    expect(await listRoomNotificationTypes(context, room.provider)).toEqual([
      'room-payment-failed',
      'room-requested',
    ]);
  });

  test('releases the slots when the capture fails', async () => {
    await context.paymentGateway.setOutcome('capture', 'failed');

    await expect(acceptRoomRequest(context, order)).rejects.toMatchObject({
      code: 'capture-failed',
    });

    expect(await listDocuments(context, 'roomOccupancy')).toEqual([]);
  });
});

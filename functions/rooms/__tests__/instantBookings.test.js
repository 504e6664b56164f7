import {
  createDraftCourse,
  createPaidOrder,
  createPendingRoomOrder,
  createRoom,
  createRoomBlock,
  createRoomCourse,
  createRoomOrder,
  createSchedule,
  createUser,
  createVerifiedLeader,
  editCourse,
  editRoom,
  listSessions,
  payOrder,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { createKeyedQueue } from '../../firestore/createKeyedQueue.js';
import { listBookingStatuses, listRoomNotificationTypes } from './roomFixtures.js';

let context;
let room;

beforeEach(async () => {
  context = createTestContext();
  room = await createRoom(context);
});

test('charges the rent pro rata, with the platform fee', async () => {
  const order = await createRoomOrder(context, { room, schedule: { weekCount: 2 } });

  expect(order).toMatchObject({ status: 'paid', totalCents: 8400, feeCents: 840 });
});

test("issues the provider's invoice to the renter", async () => {
  const order = await createRoomOrder(context, { room });

  expect(await readDocument(context, `invoices/${order.id}`)).toMatchObject({
    issuerId: room.provider.id,
    buyerId: order.buyer.id,
  });
});

test('gives the course the location of its room', async () => {
  const order = await createRoomOrder(context, { room });

  expect(await readDocument(context, `courses/${order.courseId}`)).toMatchObject({
    roomId: room.id,
    venueName: 'Studio Licht',
    lat: 52.4949,
    timeZone: 'Europe/Berlin',
    isLocationConfirmed: true,
  });
});

test('notifies the provider of a booking', async () => {
  await createRoomOrder(context, { room });

  expect(await listRoomNotificationTypes(context, room.provider)).toEqual(['room-booked']);
});

test('sells a ticket for a course in a rented room', async () => {
  const course = await createRoomCourse(context, { room });

  const { tickets } = await createPaidOrder(context, { course });

  expect(tickets).toMatchObject([{ status: 'valid', venueName: 'Studio Licht' }]);
});

describe('on the day of a clock change, in a room open 13:00-18:00', () => {
  const bookHour = (startTime) =>
    createRoomOrder(context, {
      room,
      schedule: { startDate: '2027-03-28', startTime, durationMinutes: 60 },
    });

  beforeEach(() =>
    editRoom(context, room, { weeklyHours: [{ weekday: 7, start: '13:00', end: '18:00' }] }),
  );

  test('books 13:00-14:00 local time', async () => {
    expect((await bookHour('13:00')).items).toMatchObject([
      { start: new Date('2027-03-28T11:00Z'), end: new Date('2027-03-28T12:00Z') },
    ]);
  });

  test('rejects 18:00-19:00', async () => {
    await expect(bookHour('18:00')).rejects.toMatchObject({
      code: 'slot-unavailable',
      details: { conflicts: [{ date: '2027-03-28', reason: 'outside-hours' }] },
    });
  });
});

test('confirms exactly one of 20 concurrent overlapping bookings on two instances', async () => {
  const leader = await createVerifiedLeader(context);
  const courses = [];
  for (let index = 0; index < 20; index += 1) {
    const schedule = { startTime: ['18:00', '18:15', '18:30', '18:45'][index % 4] };
    courses.push(await createDraftCourse(context, { leader, venueType: 'room', schedule }));
  }
  const instances = [context, { ...context, sellerQueue: createKeyedQueue() }];

  await Promise.allSettled(
    courses.map((course, index) => createRoomOrder(instances[index % 2], { room, course })),
  );

  expect(await listDocuments(context, 'roomBookings')).toMatchObject([{ status: 'confirmed' }]);
});

test('books a 52-week series with one payment', async () => {
  const order = await createRoomOrder(context, { room, schedule: { weekCount: 52 } });

  expect(await listBookingStatuses(context, order)).toEqual(Array(52).fill('confirmed'));
  expect(await context.paymentGateway.listPayments()).toMatchObject([{ amountCents: 218400 }]);
});

test('books nothing of a 52-week series with one conflict, and names its date', async () => {
  await createRoomBlock(context, { room, date: '2028-02-24', start: '19:00', end: '20:00' });

  await expect(
    createRoomOrder(context, { room, schedule: { weekCount: 52 } }),
  ).rejects.toMatchObject({ code: 'slot-unavailable', details: { dates: ['2028-02-24'] } });

  expect(await listDocuments(context, 'roomBookings')).toEqual([]);
});

test("confirms one's own request room at once and without a payment", async () => {
  const owner = await createVerifiedLeader(context, { roles: ['leader', 'provider'] });
  const ownRoom = await createRoom(context, { provider: owner, bookingMode: 'request' });

  const order = await createPendingRoomOrder(context, { room: ownRoom, leader: owner });

  expect(order).toMatchObject({ status: 'paid', totalCents: 0, clientSecret: null });
});

test('books and lists only the new dates when a published series is extended', async () => {
  const course = await createRoomCourse(context, { room });
  await editCourse(context, course, { schedule: createSchedule(context, { weekCount: 3 }) });

  const order = await createRoomOrder(context, { room, course });

  expect(order.totalCents).toBe(8400);
  expect(await listSessions(context, course)).toHaveLength(3);
  expect(await listDocuments(context, 'sessionListings')).toHaveLength(3);
});

test('keeps the price of a held order when the hourly price changes', async () => {
  const order = await createPendingRoomOrder(context, { room });
  await editRoom(context, room, { hourlyPriceCents: 9000, blockedDates: ['2027-03-04'] });

  expect(await payOrder(context, order)).toMatchObject({ status: 'paid', totalCents: 4200 });
});

test.each([
  ['a slot below one hour', { schedule: { durationMinutes: 45 } }, 'invalid-room-slot'],
  ['a start between 15-minute steps', { schedule: { startTime: '18:10' } }, 'invalid-room-slot'],
  ["a capacity above the room's", { capacity: 21 }, 'capacity-exceeds-room'],
])('rejects %s', async (_, courseOptions, code) => {
  await expect(createRoomOrder(context, { room, ...courseOptions })).rejects.toMatchObject({
    code,
  });
});

test('rejects an unverified leader', async () => {
  const leader = await createUser(context, { roles: ['leader'] });

  await expect(createRoomOrder(context, { room, leader })).rejects.toMatchObject({
    code: 'not-verified',
  });
});

test('rejects a second room for a course that has one', async () => {
  const { course } = await createRoomOrder(context, { room });
  await editCourse(context, course, { schedule: createSchedule(context, { weekCount: 2 }) });

  await expect(
    createRoomOrder(context, { room: await createRoom(context), course }),
  ).rejects.toMatchObject({ code: 'room-booking-fixed' });
});

test('rejects a new time for a course whose room is booked', async () => {
  const { course } = await createRoomOrder(context, { room });

  await expect(
    editCourse(context, course, { schedule: createSchedule(context, { startTime: '10:00' }) }),
  ).rejects.toMatchObject({ code: 'room-booking-fixed' });
});

import {
  callOperation,
  createPendingRoomOrder,
  createRoom,
  createRoomOrder,
  createSchedule,
  createStudio,
  createVerifiedLeader,
} from '../../../dev/factories/index.js';
import { createTestContext } from '../../../test/support/createTestContext.js';
import { setVerificationStatus } from '../../accounts/verificationStatus.js';
import { runTransaction } from '../../firestore/transactions.js';

const KREUZBERG = { lat: 52.4949, lng: 13.4338 };

let context;
let leader;
let studio;

/** Searches for four Thursdays from 4 March 2027, 18:30-20:00. */
async function searchRooms(overrides) {
  const { results } = await callOperation(context, leader, 'searchRooms', {
    coordinates: KREUZBERG,
    capacity: 10,
    schedule: createSchedule(context, { weekCount: 4 }),
    ...overrides,
  });
  return results;
}

beforeEach(async () => {
  context = createTestContext();
  leader = await createVerifiedLeader(context);
  studio = await createStudio(context);
});

test('returns a free room with its distance and the total for the series', async () => {
  await createRoom(context, { studio });

  expect(await searchRooms()).toMatchObject([
    { distanceKm: 0, conflicts: [], slotPriceCents: 4200, totalCents: 16800 },
  ]);
});

test('lists fully free rooms by distance, then mostly free ones with their conflicts', async () => {
  const distantStudio = await createStudio(context, { pin: { lat: 52.52, lng: 13.4 } });
  await createRoom(context, { studio: distantStudio, title: 'Distant' });
  await createRoom(context, { studio, title: 'Near' });
  await createRoom(context, { studio, title: 'Mostly free', blockedDates: ['2027-03-11'] });

  expect(await searchRooms()).toMatchObject([
    { room: { title: 'Near' } },
    { room: { title: 'Distant' } },
    { conflicts: [{ date: '2027-03-11', reason: 'blocked-date' }], totalCents: 12600 },
  ]);
});

test('lists the starts of the free slots', async () => {
  await createRoom(context, { studio, blockedDates: ['2027-03-11'] });

  const [{ freeSlotStarts }] = await searchRooms();

  expect(freeSlotStarts).toEqual([
    '2027-03-04T17:30:00.000Z',
    '2027-03-18T17:30:00.000Z',
    '2027-03-25T17:30:00.000Z',
  ]);
});

test.each([
  ['is too small', { capacity: 9 }],
  ['is not active', { active: false }],
  ['is free on only half of the dates', { blockedDates: ['2027-03-04', '2027-03-11'] }],
])('omits a room that %s', async (_, options) => {
  await createRoom(context, { studio, ...options });

  expect(await searchRooms()).toEqual([]);
});

test('omits a room outside the radius', async () => {
  await createRoom(context, { studio });

  expect(await searchRooms({ coordinates: { lat: 53.55, lng: 9.99 } })).toEqual([]);
});

test('omits the rooms of a suspended provider', async () => {
  await createRoom(context, { studio });
  const suspension = { userId: studio.provider.id, status: 'suspended', reason: 'Complaints' };
  await runTransaction(context, (transaction) =>
    setVerificationStatus(context, transaction, suspension),
  );

  expect(await searchRooms()).toEqual([]);
});

test('reports a booked date without revealing who booked it', async () => {
  const order = await createRoomOrder(context, { room: await createRoom(context, { studio }) });

  const results = await searchRooms();

  expect(results[0].conflicts).toEqual([{ date: '2027-03-04', reason: 'overlap' }]);
  expect(JSON.stringify(results)).not.toMatch(new RegExp(`${order.id}|${order.userId}`));
});

test('does not count an open request as a conflict', async () => {
  const room = await createRoom(context, { studio, bookingMode: 'request' });
  await createRoomOrder(context, { room });

  expect(await searchRooms()).toMatchObject([{ conflicts: [] }]);
});

test("does not count the course's own unpaid order as a conflict", async () => {
  const room = await createRoom(context, { studio });
  const { courseId } = await createPendingRoomOrder(context, { room, leader });

  expect(await searchRooms({ courseId })).toMatchObject([{ conflicts: [], freeSlotCount: 4 }]);
});

test('reads no bookings, and only the occupancy of the months of the series', async () => {
  const room = await createRoom(context, { studio });
  await createRoomOrder(context, { room, schedule: { weekCount: 12 } });
  context.clock.setTime('2027-06-01T10:00:00Z');
  const { db } = context;
  const readPaths = [];
  const recordPath = (methodName) => (path) => {
    readPaths.push(path);
    return db[methodName](path);
  };
  const recordingDb = {
    doc: recordPath('doc'),
    collection: recordPath('collection'),
    getAll: (...references) => db.getAll(...references),
  };
  context = { ...context, db: recordingDb };

  await searchRooms();

  expect(readPaths.filter((path) => path.startsWith('room'))).toEqual([
    'rooms',
    `roomOccupancy/${room.id}_2027-06`,
  ]);
});

import { toLocalDate } from '../../src/domain/dates.js';
import { OperationError } from '../../src/domain/errors.js';
import { calculateDistanceKm, getCircleBounds } from '../../src/domain/geography.js';
import { calculateRent } from '../../src/domain/rooms.js';
import { assertOwner } from '../access.js';
import { readDocuments, readQuery, requireDocument } from '../firestore/documents.js';
import {
  assertRentableSchedule,
  findFixedRoomId,
  findUnpaidOrderId,
  getCourseBookingsPath,
  listUnbookedSlots,
  listUpcomingEntries,
  omitUnpaidEntries,
} from './courseBookings.js';
import { findConflicts, listIntervals, listOccupancyPaths } from './occupancy.js';
import { assertRoomActive } from './priceRoomOrder.js';

const MAX_QUERIED_ROOMS = 500;
const MAX_QUOTED_ROOMS = 50;

/** Returns what the caller's course has booked so far. An unsaved course has booked nothing. */
async function readBookingState(context, courseId) {
  const paths = courseId ? [`courses/${courseId}`, getCourseBookingsPath(courseId)] : [];
  const [course, document] = await readDocuments(context, paths);
  if (course) assertOwner(context, course, 'leaderId');
  const storedEntries = listUpcomingEntries(context, document);
  const entries = omitUnpaidEntries(storedEntries);
  return {
    entries,
    replacedOrderId: findUnpaidOrderId(storedEntries),
    fixedRoomId: findFixedRoomId(course, entries),
  };
}

function queryRoomsInBounds({ db }, { coordinates, radiusKm, capacity }) {
  const { south, north, west, east } = getCircleBounds(coordinates, radiusKm);
  return readQuery(
    db
      .collection('rooms')
      .where('active', '==', true)
      .where('lat', '>=', south)
      .where('lat', '<=', north)
      .where('lng', '>=', west)
      .where('lng', '<=', east)
      .where('capacity', '>=', capacity)
      .orderBy('lat')
      .orderBy('lng')
      .orderBy('capacity')
      .limit(MAX_QUERIED_ROOMS),
  );
}

/** Adds `ownerName`, and omits the rooms of providers who are not verified. */
async function selectVerifiedRooms(context, rooms) {
  const paths = new Set(rooms.map(({ ownerId }) => `publicProfiles/${ownerId}`));
  const profiles = await readDocuments(context, [...paths]);
  const ownerNames = new Map(
    profiles
      .filter((profile) => profile?.isVerified)
      .map(({ id, displayName }) => [id, displayName]),
  );
  return rooms
    .filter(({ ownerId }) => ownerNames.has(ownerId))
    .map((room) => ({ ...room, ownerName: ownerNames.get(room.ownerId) }));
}

/** `totalCents` is the rent of the free slots, which is the order's total once conflicts are skipped. */
async function createQuote(context, storedRoom, { schedule, entries, replacedOrderId }) {
  const { createdAt: _createdAt, updatedAt: _updatedAt, ...room } = storedRoom;
  const { timeZone } = room;
  const slots = listUnbookedSlots(context, { schedule, timeZone, entries });
  const occupancyPaths = listOccupancyPaths({ roomId: room.id, timeZone }, slots);
  const intervals = listIntervals(await readDocuments(context, occupancyPaths)).filter(
    ({ orderId }) => orderId !== replacedOrderId,
  );
  const conflicts = findConflicts({ room, slots, intervals });
  const { durationMinutes } = schedule;
  const slotPriceCents = calculateRent({ room, renterId: context.userId, durationMinutes });
  const conflictDates = new Set(conflicts.map(({ date }) => date));
  const freeSlots = slots.filter(({ start }) => !conflictDates.has(toLocalDate(start, timeZone)));
  return {
    room,
    isOwnRoom: room.ownerId === context.userId,
    freeSlotCount: freeSlots.length,
    freeSlotStarts: freeSlots.map(({ start }) => start.toISOString()),
    conflicts,
    slotPriceCents,
    totalCents: freeSlots.length * slotPriceCents,
  };
}

/** Returns `{ results }`: fully free rooms by distance, then mostly free ones by conflict count. */
export async function searchRooms(context, input) {
  const { coordinates, radiusKm, schedule, courseId } = input;
  assertRentableSchedule(schedule);
  const { fixedRoomId, ...bookingState } = await readBookingState(context, courseId);
  const getDistanceKm = (room) => calculateDistanceKm(coordinates, room);
  const nearbyRooms = (await queryRoomsInBounds(context, input))
    .filter((room) => getDistanceKm(room) <= radiusKm && (!fixedRoomId || room.id === fixedRoomId))
    .sort((a, b) => getDistanceKm(a) - getDistanceKm(b));
  const rooms = (await selectVerifiedRooms(context, nearbyRooms)).slice(0, MAX_QUOTED_ROOMS);

  const quotes = await Promise.all(
    rooms.map((room) => createQuote(context, room, { schedule, ...bookingState })),
  );
  const results = quotes
    .filter(({ freeSlotCount, conflicts }) => freeSlotCount > conflicts.length)
    .sort((a, b) => a.conflicts.length - b.conflicts.length)
    .map((quote) => ({ ...quote, distanceKm: getDistanceKm(quote.room) }));
  return { results };
}

/** Returns a search result for one room, without `distanceKm` and whatever its conflicts. */
export async function quoteRoom(context, { roomId, schedule, courseId }) {
  assertRentableSchedule(schedule);
  const storedRoom = await requireDocument(context, `rooms/${roomId}`);
  assertRoomActive(storedRoom);
  const [room] = await selectVerifiedRooms(context, [storedRoom]);
  if (!room) {
    throw new OperationError('room-unavailable', `owner of roomId ${roomId} is not verified`);
  }
  return createQuote(context, room, { schedule, ...(await readBookingState(context, courseId)) });
}

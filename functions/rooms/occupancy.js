import { findSlotConflict, isOverlapping } from '../../src/domain/availability.js';
import { toLocalDate, toLocalMonth } from '../../src/domain/dates.js';

// `roomOccupancy/{roomId}_{month}` holds `intervals: [{ id, orderId, start, end, isRequest }]`: the
// blocks (orderId null) and active bookings that touch a local month. A request blocks nobody; it
// is listed so that a confirmation finds the requests that it overlaps without a query.

function listMonths({ start, end }, timeZone) {
  return [toLocalMonth(start, timeZone), toLocalMonth(new Date(end - 1), timeZone)];
}

export function listOccupancyPaths({ roomId, timeZone }, slots) {
  const months = new Set(slots.flatMap((slot) => listMonths(slot, timeZone)));
  return [...months].map((month) => `roomOccupancy/${roomId}_${month}`);
}

export function listIntervals(occupancyDocuments) {
  return occupancyDocuments.flatMap((document) => document?.intervals ?? []);
}

/** `calendar` is `{ roomId, timeZone }`, here and below; a room order is one. */
export async function readIntervals(transaction, calendar, slots) {
  return listIntervals(await transaction.getAll(listOccupancyPaths(calendar, slots)));
}

async function replaceIntervals(transaction, calendar, { slots, newIntervals }) {
  const paths = listOccupancyPaths(calendar, slots);
  const documents = await transaction.getAll(paths);
  const replacedIds = new Set(slots.map(({ id }) => id));
  const intervalsByPath = new Map(
    paths.map((path, index) => [
      path,
      listIntervals([documents[index]]).filter(({ id }) => !replacedIds.has(id)),
    ]),
  );
  for (const interval of newIntervals) {
    for (const path of listOccupancyPaths(calendar, [interval])) {
      intervalsByPath.get(path).push(interval);
    }
  }
  for (const [path, intervals] of intervalsByPath) {
    if (intervals.length > 0) transaction.set(path, { intervals });
    else transaction.delete(path);
  }
}

export function writeIntervals(transaction, calendar, intervals) {
  return replaceIntervals(transaction, calendar, { slots: intervals, newIntervals: intervals });
}

export function deleteIntervals(transaction, calendar, slots) {
  return replaceIntervals(transaction, calendar, { slots, newIntervals: [] });
}

/** Returns `[{ date, reason }]` for those of `slots` that `room` cannot take. */
export function findConflicts({ room, slots, intervals }) {
  const { weeklyHours, blockedDates, timeZone } = room;
  const bookedSlots = intervals.filter(({ isRequest }) => !isRequest);
  return slots.flatMap((slot) => {
    const reason = findSlotConflict({ slot, weeklyHours, blockedDates, bookedSlots, timeZone });
    return reason ? [{ date: toLocalDate(slot.start, timeZone), reason }] : [];
  });
}

export function findOverlappingRequestIds(intervals, slots) {
  const requests = intervals.filter(
    (interval) => interval.isRequest && slots.some((slot) => isOverlapping(slot, interval)),
  );
  return [...new Set(requests.map(({ orderId }) => orderId))];
}

import { toLocalRanges } from '../../domain/availability.js';

// An entry is the part of a booking or block that lies on one local `date`:
// `{ key, status, source, roomTitle, date, start, end }`, with `start` and `end` in minutes of the
// day. `source` is the document, and a block has the status 'blocked'.

/** A shorter entry is drawn this long, so that it stays a full touch target. */
const MIN_DRAWN_MINUTES = 45;
const MIN_VISIBLE_HOURS = 3;

function splitByDate(source, fields) {
  const rangesByDate = new Map();
  for (const range of toLocalRanges(source, source.timeZone)) {
    const start = rangesByDate.get(range.date)?.start ?? range.start;
    rangesByDate.set(range.date, { ...range, start });
  }
  return [...rangesByDate.values()].map((range) => ({
    ...fields,
    ...range,
    key: `${source.id}_${range.date}`,
    source,
  }));
}

/** Returns the entries of `rooms` on `dates`, ordered by start. */
export function createEntries({ bookings, blocks, rooms, dates }) {
  const titlesByRoomId = new Map(rooms.map(({ id, title }) => [id, title]));
  return [...bookings, ...blocks]
    .filter(({ roomId }) => titlesByRoomId.has(roomId))
    .flatMap((source) =>
      splitByDate(source, {
        status: source.status ?? 'blocked',
        roomTitle: titlesByRoomId.get(source.roomId),
      }),
    )
    .filter(({ date }) => dates.includes(date))
    .sort((a, b) => a.start - b.start);
}

/** Returns the comma-separated titles of those `rooms` that are blocked on the whole `date`. */
export function joinBlockedRoomTitles(rooms, date) {
  const blockedRooms = rooms.filter(({ blockedDates }) => blockedDates.includes(date));
  return blockedRooms.map(({ title }) => title).join(', ');
}

export function getDrawnEnd({ start, end }) {
  return Math.max(end, start + MIN_DRAWN_MINUTES);
}

function groupOverlappingEntries(entries) {
  const groups = [];
  let groupEnd = -1;
  for (const entry of entries) {
    if (entry.start >= groupEnd) groups.push([]);
    groups.at(-1).push(entry);
    groupEnd = Math.max(groupEnd, getDrawnEnd(entry));
  }
  return groups;
}

/** Adds `columnIndex` and `columnCount` to one day's entries, so that overlapping ones sit side by side. */
export function assignColumns(entries) {
  return groupOverlappingEntries(entries).flatMap((group) => {
    const columnEnds = [];
    const columnIndexes = group.map((entry) => {
      const freeIndex = columnEnds.findIndex((end) => end <= entry.start);
      const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
      columnEnds[columnIndex] = getDrawnEnd(entry);
      return columnIndex;
    });
    return group.map((entry, index) => ({
      ...entry,
      columnIndex: columnIndexes[index],
      columnCount: columnEnds.length,
    }));
  });
}

/** Returns the whole hours that enclose the non-empty `entries`, padded at the end if few. */
export function getVisibleHours(entries) {
  const firstHour = Math.floor(Math.min(...entries.map(({ start }) => start)) / 60);
  const lastHour = Math.ceil(Math.max(...entries.map(getDrawnEnd)) / 60);
  const paddedHour = Math.min(firstHour + MIN_VISIBLE_HOURS, 24);
  return { startHour: firstHour, endHour: Math.max(lastHour, paddedHour) };
}

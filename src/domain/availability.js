import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { formatZonedTime, getWeekday } from './dates.js';

// Intervals are half-open: one that ends at 12:00 does not overlap one that starts at 12:00.

export function isOverlapping(a, b) {
  return a.start < b.end && b.start < a.end;
}

export function isSameSlot(a, b) {
  return a.start.getTime() === b.start.getTime() && a.end.getTime() === b.end.getTime();
}

export function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Converts `HH:mm` bounds to minutes of the day. An `end` of 00:00 is the end of the day. */
export function toMinuteRange({ start, end }) {
  return { start: parseMinutes(start), end: parseMinutes(end) || minutesInDay };
}

function getOffsetMs(timeMs, timeZone) {
  return Date.parse(formatZonedTime(timeMs, timeZone, "yyyy-MM-dd'T'HH:mm:ss.SSS'Z'")) - timeMs;
}

/** Shifts an interval to local time. It is bisected until no part contains a clock change. */
function toLocalIntervals(startMs, endMs, timeZone) {
  const offsetMs = getOffsetMs(startMs, timeZone);
  const halfMinutes = Math.floor((endMs - startMs) / millisecondsInMinute / 2);
  if (halfMinutes < 1 || getOffsetMs(endMs - 1, timeZone) === offsetMs) {
    return [{ startMs: startMs + offsetMs, endMs: endMs + offsetMs }];
  }
  const middleMs = startMs + halfMinutes * millisecondsInMinute;
  return [
    ...toLocalIntervals(startMs, middleMs, timeZone),
    ...toLocalIntervals(middleMs, endMs, timeZone),
  ];
}

function splitAtMidnight({ startMs, endMs }) {
  const ranges = [];
  const firstDayMs = startMs - (startMs % millisecondsInDay);
  for (let dayMs = firstDayMs; dayMs < endMs; dayMs += millisecondsInDay) {
    ranges.push({
      date: new Date(dayMs).toISOString().slice(0, 10),
      start: Math.max(0, (startMs - dayMs) / millisecondsInMinute),
      end: Math.min(minutesInDay, (endMs - dayMs) / millisecondsInMinute),
    });
  }
  return ranges;
}

/** Returns the local times that `slot` covers, as `[{ date, start, end }]` in minutes of the day. */
export function toLocalRanges(slot, timeZone) {
  return toLocalIntervals(slot.start.getTime(), slot.end.getTime(), timeZone).flatMap(
    splitAtMidnight,
  );
}

/** Adjacent opening ranges count as one. */
function isWithinHours({ date, start, end }, weeklyHours) {
  const weekday = getWeekday(date);
  const openRanges = weeklyHours
    .filter((range) => range.weekday === weekday)
    .map(toMinuteRange)
    .sort((a, b) => a.start - b.start);
  let openUntil = start;
  for (const range of openRanges) {
    if (range.start <= openUntil) openUntil = Math.max(openUntil, range.end);
  }
  return openUntil >= end;
}

/** Returns null if `slot` can be booked, otherwise 'outside-hours', 'blocked-date' or 'overlap'. */
export function findSlotConflict({ slot, weeklyHours, blockedDates, bookedSlots, timeZone }) {
  const localRanges = toLocalRanges(slot, timeZone);
  if (!localRanges.every((range) => isWithinHours(range, weeklyHours))) return 'outside-hours';
  if (localRanges.some(({ date }) => blockedDates.includes(date))) return 'blocked-date';
  if (bookedSlots.some((bookedSlot) => isOverlapping(slot, bookedSlot))) return 'overlap';
  return null;
}

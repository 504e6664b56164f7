import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';

import { parseMinutes, toMinuteRange } from '../../domain/availability.js';
import { formatZonedTime, toInstant, toLocalDate } from '../../domain/dates.js';

/** Returns `{ date, start, end }`: the hour from noon on `date`, or the next full hour if later. */
export function createDefaultHours({ date, now, timeZone }) {
  const nextHour = roundToNearestHours(now, { roundingMethod: 'ceil' });
  const start = max([toInstant(date, '12:00', timeZone), nextHour]);
  return {
    date: toLocalDate(start, timeZone),
    start: formatZonedTime(start, timeZone, 'HH:mm'),
    end: formatZonedTime(addHours(start, 1), timeZone, 'HH:mm'),
  };
}

/** Returns `{ start, end }` with the duration of `hours`, ending at midnight at the latest. */
export function moveHours(hours, start) {
  const range = toMinuteRange(hours);
  const durationMinutes = range.end > range.start ? range.end - range.start : minutesInHour;
  const endMinutes = Math.min(parseMinutes(start) + durationMinutes, minutesInDay);
  return { start, end: formatZonedTime(endMinutes * millisecondsInMinute, 'UTC', 'HH:mm') };
}

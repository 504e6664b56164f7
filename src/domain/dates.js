import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

// A "date" is a calendar day as YYYY-MM-DD. Arithmetic on it runs in UTC, so that the time zone of
// the device or server has no effect.

/** Replaces formatInTimeZone of date-fns-tz, which would bundle all of date-fns. */
export function formatZonedTime(instant, timeZone, pattern) {
  return lightFormat(toZonedTime(instant, timeZone), pattern);
}

export function toLocalDate(instant, timeZone) {
  return formatZonedTime(instant, timeZone, 'yyyy-MM-dd');
}

export function toLocalMonth(instant, timeZone) {
  return toLocalDate(instant, timeZone).slice(0, 7);
}

export function toInstant(date, time, timeZone) {
  return fromZonedTime(`${date}T${time}:00`, timeZone);
}

export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns the ISO weekday: 1 is Monday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date) {
  return addDaysToDate(date, 1 - getWeekday(date));
}

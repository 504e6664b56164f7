import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { millisecondsInDay } from 'date-fns/constants';

// A "date" is a calendar day as YYYY-MM-DD. Arithmetic on it runs in UTC, so that the time zone of
// the device or server has no effect.

export function toLocalDate(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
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

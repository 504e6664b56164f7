import { addDaysToDate, getWeekStart, toInstant, toLocalDate } from './dates.js';

// The start of the banking day in every euro country.
const PAYOUT_TIME_UTC = '06:00';

/** Returns the Monday of the week of `now`, which identifies that week's payout run. */
export function getPayoutWeek(now) {
  return getWeekStart(toLocalDate(now, 'UTC'));
}

export function getPayoutRunStart(week) {
  return toInstant(week, PAYOUT_TIME_UTC, 'UTC');
}

export function getNextPayoutRunStart(now) {
  const week = getPayoutWeek(now);
  return getPayoutRunStart(now < getPayoutRunStart(week) ? week : addDaysToDate(week, 7));
}

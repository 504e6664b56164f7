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

/**
 * Returns about `maxCount` of `entries`, whose sum must be positive. The result has a positive sum
 * and includes every debit, so that no part of a split payout exceeds what is owed.
 */
export function selectPayoutEntries(entries, maxCount) {
  const selectedEntries = [];
  let selectedCents = 0;
  for (const entry of [...entries].sort((a, b) => a.netCents - b.netCents)) {
    if (selectedEntries.length >= maxCount && selectedCents > 0) break;
    selectedEntries.push(entry);
    selectedCents += entry.netCents;
  }
  return selectedEntries;
}

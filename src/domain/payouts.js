import { addDaysToDate, getWeekStart, toInstant, toLocalDate } from './dates.js';
import { sumCents } from './money.js';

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

/** Returns one array of entries for each item whose refunds leave the seller nothing. */
export function groupRefundedItems(entries) {
  const groups = new Map();
  for (const entry of entries) {
    groups.set(entry.itemId, [...(groups.get(entry.itemId) ?? []), entry]);
  }
  return [...groups.values()].filter((itemEntries) => sumCents(itemEntries, 'netCents') <= 0);
}

/**
 * Returns the unpaid `entries` that the open `disputes` keep out of payouts. A debt is not frozen:
 * the credits that offset it would be paid out.
 */
export function selectFrozenEntries(entries, disputes) {
  const orderIds = new Set(disputes.map(({ orderId }) => orderId));
  const disputedEntries = entries.filter(({ orderId }) => orderIds.has(orderId));
  const refundedEntries = new Set(groupRefundedItems(disputedEntries).flat());
  return disputedEntries.filter((entry) => !refundedEntries.has(entry));
}

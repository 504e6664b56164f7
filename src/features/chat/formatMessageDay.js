import { isSameYear } from 'date-fns/isSameYear';

/** Today, Yesterday, Tue 12 Jan, or with the year for an earlier one. */
export function formatMessageDay(format, date, now) {
  return isSameYear(date, now)
    ? format.formatRelativeDay(date, undefined, now)
    : format.formatFullDate(date);
}

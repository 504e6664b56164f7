import { countDaysBetween, toLocalDate } from '../../domain/dates.js';
import { useFormat } from '../../i18n/useFormat.js';

/** Returns "Tomorrow · Mon 11 January", or the date alone when it is more than a day from `now`. */
export function useDayLabel({ start, timeZone }, now) {
  const { formatDate, formatRelativeDay } = useFormat();
  const date = formatDate(start, timeZone);
  const dayCount = countDaysBetween(toLocalDate(now, timeZone), toLocalDate(start, timeZone));
  return Math.abs(dayCount) > 1 ? date : `${formatRelativeDay(start, timeZone, now)} · ${date}`;
}

import { isSingleDate, listScheduleDates } from '../../domain/schedule.js';

/** "Tue 12 Jan, 18:30" or "Tue, Thu 18:30 · 12 Jan – 30 Mar". `format` is from useFormat. */
export function describeSchedule(format, schedule) {
  const { startDate, endDate, startTime, weekdays } = schedule;
  if (isSingleDate(schedule)) return `${format.formatShortDate(startDate)}, ${startTime}`;
  const weekdayNames = [...weekdays]
    .sort()
    .map((weekday) => format.formatIsoWeekday(weekday, 'short'));
  const dates = listScheduleDates(schedule);
  const range = format.formatDateRange(dates[0] ?? startDate, dates.at(-1) ?? endDate);
  return `${weekdayNames.join(', ')} ${startTime} · ${range}`;
}

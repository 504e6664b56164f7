/** Returns "8 Wednesdays, 18:00–19:30, from 13 January" for a room order. */
export function describeSeries({ items, timeZone }, { t, format }) {
  const [{ start, end }] = items;
  if (items.length === 1) return format.formatDateTimeRange(start, end, timeZone);
  const weekdays = new Set(items.map((item) => format.formatWeekday(item.start, timeZone)));
  return t(weekdays.size === 1 ? 'roomBookings:series.oneWeekday' : 'roomBookings:series.dates', {
    dateCount: items.length,
    weekday: format.formatWeekday(start, timeZone),
    times: format.formatTimeRange(start, end, timeZone),
    firstDate: format.formatDayMonth(start, timeZone),
  });
}

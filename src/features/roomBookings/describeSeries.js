function describeDates({ items, timeZone }, { t, format }) {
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

/** Returns "8 Wednesdays, 18:00–19:30, from 13 January · 2 cancelled" for a room order. */
export function describeSeries(order, { t, format }) {
  const dates = describeDates(order, { t, format });
  const cancelledCount = Object.keys(order.cancellations).length;
  // The status badge already says that every date is cancelled.
  if (cancelledCount === 0 || cancelledCount === order.items.length) return dates;
  return `${dates} · ${t('roomBookings:series.cancelled', { cancelledCount })}`;
}

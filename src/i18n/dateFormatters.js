import { millisecondsInDay } from 'date-fns/constants';

const CALENDAR_VALUE_PATTERN = /^\d{4}-\d{2}(-\d{2})?$/;
const ORDINAL_DAY_PATTERN = /^(\d+\.) /;
const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const DATE_STYLES = {
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
};

// Constructing an Intl.DateTimeFormat costs far more than formatting with it.
const dateTimeFormats = new Map();

function formatInStyle(locale, styleName, value, timeZone) {
  // "2027-01-11" parses as midnight UTC and names the same day in every time zone.
  const isCalendarValue = typeof value === 'string' && CALENDAR_VALUE_PATTERN.test(value);
  const effectiveTimeZone = isCalendarValue ? 'UTC' : (timeZone ?? undefined);
  const cacheKey = `${locale}|${styleName}|${effectiveTimeZone}`;
  if (!dateTimeFormats.has(cacheKey)) {
    const options = { ...DATE_STYLES[styleName], timeZone: effectiveTimeZone };
    dateTimeFormats.set(cacheKey, new Intl.DateTimeFormat(locale, options));
  }
  const text = dateTimeFormats.get(cacheKey).format(new Date(value));
  // A no-break space keeps a German day with its month, as in "12. März".
  return text.replace(ORDINAL_DAY_PATTERN, '$1\u00A0');
}

function getDayIndex(value, timeZone) {
  const [day, month, year] = formatInStyle('en-GB', 'numeric', value, timeZone).split('/');
  return Date.UTC(Number(year), Number(month) - 1, Number(day)) / millisecondsInDay;
}

/**
 * A value is a Date, an ISO instant, "YYYY-MM-DD" or "YYYY-MM". Without a timeZone argument,
 * the system's time zone applies.
 */
export function createDateFormatters(locale, { relativeDays, weekdaySeparator }) {
  const bindStyle = (styleName) => (value, timeZone) =>
    formatInStyle(locale, styleName, value, timeZone);
  const formatTime = bindStyle('time');
  const formatWeekday = bindStyle('weekday');
  const formatShortWeekday = bindStyle('shortWeekday');
  const formatDayMonth = bindStyle('dayMonth');
  const formatShortDayMonth = bindStyle('shortDayMonth');

  /** Mon 11 January */
  function formatDate(value, timeZone) {
    return formatShortWeekday(value, timeZone) + weekdaySeparator + formatDayMonth(value, timeZone);
  }

  /** Mon 11 Jan */
  function formatShortDate(value, timeZone) {
    const weekday = formatShortWeekday(value, timeZone);
    return weekday + weekdaySeparator + formatShortDayMonth(value, timeZone);
  }

  /** 18:30–21:00 */
  function formatTimeRange(start, end, timeZone) {
    return `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;
  }

  /** Today, Tomorrow, Yesterday, or Tue 12 Jan */
  function formatRelativeDay(value, timeZone, now = new Date()) {
    const dayOffset = getDayIndex(value, timeZone) - getDayIndex(now, timeZone);
    return relativeDays[RELATIVE_DAY_KEYS[dayOffset]] ?? formatShortDate(value, timeZone);
  }

  /** today, 18:30; Saturday, 18:30; or Tue 19 Jan, 18:30. For use inside a sentence. */
  function formatDeadline(value, timeZone, now = new Date()) {
    const dayOffset = getDayIndex(value, timeZone) - getDayIndex(now, timeZone);
    const relativeDay = relativeDays[RELATIVE_DAY_KEYS[dayOffset]]?.toLowerCase();
    const formatDay = dayOffset > 0 && dayOffset < 7 ? formatWeekday : formatShortDate;
    return `${relativeDay ?? formatDay(value, timeZone)}, ${formatTime(value, timeZone)}`;
  }

  // 1 January 2024 is a Monday, so the day of that month equals the ISO weekday.
  function formatIsoWeekday(weekday, length = 'long') {
    return (length === 'short' ? formatShortWeekday : formatWeekday)(`2024-01-0${weekday}`);
  }

  return {
    formatTime,
    formatTimeRange,
    formatDate,
    formatShortDate,
    formatDayMonth,
    formatShortDayMonth,
    formatWeekday,
    formatShortWeekday,
    formatIsoWeekday,
    formatRelativeDay,
    formatDeadline,
    formatFullDate: bindStyle('fullDate'),
    formatMonth: bindStyle('month'),
    formatShortMonth: bindStyle('shortMonth'),
    formatMonthYear: bindStyle('monthYear'),
    formatDateTime: (value, timeZone) =>
      `${formatDate(value, timeZone)}, ${formatTime(value, timeZone)}`,
    formatDateTimeRange: (start, end, timeZone) =>
      `${formatDate(start, timeZone)} · ${formatTimeRange(start, end, timeZone)}`,
    formatDateRange: (start, end, timeZone) =>
      `${formatShortDayMonth(start, timeZone)} – ${formatShortDayMonth(end, timeZone)}`,
  };
}

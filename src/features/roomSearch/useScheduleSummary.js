import { useTranslation } from 'react-i18next';

import { isSingleDate, listScheduleDates } from '../../domain/schedule.js';
import { useFormat } from '../../i18n/useFormat.js';

/** Returns `summarizeSchedule(schedule)`, which gives the two lines `{ title, subtitle }`. */
export function useScheduleSummary() {
  const { t } = useTranslation('courseEditor');
  const { formatDate, formatDateRange, formatDuration, formatIsoWeekday } = useFormat();

  return function summarizeSchedule(schedule) {
    const time = `${schedule.startTime} · ${formatDuration(schedule.durationMinutes)}`;
    if (isSingleDate(schedule)) return { title: formatDate(schedule.startDate), subtitle: time };

    const dates = listScheduleDates(schedule);
    const weekdays = schedule.weekdays.map((weekday) => formatIsoWeekday(weekday, 'short'));
    const range = formatDateRange(dates[0] ?? schedule.startDate, dates.at(-1) ?? schedule.endDate);
    return {
      title: `${weekdays.join(', ')} · ${time}`,
      subtitle: `${t('schedule.dateCount', { count: dates.length })} · ${range}`,
    };
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CheckboxRow, Section } from '../../../components/index.js';
import { MAX_UPCOMING_SESSIONS } from '../../../domain/limits.js';
import { listScheduleDates } from '../../../domain/schedule.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { scheduleInputSchema } from '../courseFormSchemas.js';

const PAGE_SIZE = 12;

/** The dates of a weekly rule from `minimumDate` on, each of which can be skipped unless cancelled. */
export function SessionDatesField({ form, minimumDate, cancelledDates }) {
  const { t } = useTranslation('courseEditor');
  const { formatDate } = useFormat();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const schedule = scheduleInputSchema.safeParse(form.values.schedule).data;
  if (!schedule) return null;

  const { skippedDates } = schedule;
  const dates = listScheduleDates({ ...schedule, skippedDates: [] }).filter(
    (date) => date >= minimumDate,
  );
  if (dates.length === 0) return null;
  const omittedDates = [...skippedDates, ...cancelledDates];
  const sessionCount = dates.filter((date) => !omittedDates.includes(date)).length;

  function describeOmission(date) {
    if (cancelledDates.includes(date)) return t('schedule.cancelled');
    return skippedDates.includes(date) ? t('schedule.skipped') : undefined;
  }

  function setDateIncluded(date, isIncluded) {
    const otherDates = skippedDates.filter((skippedDate) => skippedDate !== date);
    form.setFieldValue('schedule.skippedDates', isIncluded ? otherDates : [...otherDates, date]);
  }

  return (
    <Section
      title={t('schedule.dateCount', { count: sessionCount })}
      subtitle={
        sessionCount > MAX_UPCOMING_SESSIONS
          ? t('errors.too-many-sessions', { limit: MAX_UPCOMING_SESSIONS })
          : t('schedule.skipHint')
      }
    >
      {dates.slice(0, visibleCount).map((date) => (
        <CheckboxRow
          key={date}
          title={formatDate(date)}
          value={describeOmission(date)}
          checked={!omittedDates.includes(date)}
          disabled={cancelledDates.includes(date)}
          onChange={(isIncluded) => setDateIncluded(date, isIncluded)}
        />
      ))}
      {dates.length > visibleCount ? (
        <Button
          variant="ghost"
          label={t('schedule.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </Section>
  );
}

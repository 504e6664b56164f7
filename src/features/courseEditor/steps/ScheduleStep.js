import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  FormDateField,
  FormTimeField,
  Panel,
  SegmentedControl,
  Stepper,
} from '../../../components/index.js';
import { addDaysToDate, getWeekday, toLocalDate } from '../../../domain/dates.js';
import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '../../../domain/schedule.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { useScheduleSummary } from '../../roomSearch/index.js';
import { FieldRow } from './FieldRow.js';
import { SessionDatesField } from './SessionDatesField.js';
import { WeekdaysField } from './WeekdaysField.js';

const DURATION_STEP_MINUTES = 15;
const SUGGESTED_SERIES_DAYS = 49;

function ScheduleFields({ form, today }) {
  const { t } = useTranslation('courseEditor');
  const { formatDuration } = useFormat();
  const { schedule } = form.values;

  // A single weekday follows the first date; a choice of several is kept.
  function changeStartDate(startDate) {
    const weekdays = schedule.weekdays.length > 1 ? schedule.weekdays : [getWeekday(startDate)];
    form.setFieldValue('schedule', { ...schedule, startDate, weekdays });
  }

  return (
    <>
      <SegmentedControl
        label={t('schedule.repetition')}
        options={[
          { value: false, label: t('schedule.single') },
          { value: true, label: t('schedule.weekly') },
        ]}
        value={schedule.isWeekly}
        onChange={(isWeekly) => form.setFieldValue('schedule.isWeekly', isWeekly)}
      />
      <FieldRow>
        <FormDateField
          form={form}
          name="schedule.startDate"
          label={t(schedule.isWeekly ? 'schedule.firstDate' : 'schedule.date')}
          minimumDate={today}
          onChange={changeStartDate}
        />
        {schedule.isWeekly ? (
          <FormDateField
            form={form}
            name="schedule.endDate"
            label={t('schedule.lastDate')}
            minimumDate={schedule.startDate ?? today}
            initialDate={addDaysToDate(schedule.startDate ?? today, SUGGESTED_SERIES_DAYS)}
          />
        ) : null}
      </FieldRow>
      {schedule.isWeekly ? <WeekdaysField form={form} /> : null}
      <FormTimeField form={form} name="schedule.startTime" label={t('schedule.startTime')} />
      <Stepper
        label={t('schedule.duration')}
        value={schedule.durationMinutes}
        min={MIN_DURATION_MINUTES}
        max={MAX_DURATION_MINUTES}
        step={DURATION_STEP_MINUTES}
        formatValue={formatDuration}
        onChange={(minutes) => form.setFieldValue('schedule.durationMinutes', minutes)}
      />
    </>
  );
}

/** With a booked room, only further dates can be added. */
function ExtensionFields({ form, course, minimumDate }) {
  const { t } = useTranslation('courseEditor');
  const summarizeSchedule = useScheduleSummary();
  const { schedule } = form.values;

  return (
    <>
      <Panel
        icon={Lock}
        title={summarizeSchedule(course.schedule).title}
        message={t('schedule.fixed')}
      />
      <FormDateField
        form={form}
        name="schedule.endDate"
        label={t('schedule.lastDate')}
        minimumDate={minimumDate}
        onChange={(endDate) =>
          form.setFieldValue('schedule', { ...schedule, endDate, isWeekly: true })
        }
      />
    </>
  );
}

export function ScheduleStep({ editor: { form, course, room, timeZone, cancelledDates } }) {
  const today = toLocalDate(new Date(), timeZone);
  const hasFieldError = Object.keys(form.values.schedule).some((field) =>
    form.getFieldError(`schedule.${field}`),
  );
  const scheduleError = hasFieldError ? null : form.getFieldError('schedule');
  const hasBookedDates = Boolean(room.lastBookedDate) && room.lastBookedDate >= today;

  return (
    <>
      {scheduleError ? <Banner tone="error" message={scheduleError} /> : null}
      {room.isFixed ? (
        <ExtensionFields form={form} course={course} minimumDate={room.lastBookedDate ?? today} />
      ) : (
        <ScheduleFields form={form} today={today} />
      )}
      {form.values.schedule.isWeekly ? (
        <SessionDatesField
          form={form}
          cancelledDates={cancelledDates}
          minimumDate={hasBookedDates ? addDaysToDate(room.lastBookedDate, 1) : today}
        />
      ) : null}
    </>
  );
}

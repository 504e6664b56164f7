import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';

import { addDaysToDate, countDaysBetween, getWeekday, toInstant } from './dates.js';
import {
  createIntegerSchema,
  createListSchema,
  dateSchema,
  timeSchema,
  weekdaySchema,
} from './fields.js';

const MAX_SCHEDULE_DAYS = 3660;
export const MIN_DURATION_MINUTES = 15;
export const MAX_DURATION_MINUTES = 720;

/** A weekly rule. A single date is a rule whose startDate equals its endDate. */
export const scheduleSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    weekdays: createListSchema(weekdaySchema, 7).min(1, { error: 'required' }),
    startTime: timeSchema,
    durationMinutes: createIntegerSchema(MIN_DURATION_MINUTES, MAX_DURATION_MINUTES),
    skippedDates: createListSchema(dateSchema, 1000).default([]),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'end-before-start',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) <= MAX_SCHEDULE_DAYS, {
    path: ['endDate'],
    error: 'schedule-too-long',
  });

export function isSingleDate(schedule) {
  return schedule.startDate === schedule.endDate;
}

export function listScheduleDates({ startDate, endDate, weekdays, skippedDates = [] }) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index)).filter(
    (date) => weekdays.includes(getWeekday(date)) && !skippedDates.includes(date),
  );
}

/** Returns `[{ start, end }]`. Every session keeps its local start time across clock changes. */
export function expandSchedule(schedule) {
  return listScheduleDates(schedule).map((date) => {
    const start = toInstant(date, schedule.startTime, schedule.timeZone);
    return { start, end: addMinutes(start, schedule.durationMinutes) };
  });
}

/** Returns the slots of `schedule` that start after `now`. */
export function listUpcomingSlots(schedule, timeZone, now) {
  return expandSchedule({ ...schedule, timeZone }).filter((slot) => slot.start > now);
}

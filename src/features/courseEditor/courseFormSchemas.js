import { z } from 'zod';

import { venueSchema } from '../../domain/address.js';
import { courseFields } from '../../domain/course.js';
import { getWeekday } from '../../domain/dates.js';
import { OperationError } from '../../domain/errors.js';
import { describeIssue } from '../../domain/fields.js';
import { createIntegerInputSchema } from '../../domain/integerInput.js';
import { createMoneyInputSchema } from '../../domain/moneyInput.js';
import { scheduleSchema } from '../../domain/schedule.js';

function convertToWeeklyRule({ isWeekly, ...schedule }) {
  if (isWeekly) return { ...schedule, weekdays: [...schedule.weekdays].sort() };
  const { startDate } = schedule;
  const weekdays = startDate ? [getWeekday(startDate)] : [];
  return { ...schedule, endDate: startDate, weekdays, skippedDates: [] };
}

export const scheduleInputSchema = z.preprocess(convertToWeeklyRule, scheduleSchema);
export const priceInputSchema = createMoneyInputSchema(courseFields.priceCents);
export const capacityInputSchema = createIntegerInputSchema(courseFields.capacity);

const venueStepSchema = z.discriminatedUnion('venueType', [
  z.object({ venueType: z.literal('own'), venue: venueSchema }),
  z.object({
    venueType: z.literal('room'),
    venue: z.unknown().transform(() => null),
    capacity: capacityInputSchema,
  }),
]);

/** The schema of each input step, in order. Their outputs together are the input of saveCourse. */
export const STEP_SCHEMAS = {
  details: z.object({
    title: courseFields.title,
    categoryId: courseFields.categoryId,
    description: courseFields.description,
  }),
  photos: z
    .object({ photos: z.array(z.object({ id: z.string() })) })
    .transform(({ photos }) => ({ photoIds: photos.map(({ id }) => id) })),
  schedule: z.object({ schedule: scheduleInputSchema }),
  venue: venueStepSchema,
  price: z.object({ priceCents: priceInputSchema, capacity: capacityInputSchema }),
};

const STEP_BY_FIELD = {
  title: 'details',
  categoryId: 'details',
  description: 'details',
  schedule: 'schedule',
  venue: 'venue',
  priceCents: 'price',
  capacity: 'price',
};

/** Returns the step at which the user can correct `error`, or undefined. */
export function findErrorStep(error) {
  if (error.code === 'photo-not-found') return 'photos';
  return STEP_BY_FIELD[error.details?.field?.split('.')[0]];
}

/** Returns `{ input }` for saveCourse without `courseId`, or `{ error }` for the first invalid field. */
export function parseCourseValues(values) {
  const results = Object.values(STEP_SCHEMAS).map((schema) => schema.safeParse(values));
  const issue = results.find(({ success }) => !success)?.error.issues[0];
  if (!issue) return { input: Object.assign({}, ...results.map(({ data }) => data)) };
  const { code, details } = describeIssue(issue);
  return { error: new OperationError(code, `field ${details.field} is invalid`, details) };
}

import { z } from 'zod';

import { venueSchema } from './address.js';
import { CATEGORY_IDS } from './categories.js';
import {
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  idSchema,
  priceCentsSchema,
} from './fields.js';
import {
  MAX_CAPACITY,
  MAX_COURSE_PHOTOS,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits.js';
import { isBelowMinimumCharge } from './pricing.js';
import { scheduleSchema } from './schedule.js';

/** A price that can be charged: free, or at least the gateway's minimum. */
export const chargeablePriceSchema = priceCentsSchema.refine(
  (priceCents) => !isBelowMinimumCharge(priceCents),
  { error: 'price-too-low' },
);

export const courseFields = {
  title: createTextSchema(MAX_TITLE_LENGTH),
  categoryId: z.enum(CATEGORY_IDS, { error: 'required' }),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  photoIds: createListSchema(idSchema, MAX_COURSE_PHOTOS),
  capacity: createIntegerSchema(1, MAX_CAPACITY),
  priceCents: chargeablePriceSchema,
  schedule: scheduleSchema,
  venueType: z.enum(['own', 'room'], { error: 'required' }),
  venue: venueSchema.nullable(),
};

/** The client generates `courseId`, so that a repeated save updates the same course. */
export const courseSchema = z
  .object({ courseId: idSchema, ...courseFields })
  .refine(({ venueType, venue }) => venueType === 'room' || venue !== null, {
    path: ['venue'],
    error: 'required',
  });

export function countSeatsLeft(course, session) {
  return Math.max(0, course.capacity - session.seatsTaken);
}

/** Sales close at the start. */
export function isSessionOnSale(session, now) {
  return session.status === 'scheduled' && session.start > now;
}

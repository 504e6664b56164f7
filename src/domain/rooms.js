import { z } from 'zod';

import { venueSchema } from './address.js';
import { isOverlapping, parseMinutes, toMinuteRange } from './availability.js';
import {
  createIntegerSchema,
  createListSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  priceCentsSchema,
  timeSchema,
  weekdaySchema,
} from './fields.js';
import {
  MAX_CAPACITY,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_ROOM_PHOTOS,
  MAX_TITLE_LENGTH,
  MIN_CHARGE_CENTS,
} from './limits.js';
import { calculateShare } from './money.js';

export const SLOT_STEP_MINUTES = 15;
const MIN_SLOT_MINUTES = 60;
export const MAX_STUDIOS = 10;
export const MAX_ROOMS = 40;
export const MAX_RANGES_PER_DAY = 6;
const MAX_BLOCKED_DATES = 730;

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const BOOKING_MODES = ['instant', 'request'];
export const AMENITY_IDS = [
  'step-free',
  'changing-room',
  'showers',
  'mats',
  'mirrors',
  'sprung-floor',
  'sound-system',
  'daylight',
  'tables',
  'projector',
  'kitchen',
  'sink',
  'kiln',
  'wifi',
  'parking',
];

function isOnSlotStep(time) {
  return parseMinutes(time) % SLOT_STEP_MINUTES === 0;
}

function isForwardRange(range) {
  const { start, end } = toMinuteRange(range);
  return start < end;
}

const slotTimeSchema = timeSchema.refine(isOnSlotStep, { error: 'time-not-on-step' });

/** Reports a reversed range at its `end`, and the later entry of an overlapping pair at its `start`. */
function checkWeeklyHours(ranges, refinement) {
  ranges.forEach((range, index) => {
    const addIssue = (field, message) =>
      refinement.addIssue({ code: 'custom', path: [index, field], message });
    const overlapsRange = (other) =>
      other.weekday === range.weekday &&
      isForwardRange(other) &&
      isOverlapping(toMinuteRange(range), toMinuteRange(other));
    if (!isForwardRange(range)) addIssue('end', 'hours-reversed');
    else if (ranges.slice(0, index).some(overlapsRange)) addIssue('start', 'hours-overlap');
  });
}

const weeklyHoursSchema = createListSchema(
  z.object({ weekday: weekdaySchema, start: slotTimeSchema, end: slotTimeSchema }),
  ISO_WEEKDAYS.length * MAX_RANGES_PER_DAY,
)
  .min(1, { error: 'hours-required' })
  .superRefine(checkWeeklyHours);

export const studioSchema = venueSchema.extend({
  studioId: idSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
});

export const roomFields = {
  studioId: idSchema,
  title: createTextSchema(MAX_TITLE_LENGTH),
  photoIds: createListSchema(idSchema, MAX_ROOM_PHOTOS),
  amenities: createListSchema(z.enum(AMENITY_IDS), AMENITY_IDS.length),
  houseRules: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
  capacity: createIntegerSchema(1, MAX_CAPACITY),
  // An order with a total of zero is confirmed at once, which would bypass bookingMode 'request'.
  hourlyPriceCents: priceCentsSchema.min(MIN_CHARGE_CENTS, { error: 'rent-too-low' }),
  bookingMode: z.enum(BOOKING_MODES, { error: 'required' }),
  weeklyHours: weeklyHoursSchema,
  blockedDates: createListSchema(dateSchema, MAX_BLOCKED_DATES),
  active: z.boolean(),
};

export const roomSchema = z.object({ roomId: idSchema, ...roomFields });

export const roomBlockSchema = z
  .object({
    blockId: idSchema,
    roomId: idSchema,
    date: dateSchema,
    start: slotTimeSchema,
    end: slotTimeSchema,
  })
  .refine(isForwardRange, { path: ['end'], error: 'hours-reversed' });

/** A room is rented in steps of 15 minutes, for at least one hour. */
export function isRentableSchedule({ startTime, durationMinutes }) {
  return (
    isOnSlotStep(startTime) &&
    durationMinutes % SLOT_STEP_MINUTES === 0 &&
    durationMinutes >= MIN_SLOT_MINUTES
  );
}

/** Returns the rent of one slot. One's own room is free. */
export function calculateRent({ room, renterId, durationMinutes }) {
  return room.ownerId === renterId ? 0 : calculateShare(room.hourlyPriceCents, durationMinutes, 60);
}

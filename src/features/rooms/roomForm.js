import { z } from 'zod';

import { createListSchema, idSchema } from '../../domain/fields.js';
import { createIntegerInputSchema } from '../../domain/integerInput.js';
import { MAX_ROOM_PHOTOS } from '../../domain/limits.js';
import { createMoneyInputSchema } from '../../domain/moneyInput.js';
import { roomFields } from '../../domain/rooms.js';
import { listPhotos } from '../photos/index.js';

export const DEFAULT_RANGE = { start: '09:00', end: '21:00' };

const FIELDS_BY_STEP = {
  basics: {
    title: roomFields.title,
    capacity: createIntegerInputSchema(roomFields.capacity),
    photos: createListSchema(z.object({ id: idSchema }), MAX_ROOM_PHOTOS),
  },
  amenities: { amenities: roomFields.amenities, houseRules: roomFields.houseRules },
  hours: { weeklyHours: roomFields.weeklyHours, blockedDates: roomFields.blockedDates },
  price: {
    hourlyPriceCents: createMoneyInputSchema(roomFields.hourlyPriceCents),
    bookingMode: roomFields.bookingMode,
    active: roomFields.active,
  },
};

export const STEP_NAMES = Object.keys(FIELDS_BY_STEP);

/** The schema at an index validates the fields of that step and of all earlier ones. */
export const STEP_SCHEMAS = STEP_NAMES.map((_, index) =>
  z.object(Object.assign({}, ...Object.values(FIELDS_BY_STEP).slice(0, index + 1))),
);

export function createEmptyValues({ isVerified }) {
  return {
    title: '',
    capacity: '',
    photos: [],
    amenities: [],
    houseRules: '',
    weeklyHours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, ...DEFAULT_RANGE })),
    blockedDates: [],
    hourlyPriceCents: '',
    bookingMode: 'instant',
    active: isVerified,
  };
}

export function toFormValues(room, { formatMoneyInput }) {
  const { title, amenities, houseRules, weeklyHours, blockedDates, bookingMode, active } = room;
  return {
    title,
    capacity: String(room.capacity),
    photos: listPhotos(room),
    amenities,
    houseRules,
    weeklyHours,
    blockedDates,
    hourlyPriceCents: formatMoneyInput(room.hourlyPriceCents),
    bookingMode,
    active,
  };
}

export function toRoomInput({ photos, ...fields }) {
  return { ...fields, photoIds: photos.map(({ id }) => id) };
}

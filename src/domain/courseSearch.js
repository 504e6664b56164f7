import { z } from 'zod';

import { addDaysToDate, getWeekStart, toInstant } from './dates.js';
import { dateSchema } from './fields.js';
import { calculateDistanceKm } from './geography.js';
import { toRequiredWords } from './keywords.js';
import { MAX_PRICE_CENTS, MAX_RADIUS_KM } from './limits.js';
import { parseMoneyInput } from './money.js';

// A "search" is the fields of NO_FILTERS plus `center` ({ lat, lng }), `radiusKm` and `timeZone`.

export const NO_FILTERS = {
  text: '',
  categoryId: null,
  startDate: null,
  endDate: null,
  minPriceCents: null,
  maxPriceCents: null,
};

export const RADIUS_OPTIONS_KM = [2, 5, 10, 25, MAX_RADIUS_KM];
export const DEFAULT_RADIUS_KM = 10;

const END_OF_TIME = new Date('9999-01-01');

export function hasFilters(filters) {
  return Object.keys(NO_FILTERS).some((name) => filters[name] !== NO_FILTERS[name]);
}

/** Returns the instants from `start` up to but excluding `end`. The range never starts before `now`. */
export function getTimeRange({ startDate, endDate, timeZone }, now) {
  const start = startDate ? toInstant(startDate, '00:00', timeZone) : now;
  return {
    start: start > now ? start : now,
    end: endDate ? toInstant(addDaysToDate(endDate, 1), '00:00', timeZone) : END_OF_TIME,
  };
}

export function getPriceRange({ minPriceCents, maxPriceCents }) {
  return { minCents: minPriceCents ?? 0, maxCents: maxPriceCents ?? MAX_PRICE_CENTS };
}

/** Returns `[{ id, startDate, endDate }]`. A weekend that has begun starts on `today`. */
export function listDatePresets(today) {
  const tomorrow = addDaysToDate(today, 1);
  const saturday = addDaysToDate(getWeekStart(today), 5);
  return [
    { id: 'any', startDate: null, endDate: null },
    { id: 'today', startDate: today, endDate: today },
    { id: 'tomorrow', startDate: tomorrow, endDate: tomorrow },
    {
      id: 'weekend',
      startDate: saturday > today ? saturday : today,
      endDate: addDaysToDate(saturday, 1),
    },
    { id: 'week', startDate: today, endDate: addDaysToDate(today, 6) },
  ];
}

export function matchesText(listing, text) {
  return toRequiredWords(text).every((word) => listing.keywords.includes(word));
}

export function isWithinRadius(listing, { center, radiusKm }) {
  return calculateDistanceKm(center, listing) <= radiusKm;
}

/** Applies the whole `search` to listings that are already on the device. */
export function filterListings(listings, search, now) {
  const { start, end } = getTimeRange(search, now);
  const { minCents, maxCents } = getPriceRange(search);
  return listings.filter(
    (listing) =>
      (search.categoryId === null || listing.categoryId === search.categoryId) &&
      listing.start >= start &&
      listing.start < end &&
      listing.priceCents >= minCents &&
      listing.priceCents <= maxCents &&
      matchesText(listing, search.text) &&
      isWithinRadius(listing, search),
  );
}

function isOrdered(first, second) {
  return first === null || second === null || first <= second;
}

const optionalAmountSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || parseMoneyInput(text) !== null, { error: 'invalid-amount' })
  .transform(parseMoneyInput);

/** Parses the filter form, whose prices are typed text, to cents. */
export const filterFormSchema = z
  .object({
    radiusKm: z.literal(RADIUS_OPTIONS_KM),
    startDate: dateSchema.nullable(),
    endDate: dateSchema.nullable(),
    minPriceCents: optionalAmountSchema,
    maxPriceCents: optionalAmountSchema,
  })
  .refine(({ startDate, endDate }) => isOrdered(startDate, endDate), {
    path: ['endDate'],
    error: 'date-range-reversed',
  })
  .refine(({ minPriceCents, maxPriceCents }) => isOrdered(minPriceCents, maxPriceCents), {
    path: ['maxPriceCents'],
    error: 'price-range-reversed',
  });

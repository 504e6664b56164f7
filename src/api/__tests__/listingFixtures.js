import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { NO_FILTERS } from '../../domain/courseSearch.js';
import { createKeywords } from '../../domain/keywords.js';
import { getGeoCellId } from '../../domain/listings.js';
import { fetchListingPage } from '../listings.js';

const HOUR_MS = 3_600_000;

export const NOW = new Date('2027-03-01T11:00:00Z');
// Four cells meet at this point.
export const CENTER = { lat: 52, lng: 14 };
export const SEARCH = { ...NO_FILTERS, center: CENTER, radiusKm: 10, timeZone: 'Europe/Berlin' };

const openApps = [];
afterEach(() => Promise.all(openApps.splice(0).map(deleteApp)));

/** Returns the app's Firestore client for the project of a server `context`. */
export function connectClient(context, options) {
  const app = initializeApp({ projectId: context.db.projectId }, randomUUID());
  openApps.push(app);
  const db = getFirestore(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(db, host, Number(port), options);
  return db;
}

/** Returns courses within 15 km of CENTER, with up to four weekly `starts`, some before NOW. */
export function generateCourses({ courseCount, seed }) {
  const createInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
  const courseArbitrary = fc.record({
    latOffset: createInteger(-130, 130),
    lngOffset: createInteger(-210, 210),
    firstHour: createInteger(-100, 300),
    sessionCount: createInteger(1, 4),
    priceCents: fc.constantFrom(0, 1500, 2000, 2001, 4000),
    categoryId: fc.constantFrom('yoga', 'cooking'),
    title: fc.constantFrom('Morning flow', 'Evening flow', 'Evening pasta'),
  });
  return fc
    .sample(courseArbitrary, { seed, numRuns: courseCount })
    .map(({ latOffset, lngOffset, firstHour, sessionCount, ...fields }, index) => ({
      ...fields,
      courseId: `course-${index}`,
      lat: CENTER.lat + latOffset / 1000,
      lng: CENTER.lng + lngOffset / 1000,
      starts: Array.from(
        { length: sessionCount },
        (_, week) => new Date(NOW.getTime() + (firstHour + week * 168) * HOUR_MS),
      ),
    }));
}

export async function storeListings({ db }, courses) {
  const batch = db.batch();
  for (const { starts, ...course } of courses) {
    starts.forEach((start, index) =>
      batch.set(db.doc(`sessionListings/${course.courseId}-${index}`), {
        ...course,
        start,
        previousSessionStart: starts[index - 1] ?? new Date(0),
        geoCellId: getGeoCellId(course),
        keywords: createKeywords([course.title]),
      }),
    );
  }
  await batch.commit();
}

export async function fetchAllPages(db, search, { getNow = () => NOW } = {}) {
  const listings = [];
  let cursor = null;
  do {
    const page = await fetchListingPage(db, { search, cursor, now: getNow(cursor) });
    listings.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return listings;
}

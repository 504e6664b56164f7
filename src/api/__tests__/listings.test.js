import { createPublishedCourse } from '../../../dev/factories/index.js';
import { createTestContext } from '../../../test/support/createTestContext.js';
import { calculateDistanceKm } from '../../domain/geography.js';
import { fetchListingPage, fetchMapListings } from '../listings.js';
import {
  CENTER,
  connectClient,
  fetchAllPages,
  generateCourses,
  NOW,
  SEARCH,
  storeListings,
} from './listingFixtures.js';

const COURSES = generateCourses({ courseCount: 180, seed: 7 });
const REGION = { latitude: 52, longitude: 14, latitudeDelta: 0.101, longitudeDelta: 0.101 };

let context;
let db;

beforeEach(() => {
  context = createTestContext();
  db = connectClient(context);
});

function describeSessions(sessions) {
  return sessions.map(({ start, courseId }) => `${start.toISOString()} ${courseId}`).sort();
}

/** The brute-force result: the first session in the range of each course that matches. */
function listExpectedSessions({
  radiusKm = 10,
  isMatch = () => true,
  isInRange = (start) => start >= NOW,
} = {}) {
  return COURSES.filter((course) => calculateDistanceKm(CENTER, course) <= radiusKm)
    .filter(isMatch)
    .map(({ courseId, starts }) => ({ courseId, start: starts.find(isInRange) }))
    .filter(({ start }) => start);
}

describe('with a random catalogue over four cells', () => {
  beforeEach(() => storeListings(context, COURSES));

  test.each([
    ['no filter', {}, {}],
    ['a 5 km radius', { radiusKm: 5 }, { radiusKm: 5 }],
    ['a 50 km radius', { radiusKm: 50 }, { radiusKm: 50 }],
    ['a category', { categoryId: 'yoga' }, { isMatch: (course) => course.categoryId === 'yoga' }],
    ['a word prefix', { text: 'FLO' }, { isMatch: (course) => course.title.endsWith('flow') }],
    [
      'a category and two words',
      { categoryId: 'yoga', text: 'flow evening' },
      { isMatch: (course) => course.categoryId === 'yoga' && course.title === 'Evening flow' },
    ],
    [
      'an inclusive price range',
      { minPriceCents: 1500, maxPriceCents: 2000 },
      { isMatch: (course) => [1500, 2000].includes(course.priceCents) },
    ],
    [
      'a date range inside the series',
      { startDate: '2027-03-10', endDate: '2027-03-20' },
      {
        isInRange: (start) =>
          start >= new Date('2027-03-09T23:00:00Z') && start < new Date('2027-03-20T23:00:00Z'),
      },
    ],
  ])('paging equals a brute-force filter for %s', async (name, filters, expectation) => {
    const expectedSessions = listExpectedSessions(expectation);

    const listings = await fetchAllPages(db, { ...SEARCH, ...filters });

    expect(expectedSessions.length).toBeGreaterThan(5);
    expect(describeSessions(listings)).toEqual(describeSessions(expectedSessions));
  });

  test('orders the pages by start', async () => {
    const times = (await fetchAllPages(db, SEARCH)).map((listing) => listing.start.getTime());
    expect(times).toEqual([...times].sort((a, b) => a - b));
  });

  test('repeats no course when time passes between pages', async () => {
    const getNow = (cursor) => (cursor ? new Date('2027-03-08T11:00:00Z') : NOW);

    const listings = await fetchAllPages(db, SEARCH, { getNow });

    expect(describeSessions(listings)).toEqual(describeSessions(listExpectedSessions()));
  });

  test.each([10, 50])('reads at most 60 documents for 20 cards within %i km', async (radiusKm) => {
    const page = await fetchListingPage(db, { search: { ...SEARCH, radiusKm }, now: NOW });

    expect(page.items.length).toBeGreaterThanOrEqual(20);
    expect(page.readCount).toBeLessThanOrEqual(60);
  });

  test('the map lists the courses in its region', async () => {
    const isMatch = ({ lat, lng }) => Math.abs(lat - 52) < 0.0505 && Math.abs(lng - 14) < 0.0505;

    const result = await fetchMapListings(db, { search: SEARCH, region: REGION, now: NOW });

    expect(describeSessions(result.items)).toEqual(
      describeSessions(listExpectedSessions({ isMatch })),
    );
    expect(result.hasMore).toBe(false);
  });
});

test('the map reports more than 200 courses', async () => {
  await storeListings(context, generateCourses({ courseCount: 240, seed: 8 }));
  const region = { ...REGION, latitudeDelta: 0.5, longitudeDelta: 0.5 };

  const { items, hasMore } = await fetchMapListings(db, { search: SEARCH, region, now: NOW });

  expect([items.length, hasMore]).toEqual([200, true]);
});

test('the map reports a region that is larger than a cell', async () => {
  const region = { ...REGION, latitudeDelta: 40, longitudeDelta: 60 };
  expect((await fetchMapListings(db, { search: SEARCH, region, now: NOW })).hasMore).toBe(true);
});

test('finds a published series once, by the German name of its category', async () => {
  const course = await createPublishedCourse(context, { schedule: { weekCount: 3 } });

  const listings = await fetchAllPages(db, { ...SEARCH, center: course, text: 'keramik' });

  expect(listings.map((listing) => listing.id)).toEqual([course.sessions[0].id]);
});

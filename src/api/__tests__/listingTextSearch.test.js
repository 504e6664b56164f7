import { addHours } from 'date-fns/addHours';

import { createTestContext } from '../../../test/support/createTestContext.js';
import { fetchListingPage, fetchMapListings } from '../listings.js';
import {
  CENTER,
  connectClient,
  fetchAllPages,
  NOW,
  SEARCH,
  storeListings,
} from './listingFixtures.js';

// 13 stems, so its listings have no triples.
const LONG_TITLE =
  'Evening pasta class with flour, eggs, sage, butter, wine, bread, salad, cake, tea and jam';

let context;
let db;

/** Stores one course for each title, and returns their ids in order of start. Two share each start. */
async function storeTitles(titles) {
  const courses = titles.map((title, index) => ({
    ...CENTER,
    courseId: `course-${String(index).padStart(3, '0')}`,
    title,
    categoryId: 'cooking',
    priceCents: 2000,
    starts: [addHours(NOW, 1 + Math.floor(index / 2))],
  }));
  await storeListings(context, courses);
  return courses.map(({ courseId }) => courseId);
}

function repeatTitles(titles, repeatCount) {
  return Array(repeatCount).fill(titles).flat();
}

function fetchFirstPage(text) {
  return fetchListingPage(db, { search: { ...SEARCH, text }, now: NOW });
}

beforeEach(() => {
  context = createTestContext();
  db = connectClient(context);
});

test('reads no listing that has only one of two words', async () => {
  await storeTitles(['Morning flow', 'Evening pasta']);

  expect((await fetchFirstPage('morning pasta')).readCount).toBe(0);
});

test('reads no listing that has only two of three words', async () => {
  await storeTitles(['Beginner evening flow', 'Beginner morning pasta', 'Advanced evening pasta']);

  expect((await fetchFirstPage('beginner evening pasta')).readCount).toBe(0);
});

test('ignores a stop word', async () => {
  await storeTitles(['Evening pasta']);

  expect((await fetchFirstPage('pasta with')).items).toHaveLength(1);
});

test.each([
  [
    'a fourth word',
    'Beginner evening class',
    'Beginner evening class: hip hop',
    'beginner evening class hop',
  ],
  ['a two-letter word', 'Repair workshop', 'DJ workshop', 'dj workshop'],
  [
    'a word with a common stem',
    'Evening handstand',
    'Evening handlettering',
    'evening handlettering',
  ],
])('finds 20 cards within 60 reads by %s', async (name, commonTitle, rareTitle, text) => {
  await storeTitles([...repeatTitles([commonTitle], 150), ...repeatTitles([rareTitle], 20)]);

  const { items, readCount } = await fetchFirstPage(text);

  expect(items.map(({ title }) => title)).toEqual(repeatTitles([rareTitle], 20));
  expect(readCount).toBeLessThanOrEqual(60);
});

describe('a fourth word that one title in eight has', () => {
  const text = 'beginner evening class hop';
  const titles = [
    ...repeatTitles(['Beginner evening class'], 7),
    'Beginner evening class: hip hop',
  ];

  test('fills the first page within 60 reads', async () => {
    await storeTitles(repeatTitles(titles, 50));

    const { items, readCount } = await fetchFirstPage(text);

    expect(items.length).toBeGreaterThanOrEqual(20);
    expect(readCount).toBeLessThanOrEqual(60);
  });

  test('reads only matches on the second page', async () => {
    await storeTitles(repeatTitles(titles, 50));
    const { nextCursor: cursor } = await fetchFirstPage(text);

    const { items, readCount } = await fetchListingPage(db, {
      search: { ...SEARCH, text },
      cursor,
    });

    expect(items).toHaveLength(readCount);
  });

  test('lists each match once, in order of start', async () => {
    const courseIds = await storeTitles(repeatTitles(titles, 50));

    const listings = await fetchAllPages(db, { ...SEARCH, text });

    expect(listings.map(({ courseId }) => courseId)).toEqual(
      courseIds.filter((_, index) => index % 8 === 7),
    );
  });
});

test('queries the pair again on the page after a prefix query', async () => {
  const search = { ...SEARCH, text: 'evening handlettering' };
  await storeTitles([
    ...repeatTitles(['Evening handstand'], 25),
    ...repeatTitles(['Morning handlettering', 'Evening handlettering'], 60),
  ]);
  const { nextCursor: cursor } = await fetchFirstPage(search.text);

  const { items, readCount } = await fetchListingPage(db, { search, cursor });

  expect(items).toHaveLength(readCount);
});

test('returns an empty page only with an exhausted cursor', async () => {
  await storeTitles(repeatTitles(['Evening handstand', 'Evelyn handlettering'], 50));

  expect(await fetchFirstPage('evening handlettering')).toMatchObject({
    items: [],
    nextCursor: null,
  });
});

test.each([
  ['short', ['Evening pasta class', LONG_TITLE, 'Evening pasta class']],
  ['long', [LONG_TITLE, 'Evening pasta class', LONG_TITLE]],
])('pages in order of start when most titles are %s', async (name, titles) => {
  const expectedIds = await storeTitles(repeatTitles(titles, 45));

  const listings = await fetchAllPages(db, { ...SEARCH, text: 'evening pasta class' });

  expect(listings.map(({ courseId }) => courseId)).toEqual(expectedIds);
});

test('reads no long title beyond the end of the page', async () => {
  await storeTitles([...repeatTitles(['Evening pasta'], 40), ...repeatTitles([LONG_TITLE], 40)]);

  const { items, readCount } = await fetchFirstPage('evening pasta');

  expect(readCount).toBe(items.length);
});

test('the map finds short and long titles', async () => {
  const expectedIds = await storeTitles([LONG_TITLE, 'Evening pasta class']);
  const search = { ...SEARCH, text: 'evening pasta class' };
  const region = {
    latitude: CENTER.lat,
    longitude: CENTER.lng,
    latitudeDelta: 0.1,
    longitudeDelta: 0.1,
  };

  const { items } = await fetchMapListings(db, { search, region, now: NOW });

  expect(items.map(({ courseId }) => courseId)).toEqual(expectedIds);
});

import {
  callOperation,
  createPublishedCourse,
  editCourse,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';

// With its venue and category, a listing of this title has 288 keywords, so 34 fit.
const LONG_TITLE =
  'Bowls cups jugs plates vases tiles lamps mugs pots dishes urns beads hooks rings from wet dark clay';

let context;
let course;

function readListings() {
  return listDocuments(context, 'sessionListings');
}

beforeEach(() => {
  context = createTestContext();
});

describe('a series whose keywords exceed one transaction', () => {
  beforeEach(async () => {
    course = await createPublishedCourse(context, {
      title: LONG_TITLE,
      schedule: { weekCount: 40 },
    });
  });

  test('lists its earliest sessions on publication', async () => {
    const listingIds = (await readListings()).map(({ id }) => id);

    const earliestIds = course.sessions.slice(0, 34).map(({ id }) => id);
    expect(listingIds.sort()).toEqual(earliestIds.sort());
  });

  test('lists the other sessions in a job', async () => {
    await runDueJobs(context);

    expect(await readListings()).toHaveLength(40);
  });

  test('applies an edit that precedes the job to every listing', async () => {
    await editCourse(context, course, { priceCents: 2500 });
    await runDueJobs(context);

    const prices = (await readListings()).map(({ priceCents }) => priceCents);
    expect(prices).toEqual(Array(40).fill(2500));
  });

  test('deletes every listing after its cancellation', async () => {
    await runDueJobs(context);

    await callOperation(context, course.leader, 'cancelCourse', { courseId: course.id });
    await runDueJobs(context);

    expect(await readListings()).toEqual([]);
  });
});

test('rewrites a single listing whose keywords exceed the limit of a transaction', async () => {
  // A Hangul syllable decomposes into three letters, so 100 of them give about 5,000 stem pairs.
  const createSyllables = (firstIndex) =>
    Array.from({ length: 50 }, (_, index) =>
      String.fromCodePoint(0xac01 + (firstIndex + index) * 28),
    ).join(' ');
  course = await createPublishedCourse(context);
  const venue = { ...course.input.venue, name: createSyllables(50) };
  const text = { title: createSyllables(0), venue };
  await editCourse(context, course, text);

  await editCourse(context, course, { ...text, priceCents: 2500 });

  expect(await readListings()).toMatchObject([{ priceCents: 2500 }]);
});

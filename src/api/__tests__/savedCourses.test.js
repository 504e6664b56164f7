import {
  callOperation,
  createDraftCourse,
  createPublishedCourse,
  createUser,
} from '../../../dev/factories/index.js';
import { createTestContext } from '../../../test/support/createTestContext.js';
import { addSavedCourse, fetchSavedCoursePage } from '../savedCourses.js';
import { connectClient, NOW } from './listingFixtures.js';

let context;
let db;
let userId;

beforeEach(async () => {
  context = createTestContext();
  userId = (await createUser(context)).id;
  db = connectClient(context, { mockUserToken: { sub: userId } });
});

async function saveAndFetchEntry(course, now = NOW) {
  await addSavedCourse(db, { userId, courseId: course.id });
  const { items } = await fetchSavedCoursePage(db, { userId, now });
  return items[0];
}

test('a saved series has the listing of its next session', async () => {
  const course = await createPublishedCourse(context, { schedule: { weekCount: 3 } });
  expect(await saveAndFetchEntry(course, course.sessions[0].end)).toMatchObject({
    status: 'scheduled',
    listing: { id: course.sessions[1].id },
  });
});

test('a saved course without an upcoming session has ended', async () => {
  const course = await createPublishedCourse(context, { title: 'Raku firing' });
  expect(await saveAndFetchEntry(course, course.sessions[0].end)).toMatchObject({
    status: 'ended',
    listing: { title: 'Raku firing' },
  });
});

test('a saved course is cancelled after its leader cancels it', async () => {
  const course = await createPublishedCourse(context);
  await callOperation(context, course.leader, 'cancelCourse', { courseId: course.id });
  expect((await saveAndFetchEntry(course)).status).toBe('cancelled');
});

test('a saved course that the rules hide is unavailable', async () => {
  const draft = await createDraftCourse(context);
  expect(await saveAndFetchEntry(draft)).toMatchObject({ status: 'unavailable', listing: null });
});

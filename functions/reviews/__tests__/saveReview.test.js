import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import {
  callOperation,
  createAttendee,
  createPaidOrder,
  createReview,
  createRunningCourse,
  createUser,
  refundTicketAsAdmin,
  runDueJobs,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';

let context;
let course;

beforeEach(async () => {
  context = createTestContext();
  course = await createRunningCourse(context);
});

function saveReview(user, input = {}) {
  return callOperation(context, user, 'saveReview', { courseId: course.id, stars: 4, ...input });
}

function readCourse() {
  return readDocument(context, `courses/${course.id}`);
}

describe('eligibility', () => {
  test('rejects a user without a ticket', async () => {
    const user = await createUser(context);

    await expect(saveReview(user)).rejects.toMatchObject({ code: 'not-attended' });
  });

  test('rejects a holder who was not checked in', async () => {
    const [session] = course.sessions;
    context.clock.setTime(subDays(session.start, 1));
    const { buyer } = await createPaidOrder(context, { course });
    context.clock.setTime(session.end);

    await expect(saveReview(buyer)).rejects.toMatchObject({ code: 'not-attended' });
  });

  test('rejects an attendee before the session has ended', async () => {
    const attendee = await createAttendee(context, { course });
    context.clock.setTime(subMinutes(course.sessions[0].end, 1));

    await expect(saveReview(attendee)).rejects.toMatchObject({ code: 'not-attended' });
  });

  test('rejects an attendee whose ticket was refunded', async () => {
    const attendee = await createAttendee(context, { course });
    const [ticket] = await listDocuments(context, 'tickets');
    await refundTicketAsAdmin(context, { ticket });

    await expect(saveReview(attendee)).rejects.toMatchObject({ code: 'not-attended' });
  });

  test("rejects an attendee of the leader's other course", async () => {
    const otherCourse = await createRunningCourse(context, { leader: course.leader });
    const attendee = await createAttendee(context, { course: otherCourse });

    await expect(saveReview(attendee)).rejects.toMatchObject({ code: 'not-attended' });
  });

  test("rejects the course's leader", async () => {
    await expect(saveReview(course.leader)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test.each([
  [{ stars: 0 }, 'stars-required'],
  [{ stars: 6 }, 'stars-required'],
  [{ stars: 4.5 }, 'stars-required'],
  [{ text: 'x'.repeat(1001) }, 'too-long'],
])('rejects invalid input %#', async (input, code) => {
  await expect(saveReview(await createUser(context), input)).rejects.toMatchObject({ code });
});

test("stores the review with its author's name", async () => {
  const review = await createReview(context, { course, stars: 4, text: ' Very patient. ' });

  expect(review).toMatchObject({ userName: 'Jonas Neumann', stars: 4, text: 'Very patient.' });
});

test('an edit replaces the stars in the rating', async () => {
  const { author } = await createReview(context, { course, stars: 2 });

  await saveReview(author, { stars: 5 });

  expect(await readCourse()).toMatchObject({
    ratingCount: 1,
    ratingAvg: 5,
    ratingDistribution: { 2: 0, 5: 1 },
  });
});

test('concurrent reviews from separate processes give the exact average', async () => {
  const starValues = [5, 4, 4, 1];
  const attendees = await Promise.all(starValues.map(() => createAttendee(context, { course })));
  // Each process has its own seller queue, so only the transactions order these calls.
  context = { ...context, sellerQueue: { enqueueTask: (sellerId, task) => task() } };

  await Promise.all(attendees.map((user, index) => saveReview(user, { stars: starValues[index] })));

  expect(await readCourse()).toMatchObject({
    ratingSum: 14,
    ratingCount: 4,
    ratingAvg: 3.5,
    ratingDistribution: { 1: 1, 2: 0, 3: 0, 4: 2, 5: 1 },
  });
});

test("the leader's rating covers all of their courses", async () => {
  const otherCourse = await createRunningCourse(context, { leader: course.leader });
  await createReview(context, { course, stars: 5 });

  await createReview(context, { course: otherCourse, stars: 4 });

  expect(await readDocument(context, `publicProfiles/${course.leaderId}`)).toMatchObject({
    ratingCount: 2,
    ratingAvg: 4.5,
  });
});

test('a job copies the rating to the listings', async () => {
  await createReview(context, { course, stars: 4 });

  await runDueJobs(context);

  const listing = await readDocument(context, `sessionListings/${course.sessions[1].id}`);
  expect(listing).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

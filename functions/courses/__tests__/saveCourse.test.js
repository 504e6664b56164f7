import {
  callOperation,
  createDraftCourse,
  createPaidOrder,
  createPublishedCourse,
  createUser,
  editCourse,
  listSessions,
  publishCourse,
  runDueJobs,
  runSchedule,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';

let context;

beforeEach(() => {
  context = createTestContext();
});

async function listSessionStarts(course) {
  return (await listSessions(context, course)).map(({ start }) => start.toISOString());
}

function editSchedule(course, changes) {
  return editCourse(context, course, { schedule: { ...course.schedule, ...changes } });
}

describe('publishing', () => {
  test('links each listing to the previous session', async () => {
    const course = await createPublishedCourse(context, { schedule: { weekCount: 2 } });

    const listings = await listDocuments(context, 'sessionListings');

    expect(listings.sort((a, b) => a.start - b.start)).toMatchObject([
      { previousSessionStart: new Date(0) },
      { previousSessionStart: course.sessions[0].start },
    ]);
  });

  test('refuses an unverified leader', async () => {
    const leader = await createUser(context, { roles: ['leader'] });

    await expect(createPublishedCourse(context, { leader })).rejects.toMatchObject({
      code: 'not-verified',
    });
  });

  test('refuses an approximate address without a pin', async () => {
    const venue = { street: 'Oranienstraße 25', postcode: '10999', city: 'Berlin' };

    await expect(createPublishedCourse(context, { venue })).rejects.toMatchObject({
      code: 'pin-required',
    });
  });

  test('refuses an unknown city and stores nothing', async () => {
    const venue = { street: 'Hauptstraße 1', postcode: '10999', city: 'Xyzzyhausen' };

    await expect(createDraftCourse(context, { venue })).rejects.toMatchObject({
      code: 'address-not-found',
    });
    expect(await listDocuments(context, 'courses')).toEqual([]);
  });

  test('refuses 105 upcoming sessions', async () => {
    await expect(
      createDraftCourse(context, { schedule: { weekCount: 105 } }),
    ).rejects.toMatchObject({
      code: 'too-many-sessions',
      details: { limit: 104 },
    });
  });

  test('creates no second set of sessions when it is repeated', async () => {
    const course = await createPublishedCourse(context);

    expect((await publishCourse(context, course)).sessions).toHaveLength(1);
  });
});

describe('editing a published course', () => {
  test('rewrites the listings', async () => {
    const course = await createPublishedCourse(context);

    await editCourse(context, course, { title: 'Glazing lab', priceCents: 850 });

    expect(await listDocuments(context, 'sessionListings')).toMatchObject([
      { title: 'Glazing lab', priceCents: 850 },
    ]);
  });

  test('renames the course chat', async () => {
    const course = await createPublishedCourse(context);
    await runDueJobs(context);

    await editCourse(context, course, { title: 'Glazing lab' });
    await runDueJobs(context);

    expect(await listDocuments(context, 'inboxEntries')).toMatchObject([{ title: 'Glazing lab' }]);
  });

  test('refuses a capacity below seatsTaken', async () => {
    const course = await createPublishedCourse(context);
    await createPaidOrder(context, { course, quantity: 3 });

    await expect(editCourse(context, course, { capacity: 2 })).rejects.toMatchObject({
      code: 'capacity-below-seats',
      details: { limit: 3 },
    });
  });

  test('refuses a capacity below the seatsTaken of a running session', async () => {
    const course = await createPublishedCourse(context, { schedule: { weekCount: 2 } });
    await createPaidOrder(context, { course, quantity: 3 });
    context.clock.setTime(course.sessions[0].start);

    await expect(editCourse(context, course, { capacity: 2 })).rejects.toMatchObject({
      code: 'capacity-below-seats',
    });
  });

  test('adds sessions when the series is extended', async () => {
    const course = await createPublishedCourse(context, { schedule: { weekCount: 2 } });

    await editSchedule(course, { endDate: '2027-03-18' });

    expect(await listSessions(context, course)).toMatchObject([
      { id: course.sessions[0].id },
      { id: course.sessions[1].id },
      { start: new Date('2027-03-18T17:30:00Z') },
    ]);
  });

  test('moves sessions with tickets to a new weekday', async () => {
    const course = await createPublishedCourse(context, { schedule: { weekCount: 2 } });
    await createPaidOrder(context, { course });

    await editSchedule(course, { weekdays: [5], endDate: '2027-03-12' });

    expect(await listSessions(context, course)).toMatchObject([
      { start: new Date('2027-03-05T17:30:00Z'), seatsTaken: 1 },
      { start: new Date('2027-03-12T17:30:00Z'), seatsTaken: 0 },
    ]);
  });

  test('refuses to skip a date that has tickets', async () => {
    const course = await createPublishedCourse(context, { schedule: { weekCount: 2 } });
    await createPaidOrder(context, { course });

    await expect(editSchedule(course, { skippedDates: ['2027-03-04'] })).rejects.toMatchObject({
      code: 'session-has-tickets',
    });
  });

  test('does not recreate a cancelled date', async () => {
    const course = await createPublishedCourse(context);
    await callOperation(context, course.leader, 'cancelSession', {
      sessionId: course.sessions[0].id,
    });

    await editCourse(context, course, { title: 'Glazing lab' });

    expect(await listSessionStarts(course)).toEqual(['2027-03-04T17:30:00.000Z']);
  });
});

test('marks an ended session done and deletes its listing', async () => {
  const course = await createPublishedCourse(context);
  context.clock.setTime(course.sessions[0].end);

  await runSchedule(context);

  expect(await listSessions(context, course)).toMatchObject([{ status: 'done' }]);
  expect(await listDocuments(context, 'sessionListings')).toEqual([]);
});

test('deletes a draft', async () => {
  const draft = await createDraftCourse(context);

  await callOperation(context, draft.leader, 'deleteDraft', { courseId: draft.id });

  expect(await listDocuments(context, 'courses')).toEqual([]);
});

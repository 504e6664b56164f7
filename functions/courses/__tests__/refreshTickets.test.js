import {
  callOperation,
  createPaidOrder,
  createPublishedCourse,
  editCourse,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { refreshTickets } from '../refreshTickets.js';

let context;
let course;

beforeEach(async () => {
  context = createTestContext();
  course = await createPublishedCourse(context, { schedule: { weekCount: 3 } });
});

function editStartTime(startTime) {
  return editCourse(context, course, { schedule: { ...course.schedule, startTime } });
}

async function listChangeNotifications({ buyer }) {
  const notifications = await listDocuments(context, 'notifications', { userId: buyer.id });
  return notifications.filter(({ type }) => type.endsWith('-changed'));
}

test('lets holders cancel each moved date until its start', async () => {
  await createPaidOrder(context, { course, sessions: course.sessions.slice(0, 2) });

  await editStartTime('19:00');
  await runDueJobs(context);

  const tickets = await listDocuments(context, 'tickets');
  expect(tickets.map(({ cancellableUntil }) => cancellableUntil.toISOString()).sort()).toEqual([
    '2027-03-04T18:00:00.000Z',
    '2027-03-11T18:00:00.000Z',
  ]);
});

test('notifies a holder of the new time', async () => {
  const order = await createPaidOrder(context, { course });

  await editStartTime('19:00');
  await runDueJobs(context);

  expect(await listChangeNotifications(order)).toMatchObject([
    { type: 'session-changed', params: { start: '2027-03-04T18:00:00.000Z' } },
  ]);
});

test('notifies a holder of several dates once, with the earliest', async () => {
  const order = await createPaidOrder(context, { course, sessions: course.sessions });

  await editStartTime('19:00');
  await runDueJobs(context);

  expect(await listChangeNotifications(order)).toMatchObject([
    { type: 'session-changed', params: { context: 'series', start: '2027-03-04T18:00:00.000Z' } },
  ]);
});

test('notifies a holder of only a later date with that date', async () => {
  await createPaidOrder(context, { course });
  const order = await createPaidOrder(context, { course, sessions: [course.sessions[2]] });

  await editStartTime('19:00');
  await runDueJobs(context);

  expect(await listChangeNotifications(order)).toMatchObject([
    { params: { start: '2027-03-18T18:00:00.000Z' } },
  ]);
});

test('notifies a holder again after a second edit', async () => {
  const order = await createPaidOrder(context, { course, sessions: course.sessions });
  await editStartTime('19:00');
  await runDueJobs(context);

  await editStartTime('20:00');
  await runDueJobs(context);

  expect(await listChangeNotifications(order)).toHaveLength(2);
});

test('continues with the later sessions after one throws an error', async () => {
  const [sessionId, laterSessionId] = course.sessions.map(({ id }) => id);
  await context.db.doc(`sessions/${sessionId}`).update({ courseId: 'missing' });

  const continuation = await refreshTickets(context, {
    sessionId,
    laterSessionIds: [laterSessionId],
  });

  expect(continuation).toMatchObject({ payload: { sessionId: laterSessionId } });
});

test('queues a job of its own for a session that throws an error', async () => {
  const [sessionId, laterSessionId] = course.sessions.map(({ id }) => id);
  await context.db.doc(`sessions/${sessionId}`).update({ courseId: 'missing' });

  await refreshTickets(context, { sessionId, laterSessionIds: [laterSessionId] });

  expect(await listDocuments(context, 'jobs', { name: 'refreshTickets' })).toMatchObject([
    { payload: { sessionId } },
  ]);
});

test('runs a stored job whose payload has only a sessionId', async () => {
  const order = await createPaidOrder(context, { course });
  const sessionId = course.sessions[0].id;
  await context.db.doc(`sessions/${sessionId}`).update({ end: new Date('2027-03-04T20:00:00Z') });

  await refreshTickets(context, { sessionId });
  await runDueJobs(context);

  expect(await listChangeNotifications(order)).toMatchObject([{ type: 'session-changed' }]);
});

test('does not announce a new time of a session that is cancelled meanwhile', async () => {
  const order = await createPaidOrder(context, { course });
  const sessionId = course.sessions[0].id;
  await editStartTime('19:00');
  await callOperation(context, course.leader, 'cancelSession', { sessionId });

  await refreshTickets(context, { sessionId });
  await runDueJobs(context);

  expect(await listChangeNotifications(order)).toEqual([]);
});

test('does not notify holders of a new title', async () => {
  const order = await createPaidOrder(context, { course });

  await editCourse(context, course, { title: 'Glazing lab' });
  await runDueJobs(context);

  expect(await listChangeNotifications(order)).toEqual([]);
});

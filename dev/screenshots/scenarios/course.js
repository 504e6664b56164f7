import { createLongTextCourse } from '../longText.js';

const WHEEL_PATH = '/course/ceramics-1';

async function arrangeCancelledCourse({ context, factories }) {
  const course = await factories.createPublishedCourse(context, { title: 'Raku firing weekend' });
  await factories.callOperation(context, course.leader, 'cancelCourse', { courseId: course.id });
  return { path: `/course/${course.id}` };
}

async function arrangeEndedCourse({ context, factories }) {
  const course = await factories.createPublishedCourse(context, { title: 'Glazing evening' });
  await context.db.doc(`sessions/${course.sessions[0].id}`).update({ status: 'done' });
  return { path: `/course/${course.id}` };
}

async function arrangeLongTextCourse(server) {
  const course = await createLongTextCourse(server);
  await server.factories.createPass(server.context, { course, visits: 50, priceCents: 499999 });
  return { path: `/course/${course.id}` };
}

export default [
  { name: 'detail', path: WHEEL_PATH },
  { name: 'detail-whole', login: 'participant', path: WHEEL_PATH, height: 1650 },
  { name: 'own', login: 'leader', path: WHEEL_PATH },
  { name: 'cancelled', arrange: arrangeCancelledCourse },
  { name: 'no-dates', arrange: arrangeEndedCourse },
  { name: 'unknown', path: '/course/unknown' },
  { name: 'loading', path: WHEEL_PATH, state: 'loading' },
  { name: 'error', path: WHEEL_PATH, state: 'error' },
  { name: 'offline', path: WHEEL_PATH, state: 'offline' },
  { name: 'long-text', arrange: arrangeLongTextCourse, height: 1900 },
];

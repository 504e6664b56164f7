import { createLongTextCourse } from '../longText.js';

async function saveCourses({ db }, user, courses) {
  for (const { id: courseId } of courses) {
    await db
      .doc(`savedCourses/${user.id}_${courseId}`)
      .set({ userId: user.id, courseId, createdAt: new Date() });
  }
}

async function arrangeSavedCourses({ context, factories }) {
  const user = await factories.createUser(context);
  const courses = await context.db
    .collection('courses')
    .where('status', '==', 'published')
    .limit(2)
    .get();
  const cancelledCourse = await factories.createPublishedCourse(context, { title: 'Raku firing' });
  await factories.callOperation(context, cancelledCourse.leader, 'cancelCourse', {
    courseId: cancelledCourse.id,
  });
  await saveCourses(context, user, [courses.docs[0], cancelledCourse, courses.docs[1]]);
  return { login: user };
}

async function arrangeLongTextCourse(server) {
  const user = await server.factories.createUser(server.context);
  await saveCourses(server.context, user, [await createLongTextCourse(server)]);
  return { login: user };
}

export default [
  { name: 'saved', path: '/saved', arrange: arrangeSavedCourses },
  { name: 'saved-offline', path: '/saved', arrange: arrangeSavedCourses, state: 'offline' },
  { name: 'saved-long-text', path: '/saved', arrange: arrangeLongTextCourse },
  { name: 'saved-guest', path: '/saved' },
  { name: 'saved-empty', login: 'provider', path: '/saved' },
  { name: 'saved-loading', login: 'provider', path: '/saved', state: 'loading' },
  { name: 'saved-error', login: 'provider', path: '/saved', state: 'error' },
];

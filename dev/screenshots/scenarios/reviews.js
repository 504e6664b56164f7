import { createLongTextCourseOptions, LONG_NAME, UNBROKEN_TEXT } from '../longText.js';

const WHEEL_REVIEWS_PATH = '/reviews/ceramics-1';
const REPORT_PATH = '/report?targetType=course&targetId=ceramics-1';

async function arrangeAttendee({ context, factories }) {
  const course = await factories.createRunningCourse(context, { title: 'Raku firing weekend' });
  const login = await factories.createAttendee(context, { course });
  return { login, path: `/rate/${course.id}` };
}

async function arrangeUnratedCourse({ context, factories }) {
  const course = await factories.createPublishedCourse(context, { title: 'Glazing evening' });
  return { path: `/reviews/${course.id}` };
}

async function chooseStars({ page, t }) {
  await page.getByRole('radio', { name: t('common:stars.option', { count: 4 }) }).click();
  await page.getByRole('textbox').fill('Smoky, hot and very well organised.');
}

async function arrangeLongTextReview(server) {
  const { context, factories } = server;
  const options = await createLongTextCourseOptions(server);
  const course = await factories.createRunningCourse(context, { ...options, priceCents: 2000 });
  const buyer = await factories.createUser(context, { displayName: LONG_NAME });
  const author = await factories.createAttendee(context, { course, buyer });
  await factories.createReview(context, { course, author, text: UNBROKEN_TEXT });
  return { login: author, path: `/reviews/${course.id}` };
}

export default [
  { name: 'course', login: 'participant', path: '/course/ceramics-1', height: 2300 },
  { name: 'list', login: 'participant', path: WHEEL_REVIEWS_PATH },
  { name: 'list-loading', path: WHEEL_REVIEWS_PATH, state: 'loading' },
  { name: 'list-error', path: WHEEL_REVIEWS_PATH, state: 'error' },
  { name: 'list-offline', path: WHEEL_REVIEWS_PATH, state: 'offline' },
  { name: 'list-empty', arrange: arrangeUnratedCourse },
  { name: 'rate-loading', arrange: arrangeAttendee, state: 'loading' },
  { name: 'rate-error', arrange: arrangeAttendee, state: 'error' },
  { name: 'rate', arrange: arrangeAttendee, steps: chooseStars },
  {
    name: 'rate-invalid',
    arrange: arrangeAttendee,
    steps: ({ page, t }) => page.getByRole('button', { name: t('reviews:form.submit') }).click(),
  },
  { name: 'rate-not-attended', login: 'provider', path: '/rate/ceramics-1' },
  { name: 'report', login: 'participant', path: REPORT_PATH },
  { name: 'report-guest', path: REPORT_PATH },
  { name: 'long-text', arrange: arrangeLongTextReview },
];

const WHEEL_REVIEWS_PATH = '/reviews/ceramics-1';
const REPORT_PATH = '/report?targetType=course&targetId=ceramics-1';

async function arrangeAttendee({ context, factories }) {
  const course = await factories.createRunningCourse(context, { title: 'Raku firing weekend' });
  const login = await factories.createAttendee(context, { course });
  return { login, path: `/rate/${course.id}` };
}

async function chooseStars({ page }) {
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox').fill('Smoky, hot and very well organised.');
}

export default [
  { name: 'course', login: 'participant', path: '/course/ceramics-1', height: 2300 },
  { name: 'list', login: 'participant', path: WHEEL_REVIEWS_PATH },
  { name: 'list-loading', path: WHEEL_REVIEWS_PATH, state: 'loading' },
  { name: 'list-error', path: WHEEL_REVIEWS_PATH, state: 'error' },
  { name: 'list-offline', path: WHEEL_REVIEWS_PATH, state: 'offline' },
  { name: 'rate', arrange: arrangeAttendee, steps: chooseStars },
  {
    name: 'rate-invalid',
    arrange: arrangeAttendee,
    steps: ({ page }) => page.getByRole('button', { name: 'Submit review' }).click(),
  },
  { name: 'rate-not-attended', login: 'provider', path: '/rate/ceramics-1' },
  { name: 'report', login: 'participant', path: REPORT_PATH },
  { name: 'report-guest', path: REPORT_PATH },
];

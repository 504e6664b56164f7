import { LONG_TITLE } from '../longText.js';

async function arrangeNewLeader({ context, factories }) {
  return { login: await factories.createUser(context, { roles: ['leader'] }) };
}

async function arrangeBookedCourse({ context, factories }) {
  const course = await factories.createPublishedCourse(context, {
    capacity: 3,
    priceCents: 1500,
    schedule: { weekCount: 6 },
  });
  const [firstSession, secondSession, thirdSession] = course.sessions;
  for (const session of [firstSession, firstSession, firstSession, secondSession]) {
    await factories.createPaidOrder(context, { course, sessions: [session] });
  }
  const user = await factories.createUser(context);
  await factories.callOperation(context, user, 'joinWaitlist', {
    sessionId: firstSession.id,
    quantity: 2,
  });
  await factories.callOperation(context, course.leader, 'cancelSession', {
    sessionId: thirdSession.id,
  });
  return { login: course.leader, path: `/my-courses/${course.id}` };
}

async function arrangeSeries({ context, factories }) {
  const course = await factories.createPublishedCourse(context, { schedule: { weekCount: 3 } });
  return { login: course.leader, path: `/my-courses/${course.id}` };
}

async function arrangeDraft({ context, factories }) {
  const draft = await factories.createDraftCourse(context, { title: LONG_TITLE });
  return { login: draft.leader, path: `/my-courses/${draft.id}` };
}

async function arrangeRoomRequest({ context, factories }) {
  const room = await factories.createRoom(context, { bookingMode: 'request' });
  const { course } = await factories.createRoomOrder(context, { room });
  return { login: course.leader, path: `/my-courses/${course.id}` };
}

function arrangeLongCourse(getPath) {
  return async ({ context, factories }) => {
    const course = await factories.createPublishedCourse(context, {
      title: LONG_TITLE,
      capacity: 500,
      priceCents: 500_000,
    });
    await factories.createPaidOrder(context, { course, quantity: 10 });
    return { login: course.leader, path: getPath(course) };
  };
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function selectMenuItem({ page, t }, labelKey) {
  await pressButton(page, t('hosting:course.menu'));
  await pressButton(page, t(labelKey));
}

export default [
  { name: 'home', path: '/hosting', login: 'leader' },
  { name: 'home-provider', path: '/hosting', login: 'provider' },
  { name: 'home-unverified', path: '/hosting', arrange: arrangeNewLeader },
  { name: 'courses', path: '/my-courses', login: 'leader' },
  { name: 'courses-empty', path: '/my-courses', arrange: arrangeNewLeader },
  ...['loading', 'error', 'offline'].flatMap((state) => [
    { name: `home-${state}`, path: '/hosting', login: 'leader', state },
    { name: `courses-${state}`, path: '/my-courses', login: 'leader', state },
    { name: `course-${state}`, arrange: arrangeSeries, state },
  ]),
  { name: 'course', arrange: arrangeBookedCourse },
  { name: 'course-not-found', path: '/my-courses/missing', login: 'leader' },
  {
    name: 'course-menu',
    arrange: arrangeBookedCourse,
    steps: ({ page, t }) => pressButton(page, t('hosting:course.menu')),
  },
  {
    name: 'cancel-session',
    arrange: arrangeBookedCourse,
    steps: ({ page, t }) =>
      pressButton(page, new RegExp(t('hosting:sessions.cancel', { date: '.*\\d.*' }))),
  },
  {
    name: 'cancel-course',
    arrange: arrangeBookedCourse,
    steps: (tools) => selectMenuItem(tools, 'hosting:course.cancel'),
  },
  { name: 'draft', arrange: arrangeDraft },
  { name: 'draft-room-requested', arrange: arrangeRoomRequest },
  {
    name: 'delete-draft',
    arrange: arrangeDraft,
    steps: (tools) => selectMenuItem(tools, 'hosting:course.delete'),
  },
  { name: 'home-long-text', arrange: arrangeLongCourse(() => '/hosting') },
  { name: 'courses-long-text', arrange: arrangeLongCourse(() => '/my-courses') },
  { name: 'course-long-text', arrange: arrangeLongCourse(({ id }) => `/my-courses/${id}`) },
];

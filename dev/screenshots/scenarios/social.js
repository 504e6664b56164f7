import { createLongTextCourse } from '../longText.js';

function listStates(name, scenario) {
  return [
    { name, ...scenario },
    ...['loading', 'error', 'offline'].map((state) => ({
      name: `${name}-${state}`,
      ...scenario,
      state,
    })),
  ];
}

async function arrangeNewUser({ context, factories }) {
  return { login: await factories.createUser(context) };
}

async function arrangeLeaderWithoutCourses({ context, factories }) {
  const leader = await factories.createVerifiedLeader(context, { displayName: 'Elif Aydın' });
  return { path: `/leader/${leader.id}` };
}

/** Returns an `arrange` function whose user follows a leader who then publishes a course. */
function createLongTextArranger(getPath) {
  return async (server) => {
    const { context, factories } = server;
    const login = await factories.createUser(context);
    const { leader } = await createLongTextCourse(server);
    await factories.followLeader(context, { user: login, leader });
    await createLongTextCourse(server, { leader });
    return { login, path: getPath(leader) };
  };
}

export default [
  ...listStates('leader', {
    login: 'participant',
    arrange: ({ users }) => ({ path: `/leader/${users.leader.id}` }),
  }),
  { name: 'leader-empty', arrange: arrangeLeaderWithoutCourses },
  { name: 'leader-unknown', path: '/leader/unknown' },
  ...listStates('following', { login: 'participant', path: '/following' }),
  { name: 'following-empty', login: 'provider', path: '/following' },
  ...listStates('notifications', { login: 'participant', path: '/notifications' }),
  { name: 'notifications-empty', path: '/notifications', arrange: arrangeNewUser },
  { name: 'leader-long-text', arrange: createLongTextArranger(({ id }) => `/leader/${id}`) },
  { name: 'following-long-text', arrange: createLongTextArranger(() => '/following') },
  { name: 'notifications-long-text', arrange: createLongTextArranger(() => '/notifications') },
];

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
];

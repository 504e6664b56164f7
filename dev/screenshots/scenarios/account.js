const deletion = { path: '/delete-account', login: 'participant' };
const settings = { path: '/notification-settings', login: 'participant' };

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function createOrder({ context, factories }) {
  const course = await factories.createPublishedCourse(context);
  return { ...(await factories.createPaidOrder(context, { course })), course };
}

async function arrangeProblemForm(tools) {
  const order = await createOrder(tools);
  return { order, login: order.buyer, path: `/report-problem/${order.id}` };
}

async function arrangeDispute(tools) {
  const scenario = await arrangeProblemForm(tools);
  return { ...scenario, dispute: await tools.factories.createDispute(tools.context, scenario) };
}

async function arrangeResolvedDispute(tools) {
  const { context, factories, users } = tools;
  const scenario = await arrangeDispute(tools);
  await factories.callOperation(context, users.admin, 'resolveDispute', {
    disputeId: scenario.dispute.id,
    shouldRefund: true,
    reason: 'The leader confirmed that the studio was closed that evening.',
  });
  return scenario;
}

export default [
  {
    name: 'export',
    path: '/profile',
    login: 'participant',
    steps: ({ page, t }) => pressButton(page, t('account:export.title')),
  },
  { ...deletion, name: 'delete-participant', height: 1100 },
  { ...deletion, name: 'delete-leader', login: 'leader', height: 1100 },
  {
    ...deletion,
    name: 'delete-blocked',
    arrange: async (tools) => ({ login: (await createOrder(tools)).course.leader }),
  },
  {
    ...deletion,
    name: 'delete-password',
    steps: ({ page, t }) => pressButton(page, t('account:deletion.action')),
  },
  {
    ...deletion,
    name: 'delete-without-profile',
    arrange: async ({ context, factories }) => ({ login: await factories.createAccount(context) }),
  },
  { ...deletion, name: 'delete-loading', state: 'loading' },
  { ...deletion, name: 'delete-error', state: 'error' },
  { ...deletion, name: 'delete-offline', state: 'offline' },
  { ...settings, name: 'notifications' },
  { ...settings, name: 'notifications-offline', state: 'offline' },
  { name: 'problem-form', arrange: arrangeProblemForm },
  { name: 'problem-open', arrange: arrangeDispute },
  { name: 'problem-refunded', arrange: arrangeResolvedDispute },
];

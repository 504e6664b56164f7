import { LONG_TITLE, UNBROKEN_TEXT } from '../longText.js';

const deletion = { path: '/delete-account', login: 'participant' };
const settings = { path: '/notification-settings', login: 'participant' };

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function createOrder({ context, factories }, courseOptions) {
  const course = await factories.createPublishedCourse(context, courseOptions);
  return { ...(await factories.createPaidOrder(context, { course })), course };
}

async function arrangeProblemForm(tools, courseOptions) {
  const order = await createOrder(tools, courseOptions);
  return { order, login: order.buyer, path: `/report-problem/${order.id}` };
}

async function arrangeDispute(tools) {
  const scenario = await arrangeProblemForm(tools);
  return { ...scenario, dispute: await tools.factories.createDispute(tools.context, scenario) };
}

async function arrangeLongDispute(tools) {
  const scenario = await arrangeProblemForm(tools, { title: LONG_TITLE });
  const description = `${UNBROKEN_TEXT} ${LONG_TITLE} `.repeat(4);
  await tools.factories.createDispute(tools.context, { order: scenario.order, description });
  return scenario;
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
  { ...settings, name: 'notifications-denied', notificationPermission: 'denied' },
  { name: 'problem-form', arrange: arrangeProblemForm },
  { name: 'problem-loading', arrange: arrangeProblemForm, state: 'loading' },
  { name: 'problem-error', arrange: arrangeProblemForm, state: 'error' },
  { name: 'problem-offline', arrange: arrangeProblemForm, state: 'offline' },
  { name: 'problem-long-text', arrange: arrangeLongDispute },
  { name: 'problem-open', arrange: arrangeDispute },
  { name: 'problem-refunded', arrange: arrangeResolvedDispute },
];

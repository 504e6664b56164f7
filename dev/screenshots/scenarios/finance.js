import { createLongTextCourse } from '../longText.js';

// Chromium's PDF viewer has no event for its first paint.
const PDF_RENDER_MS = 5000;

async function findDocumentId({ db }, collectionName, filters) {
  const query = Object.entries(filters).reduce(
    (filteredQuery, [field, value]) => filteredQuery.where(field, '==', value),
    db.collection(collectionName),
  );
  return (await query.limit(1).get()).docs[0].id;
}

function arrangePayout(status) {
  return async ({ context, users }) => {
    const id = await findDocumentId(context, 'payouts', { userId: users.leader.id, status });
    return { path: `/finance/payouts/${id}` };
  };
}

async function arrangeInvoice({ context, users }) {
  const id = await findDocumentId(context, 'invoices', { issuerId: users.leader.id });
  return { path: `/invoice/${id}` };
}

async function arrangeNewUser({ context, factories }) {
  return { login: await factories.createUser(context, { roles: ['leader'] }) };
}

async function arrangeLargeSale({ context, factories }) {
  const course = await createLongTextCourse({ context, factories });
  await factories.createPaidOrder(context, { course, quantity: 10 });
  return { login: course.leader };
}

async function arrangeDispute({ context, factories }) {
  const course = await factories.createPublishedCourse(context);
  const order = await factories.createPaidOrder(context, { course });
  await factories.createDispute(context, { order });
  return { login: course.leader };
}

function selectTab(index) {
  return ({ page }) => page.getByRole('tab').nth(index).click();
}

const finance = { login: 'leader', path: '/finance' };

export default [
  { name: 'revenue', ...finance, height: 1100 },
  { name: 'payouts', ...finance, steps: selectTab(1) },
  { name: 'invoices', ...finance, steps: selectTab(2) },
  {
    name: 'fee-invoices',
    ...finance,
    async steps({ page }) {
      await selectTab(2)({ page });
      await page.getByRole('radio', { name: /Studiolo/ }).click();
    },
  },
  {
    name: 'export',
    ...finance,
    steps: ({ page }) => page.getByRole('button', { name: /CSV/ }).click(),
  },
  { name: 'revenue-long-text', path: '/finance', arrange: arrangeLargeSale, height: 1100 },
  {
    name: 'dispute',
    path: '/finance',
    arrange: arrangeDispute,
    steps: ({ page, t }) => page.getByRole('button', { name: t('finance:disputes.open') }).click(),
  },
  { name: 'empty', path: '/finance', arrange: arrangeNewUser },
  { name: 'loading', ...finance, state: 'loading' },
  { name: 'error', ...finance, state: 'error' },
  { name: 'offline', ...finance, state: 'offline' },
  { name: 'payout-paid', login: 'leader', arrange: arrangePayout('paid') },
  { name: 'payout-failed', login: 'leader', arrange: arrangePayout('failed') },
  { name: 'payout-loading', login: 'leader', arrange: arrangePayout('paid'), state: 'loading' },
  { name: 'payout-error', login: 'leader', arrange: arrangePayout('paid'), state: 'error' },
  { name: 'payout-not-found', login: 'leader', path: '/finance/payouts/unknown' },
  {
    name: 'invoice',
    login: 'leader',
    arrange: arrangeInvoice,
    async steps({ page }) {
      await page.getByTitle('PDF').waitFor();
      await page.waitForTimeout(PDF_RENDER_MS);
    },
  },
  { name: 'invoice-loading', login: 'leader', arrange: arrangeInvoice, state: 'loading' },
  { name: 'invoice-error', login: 'leader', arrange: arrangeInvoice, state: 'error' },
  { name: 'invoice-forbidden', arrange: arrangeInvoice, login: 'provider' },
];

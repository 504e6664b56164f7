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

function arrangePurchase(filters) {
  return async ({ context, users }) => {
    const id = await findDocumentId(context, 'orders', {
      userId: users.participant.id,
      ...filters,
    });
    return { path: `/purchases/${id}` };
  };
}

async function arrangeInvoice({ context, users }) {
  const id = await findDocumentId(context, 'invoices', { issuerId: users.leader.id });
  return { path: `/invoice/${id}` };
}

async function arrangeNewUser({ context, factories }) {
  return { login: await factories.createUser(context, { roles: ['leader'] }) };
}

function selectTab(index) {
  return ({ page }) => page.getByRole('tab').nth(index).click();
}

const finance = { login: 'leader', path: '/finance' };
const purchases = { login: 'participant', path: '/purchases' };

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
  { name: 'empty', path: '/finance', arrange: arrangeNewUser },
  { name: 'loading', ...finance, state: 'loading' },
  { name: 'error', ...finance, state: 'error' },
  { name: 'offline', ...finance, state: 'offline' },
  { name: 'payout-paid', login: 'leader', arrange: arrangePayout('paid') },
  { name: 'payout-failed', login: 'leader', arrange: arrangePayout('failed') },
  { name: 'invoice', login: 'leader', arrange: arrangeInvoice },
  { name: 'invoice-loading', login: 'leader', arrange: arrangeInvoice, state: 'loading' },
  { name: 'invoice-forbidden', arrange: arrangeInvoice, login: 'provider' },
  { name: 'purchases', ...purchases },
  { name: 'purchases-empty', path: '/purchases', arrange: arrangeNewUser },
  { name: 'purchases-loading', ...purchases, state: 'loading' },
  { name: 'purchases-offline', ...purchases, state: 'offline' },
  { name: 'purchase-discount', login: 'participant', arrange: arrangePurchase({ code: 'CLAY10' }) },
  {
    name: 'purchase-refunded',
    login: 'participant',
    arrange: arrangePurchase({ status: 'refunded' }),
  },
];

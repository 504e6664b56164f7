import { createPublishedCourse, createReport, runDueJobs } from '../../../dev/factories/index.js';
import { runWithoutTriggers } from '../../../dev/runner/emulators.js';
import { seedBackOffice } from '../../../dev/seed/backOffice.js';
import { readQuery } from '../../../functions/firestore/documents.js';
import { confirmOperation, readRowTitles, waitForSucceededRefund } from './backOfficeSteps.js';
import { setUpBackOffice } from './setUpBackOffice.js';

const ROW_COUNTS_BY_ROUTE = {
  '/verifications?filter=review': 1,
  '/verifications?filter=pending': 0,
  '/verifications?filter=verified': 3,
  '/verifications?filter=rejected': 0,
  '/verifications?filter=suspended': 0,
  '/orders': 4,
  '/disputes?filter=open': 2,
  '/disputes?filter=refunded': 0,
  '/disputes?filter=dismissed': 0,
  '/reports?filter=open': 1,
  '/reports?filter=removed': 0,
  '/reports?filter=dismissed': 0,
  '/failures?filter=refunds': 1,
  '/failures?filter=payouts': 1,
  '/failures?filter=jobs': 1,
  '/balances': 1,
  '/audit': 1,
};

const { context, getAdmin, openPage } = setUpBackOffice();

beforeAll(() =>
  runWithoutTriggers(async () => {
    const admin = getAdmin();
    const course = await createPublishedCourse(context);
    await createReport(context, { reporter: admin, targetType: 'course', target: course });
    await seedBackOffice(context, { users: { admin } });
    await runDueJobs(context);
  }),
);

async function openRoute(page, path) {
  await page.goto(new URL(`#${path}`, page.url()).href);
  await page.locator(`nav a[href="#${path}"][aria-current]:not([aria-current=false])`).waitFor();
}

async function searchOrders(text) {
  const page = await openPage('/orders?search=nobody');
  await page.getByText('No match').waitFor();
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
  await page.getByRole('table').waitFor();
  return page;
}

describe('every list', () => {
  test('shows its rows, and its first row opens', async () => {
    const page = await openPage('/');
    await page.getByRole('link', { name: 'Failures, 3 open' }).waitFor();
    const rowCounts = {};

    for (const path of Object.keys(ROW_COUNTS_BY_ROUTE)) {
      await openRoute(page, path);
      rowCounts[path] = (await readRowTitles(page)).length;
      if (rowCounts[path] === 0) continue;
      await page.getByRole('rowheader').getByRole('link').first().click();
      await page.locator('.detail-heading').waitFor();
    }

    expect(rowCounts).toEqual(ROW_COUNTS_BY_ROUTE);
  });

  test('shows 25 rows, and the rest on request', async () => {
    const batch = context.db.batch();
    for (let index = 0; index < 30; index += 1) {
      const balance = { dueCents: -100_000 - index, updatedAt: new Date() };
      batch.set(context.db.doc(`balances/seller-${index}`), balance);
    }
    await batch.commit();
    const page = await openPage('/balances');
    expect(await readRowTitles(page)).toHaveLength(25);

    await page.getByRole('button', { name: 'Show more' }).click();
    await page.getByRole('button', { name: 'Show more' }).waitFor({ state: 'detached' });

    expect(await readRowTitles(page)).toHaveLength(31);
  });
});

describe('the order search', () => {
  test('finds an order by its invoice number', async () => {
    const [invoice] = await readQuery(
      context.db.collection('invoices').where('sequenceNumber', '==', 3),
    );

    const page = await searchOrders(invoice.number);

    expect(await readRowTitles(page)).toEqual(['Night photography walk']);
  });

  test('finds the purchases of a user by a lowercase name prefix', async () => {
    const page = await searchOrders('felix w');

    await page.getByRole('link', { name: 'Felix Winter' }).click();
    await page.getByRole('table', { name: 'Orders' }).waitFor();

    expect(await readRowTitles(page)).toEqual(['Sourdough in a day']);
  });

  test('finds the sales of a user by email', async () => {
    const page = await searchOrders('Viktor.Brandt@studiolo.test');

    await page.getByRole('link', { name: 'Viktor Brandt' }).click();
    await page.getByRole('link', { name: 'Sales' }).click();
    await page.getByRole('table', { name: 'Orders' }).waitFor();

    expect(await readRowTitles(page)).toHaveLength(3);
  });
});

describe('the list of failures', () => {
  test('a retried job leaves it', async () => {
    const page = await openPage('/failures?filter=jobs');

    await page.getByRole('rowheader').getByRole('link').click();
    await confirmOperation(page, { label: 'Retry', confirmLabel: 'Retry job' });
    await page.getByText('All done').waitFor();

    expect(await readRowTitles(page)).toEqual([]);
  });

  test('a retried refund reaches the buyer', async () => {
    const [order] = await readQuery(
      context.db.collection('orders').where('buyerName', '==', 'Elif Demir'),
    );
    const page = await openPage('/failures?filter=refunds');

    await page.getByRole('link', { name: 'Elif Demir' }).click();
    await confirmOperation(page, { label: 'Retry', confirmLabel: 'Retry refund' });

    expect(await waitForSucceededRefund(context, order)).toMatchObject({ attemptNumber: 2 });
  });

  test('a retried payout leaves it', async () => {
    const page = await openPage('/failures?filter=payouts');

    await page.getByRole('link', { name: 'Hanna Roth' }).click();
    await confirmOperation(page, { label: 'Retry', confirmLabel: 'Pay due balance' });
    await page.getByText('All done').waitFor();

    expect(await readRowTitles(page)).toEqual([]);
  });
});

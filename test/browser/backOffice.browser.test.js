import { createEmulatorContext } from '../../dev/createEmulatorContext.js';
import {
  createAdmin,
  createChargeback,
  createDispute,
  createPaidOrder,
  createPublishedCourse,
  createReport,
  createUser,
  createVerifiedLeader,
  runDueJobs,
} from '../../dev/factories/index.js';
import { openBackOffice, startBackOffice } from '../../dev/runner/backOffice.js';
import { runWithoutTriggers } from '../../dev/runner/emulators.js';
import { seedBackOffice } from '../../dev/seed/backOffice.js';
import { readDocument, readQuery } from '../../functions/firestore/documents.js';
import { clearEmulators, launchBrowser, PROJECT_ID, waitUntil } from '../support/browser.js';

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

let admin;
let browser;
let context;
let course;
let viteProcess;

beforeAll(async () => {
  await clearEmulators(PROJECT_ID);
  context = createEmulatorContext({ projectId: PROJECT_ID });
  [browser, viteProcess] = await Promise.all([launchBrowser(), startBackOffice()]);
  await runWithoutTriggers(async () => {
    admin = await createAdmin(context);
    course = await createPublishedCourse(context, { priceCents: 2000 });
    await createReport(context, { reporter: admin, targetType: 'course', target: course });
    await seedBackOffice(context, { users: { admin } });
    await runDueJobs(context);
  });
});

afterEach(() => Promise.all(browser.contexts().map((browserContext) => browserContext.close())));

afterAll(async () => {
  viteProcess.kill();
  await Promise.all([browser.close(), context.db.terminate()]);
});

function openAsAdmin(path) {
  return openBackOffice(browser, { path, user: admin });
}

async function openRoute(page, path) {
  await page.goto(new URL(`#${path}`, page.url()).href);
  await page.locator(`nav a[href="#${path}"][aria-current]:not([aria-current=false])`).waitFor();
}

async function readRowTitles(page) {
  await page.getByRole('main').locator('table, .empty-state[role=status]').waitFor();
  const texts = await page.getByRole('rowheader').allInnerTexts();
  return texts.map((text) => text.split('\n')[0]);
}

async function searchOrders(text) {
  const page = await openAsAdmin('/orders?search=nobody');
  await page.getByText('No match').waitFor();
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
  await page.getByRole('table').waitFor();
  return page;
}

async function confirmOperation(page, { label, reason, confirmLabel }) {
  await page.getByRole('button', { name: label, exact: true }).click();
  const dialog = page.getByRole('dialog');
  if (reason) await dialog.getByLabel('Reason').fill(reason);
  await dialog.getByRole('button', { name: confirmLabel }).click();
  await dialog.waitFor({ state: 'hidden' });
}

function waitForSucceededRefund(order) {
  const query = context.db.collection('refunds').where('orderId', '==', order.id);
  return waitUntil(
    async () => (await readQuery(query)).find(({ status }) => status === 'succeeded'),
    { timeoutMs: 90_000 },
  );
}

describe('reading', () => {
  test('every list shows its rows, and its first row opens', async () => {
    const page = await openAsAdmin('/');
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

  test("opens an order's invoice as a PDF", async () => {
    const order = await createPaidOrder(context, { course });
    const page = await openAsAdmin(`/orders/${order.id}`);

    await page.getByRole('button', { name: `PDF: Invoice ${order.invoiceNumber}` }).click();
    const frame = page.locator('iframe[src^="blob:"]');
    await frame.waitFor({ timeout: 90_000 });

    const pdfText = await frame.evaluate(async ({ src }) => (await fetch(src)).text());
    expect(pdfText.slice(0, 5)).toBe('%PDF-');
  });

  test('shows 25 rows, and the rest on request', async () => {
    const batch = context.db.batch();
    for (let index = 0; index < 30; index += 1) {
      const balance = { dueCents: -100_000 - index, updatedAt: new Date() };
      batch.set(context.db.doc(`balances/seller-${index}`), balance);
    }
    await batch.commit();
    const page = await openAsAdmin('/balances');
    expect(await readRowTitles(page)).toHaveLength(25);

    await page.getByRole('button', { name: 'Show more' }).click();
    await page.getByRole('button', { name: 'Show more' }).waitFor({ state: 'detached' });

    expect(await readRowTitles(page)).toHaveLength(31);
  });
});

describe('operations', () => {
  test('approving a verification verifies the seller', async () => {
    const verification = { legalName: 'Review Studio' };
    const seller = await createVerifiedLeader(context, { verification });
    const page = await openAsAdmin('/verifications');

    await page.getByRole('link', { name: 'Review Studio' }).click();
    await confirmOperation(page, {
      label: 'Approve',
      reason: 'The register entry matches.',
      confirmLabel: 'Approve seller',
    });

    await page.getByRole('region', { name: 'Details' }).getByText('Verified').waitFor();
    expect(await readDocument(context, `users/${seller.id}`)).toMatchObject({
      verificationStatus: 'verified',
    });
  });

  test.each([
    ['Reject', 'rejected'],
    ['Suspend', 'suspended'],
  ])('%s gives the seller status %s and the reason', async (label, verificationStatus) => {
    const seller = await createVerifiedLeader(context);
    const page = await openAsAdmin(`/verifications/${seller.id}`);
    const reason = 'The tax number belongs to someone else.';

    await confirmOperation(page, { label, reason, confirmLabel: `${label} seller` });

    expect(await readDocument(context, `users/${seller.id}`)).toMatchObject({
      verificationStatus,
      verificationReason: reason,
    });
  });

  test('a decision requires a reason', async () => {
    const page = await openAsAdmin(`/verifications/${course.leader.id}`);

    await page.getByRole('button', { name: 'Suspend' }).click();
    await page.getByRole('button', { name: 'Suspend seller' }).click();

    expect(await page.getByRole('dialog').innerText()).toContain('This is required.');
  });

  test('refunding one item of an order cancels only that ticket and pays it back', async () => {
    const order = await createPaidOrder(context, { course, quantity: 2 });
    const page = await searchOrders(order.id);

    await page.getByRole('link', { name: order.title }).click();
    await page.getByRole('checkbox', { name: 'Ticket 2' }).check();
    await confirmOperation(page, {
      label: 'Refund selected',
      reason: 'Booked twice.',
      confirmLabel: 'Refund €20.00',
    });

    expect(await waitForSucceededRefund(order)).toMatchObject({ amountCents: 2000 });
    const tickets = await Promise.all(
      order.items.map(({ id }) => readDocument(context, `tickets/${id}`)),
    );
    expect(tickets.map(({ status }) => status)).toEqual(['valid', 'cancelled']);
  });

  test("resolving a buyer's dispute with a refund pays the order back", async () => {
    const order = await createPaidOrder(context, { course });
    const dispute = await createDispute(context, { order });
    const page = await openAsAdmin(`/disputes/${dispute.id}`);

    await confirmOperation(page, {
      label: 'Refund buyer',
      reason: 'The leader confirmed it.',
      confirmLabel: 'Refund €20.00',
    });

    expect(await waitForSucceededRefund(order)).toMatchObject({
      userId: order.buyer.id,
      amountCents: 2000,
      isChargeback: false,
    });
  });

  test('debiting the seller for a chargeback does not pay the buyer again', async () => {
    const order = await createPaidOrder(context, { course });
    const dispute = await createChargeback(context, { order });
    const page = await openAsAdmin(`/disputes/${dispute.id}`);

    await confirmOperation(page, {
      label: 'Debit seller',
      reason: 'The bank decided.',
      confirmLabel: 'Debit €20.00',
    });

    expect(await waitForSucceededRefund(order)).toMatchObject({ isChargeback: true });
  });

  test('removing a reported course cancels it', async () => {
    const target = await createPublishedCourse(context);
    const report = await createReport(context, { reporter: admin, targetType: 'course', target });
    const page = await openAsAdmin(`/reports/${report.id}`);

    await confirmOperation(page, {
      label: 'Remove',
      reason: 'It is advertising.',
      confirmLabel: 'Remove content',
    });

    expect(await readDocument(context, `courses/${target.id}`)).toMatchObject({
      isRemoved: true,
      status: 'cancelled',
    });
  });

  test('dismissing a report keeps the course published', async () => {
    const target = await createPublishedCourse(context);
    const report = await createReport(context, { reporter: admin, targetType: 'course', target });
    const page = await openAsAdmin(`/reports/${report.id}`);

    await confirmOperation(page, {
      label: 'Dismiss',
      reason: 'It is a real course.',
      confirmLabel: 'Dismiss report',
    });

    expect((await readDocument(context, `reports/${report.id}`)).status).toBe('dismissed');
    expect((await readDocument(context, `courses/${target.id}`)).status).toBe('published');
  });

  test('a retried job leaves the list of failures', async () => {
    const page = await openAsAdmin('/failures?filter=jobs');

    await page.getByRole('rowheader').getByRole('link').click();
    await confirmOperation(page, { label: 'Retry', confirmLabel: 'Retry job' });
    await page.getByText('All done').waitFor();

    expect(await readRowTitles(page)).toEqual([]);
  });

  test('a retried refund reaches the buyer', async () => {
    const [order] = await readQuery(
      context.db.collection('orders').where('buyerName', '==', 'Elif Demir'),
    );
    const page = await openAsAdmin('/failures?filter=refunds');

    await page.getByRole('link', { name: 'Elif Demir' }).click();
    await confirmOperation(page, { label: 'Retry', confirmLabel: 'Retry refund' });

    expect(await waitForSucceededRefund(order)).toMatchObject({ attemptNumber: 2 });
  });

  test('a retried payout leaves the list of failures', async () => {
    const page = await openAsAdmin('/failures?filter=payouts');

    await page.getByRole('link', { name: 'Hanna Roth' }).click();
    await confirmOperation(page, { label: 'Retry', confirmLabel: 'Pay due balance' });
    await page.getByText('All done').waitFor();

    expect(await readRowTitles(page)).toEqual([]);
  });
});

describe('access', () => {
  test('a non-admin is told so and gets no data', async () => {
    const user = await createUser(context);

    const page = await openBackOffice(browser, { path: '/orders', user });
    await page.getByRole('heading', { name: 'No access' }).waitFor();

    expect(await page.locator('nav, table').count()).toBe(0);
  });

  test('an open page gets no more data once the role is revoked', async () => {
    const user = await createAdmin(context);
    const page = await openBackOffice(browser, { path: '/audit', user });
    await page.getByRole('table').waitFor();
    await context.db.doc(`users/${user.id}`).update({ roles: [] });

    await page.getByRole('link', { name: 'Orders' }).click();

    expect(await page.getByRole('alert').innerText()).toContain(
      "Your account doesn't have access to this.",
    );
  });

  test('a wrong password is refused', async () => {
    const page = await openBackOffice(browser, { user: { ...admin, password: 'wrong-password' } });

    expect(await page.getByRole('alert').innerText()).toContain("don't match");
  });
});

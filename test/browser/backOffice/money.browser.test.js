import {
  callOperation,
  createChargeback,
  createDispute,
  createPaidOrder,
  createPublishedCourse,
} from '../../../dev/factories/index.js';
import { readDocument, readQuery } from '../../../functions/firestore/documents.js';
import { confirmOperation, waitForSucceededRefund } from './backOfficeSteps.js';
import { setUpBackOffice } from './setUpBackOffice.js';

const { context, openPage } = setUpBackOffice();

let course;

beforeAll(async () => {
  course = await createPublishedCourse(context, { priceCents: 2000 });
});

describe('an order', () => {
  test('opens its invoice as a PDF', async () => {
    const order = await createPaidOrder(context, { course });
    const page = await openPage(`/orders/${order.id}`);

    await page.getByRole('button', { name: `PDF: Invoice ${order.invoiceNumber}` }).click();
    const frame = page.locator('iframe[src^="blob:"]');
    await frame.waitFor({ timeout: 90_000 });

    const pdfText = await frame.evaluate(async ({ src }) => (await fetch(src)).text());
    expect(pdfText.slice(0, 5)).toBe('%PDF-');
  });

  test('refunding one item cancels only that ticket and pays it back', async () => {
    const order = await createPaidOrder(context, { course, quantity: 2 });
    const page = await openPage(`/orders?search=${order.id}`);

    await page.getByRole('link', { name: order.title }).click();
    await page.getByRole('checkbox', { name: 'Ticket 2' }).check();
    await confirmOperation(page, {
      label: 'Refund selected',
      reason: 'Booked twice.',
      confirmLabel: 'Refund €20.00',
    });

    expect(await waitForSucceededRefund(context, order)).toMatchObject({ amountCents: 2000 });
    const tickets = await Promise.all(
      order.items.map(({ id }) => readDocument(context, `tickets/${id}`)),
    );
    expect(tickets.map(({ status }) => status)).toEqual(['valid', 'cancelled']);
  });
});

describe('a dispute', () => {
  test("resolving a buyer's dispute with a refund pays the order back", async () => {
    const order = await createPaidOrder(context, { course });
    const dispute = await createDispute(context, { order });
    const page = await openPage(`/disputes/${dispute.id}`);

    await confirmOperation(page, {
      label: 'Refund buyer',
      reason: 'The leader confirmed it.',
      confirmLabel: 'Refund €20.00',
    });

    expect(await waitForSucceededRefund(context, order)).toMatchObject({
      userId: order.buyer.id,
      amountCents: 2000,
      isChargeback: false,
    });
  });

  test('debiting the seller for a chargeback does not pay the buyer again', async () => {
    const order = await createPaidOrder(context, { course });
    const dispute = await createChargeback(context, { order });
    const page = await openPage(`/disputes/${dispute.id}`);

    await confirmOperation(page, {
      label: 'Debit seller',
      reason: 'The bank decided.',
      confirmLabel: 'Debit €20.00',
    });

    expect(await waitForSucceededRefund(context, order)).toMatchObject({ isChargeback: true });
  });
});

describe('a negative balance', () => {
  /** The seller cancels a booked course, and so owes its processing of €0.55. */
  async function openBalanceWithDebt() {
    const cancelledCourse = await createPublishedCourse(context, { priceCents: 2000 });
    const { id: courseId, leader } = cancelledCourse;
    const order = await createPaidOrder(context, { course: cancelledCourse });
    await callOperation(context, leader, 'cancelCourse', { courseId });
    await waitForSucceededRefund(context, order);
    const page = await openPage(`/orders?user=${leader.id}&role=seller`);
    await page.getByRole('link', { name: 'Show balance' }).click();
    return page;
  }

  test('is written off in full by default', async () => {
    const page = await openBalanceWithDebt();

    await confirmOperation(page, {
      label: 'Write off',
      reason: 'Too small to collect.',
      confirmLabel: 'Write off amount',
    });
    await page.getByText('This seller owes nothing.').waitFor();

    expect(await page.locator('.figure').innerText()).toBe('€0.00');
  });

  test('is reduced by the typed amount of a repayment', async () => {
    const page = await openBalanceWithDebt();

    await confirmOperation(page, {
      label: 'Record repayment',
      amount: '0,30',
      reason: 'Transfer of 8 January.',
      confirmLabel: 'Credit repayment',
    });

    const repayments = context.db.collection('ledgerEntries').where('type', '==', 'repayment');
    expect(await readQuery(repayments)).toMatchObject([{ netCents: 30 }]);
  });

  test('cannot be settled by more than the debt', async () => {
    const page = await openBalanceWithDebt();

    await page.getByRole('button', { name: 'Record repayment' }).click();
    await page.getByLabel('Amount').fill('0.56');
    await page.getByRole('button', { name: 'Credit repayment' }).click();

    expect(await page.getByRole('dialog').innerText()).toContain('more than the seller owes');
  });
});

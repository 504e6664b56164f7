import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';

import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitFor,
  waitUntil,
} from '../../../../test/support/screen/index.js';
import { countFirestoreReads } from '../../../../test/support/screen/countFirestoreReads.js';

/** One €20 ticket whose earnings are due, and two whose session is a month away. */
async function createSales(leader) {
  backend.clock.setTime(subDays(new Date(), 10));
  const course = await backend.createPublishedCourse({ leader, schedule: { weekCount: 6 } });
  const dueOrder = await backend.createPaidOrder({ course });
  backend.clock.setTime(null);
  const sessions = [course.sessions[5]];
  const laterOrder = await backend.createPaidOrder({ course, sessions, quantity: 2 });
  return { leader: course.leader, dueOrder, laterOrder };
}

/** A payout of two tickets, one of which was cancelled. The gateway answers `refundStatus`. */
async function renderPayoutWithRefund(refundStatus) {
  await backend.callPaymentGateway('setOutcome', 'refund', refundStatus);
  backend.clock.setTime(subDays(new Date(), 10));
  const course = await backend.createPublishedCourse();
  const { buyer, items } = await backend.createPaidOrder({ course, quantity: 2 });
  await backend.callOperation(buyer, 'cancelTicket', { ticketId: items[0].id });
  backend.clock.setTime(null);
  const payout = await backend.runWeeklyPayout(course.leader);
  await renderApp({ path: `/finance/payouts/${payout.id}`, user: course.leader });
}

test('separates the next payout from later earnings, also after an offline restart', async () => {
  const { leader } = await createSales();
  const app = await renderApp({ path: '/finance', user: leader });
  await screen.findByText('€35.15 more in later payouts');

  await app.restart({ path: '/finance', isOnline: false });

  expect(await screen.findByText('€17.45')).toBeOnTheScreen();
});

test('breaks the selected month down to its net', async () => {
  const leader = await backend.createVerifiedLeader();
  backend.clock.setTime(subDays(startOfMonth(new Date()), 10));
  await backend.createPaidOrder({ course: await backend.createPublishedCourse({ leader }) });
  await renderApp({ path: '/finance', user: leader });
  await screen.findByText('No sales in this month');

  await pressButton('Previous month');

  expect(await screen.findByLabelText('Sales, €20.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Studiolo fee, −€2.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payment processing, −€0.55')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net earnings, €17.45')).toBeOnTheScreen();
});

test('opens with fewer document reads than the seller has orders', async () => {
  const course = await backend.createPublishedCourse();
  const buyer = await backend.createUser();
  for (let index = 0; index < 10; index += 1) await backend.createPaidOrder({ course, buyer });

  const readCount = await countFirestoreReads(async () => {
    await renderApp({ path: '/finance', user: course.leader });
    await screen.findByLabelText('Net earnings, €174.50');
  });

  expect(readCount).toBeGreaterThan(0);
  expect(readCount).toBeLessThan(10);
});

test('shows the amount that an open dispute freezes', async () => {
  const { leader, dueOrder } = await createSales();
  await backend.createDispute({ order: dueOrder });
  await renderApp({ path: '/finance', user: leader });
  expect(await screen.findByText(/^€17.45 is held/)).toBeOnTheScreen();
});

test("shows the buyer's report of an open dispute", async () => {
  const { leader, dueOrder } = await createSales();
  await backend.createDispute({ order: dueOrder, description: 'The door was locked.' });
  await renderApp({ path: '/finance', user: leader });

  await pressButton('See what was reported');

  expect(await screen.findByText('“The door was locked.”')).toBeOnTheScreen();
});

test("dates a payout's entry by its session", async () => {
  const { leader, dueOrder } = await createSales();
  await backend.updateDocument(`ledgerEntries/sale_${dueOrder.items[0].id}`, {
    serviceStart: new Date('2025-03-04T12:00:00Z'),
  });
  const payout = await backend.runWeeklyPayout(leader);

  await renderApp({ path: `/finance/payouts/${payout.id}`, user: leader });

  expect(await screen.findByText(/^Ticket · for 4 Mar/)).toBeOnTheScreen();
});

test('traces a failed payout to its reason and entries', async () => {
  const { leader } = await createSales();
  await backend.callPaymentGateway('setOutcome', 'payout', 'failed');
  await backend.runWeeklyPayout(leader);
  await renderApp({ path: '/finance', user: leader });

  await userEvent.press(await screen.findByRole('tab', { name: 'Payouts' }));
  await userEvent.press(await screen.findByText('The bank account is closed'));

  expect(await screen.findByText('€20.00 · fee −€2.00 · processing −€0.55')).toBeOnTheScreen();
});

test('leads from a failed payout to the update of the bank details', async () => {
  const { leader } = await createSales();
  await backend.callPaymentGateway('setOutcome', 'payout', 'failed');
  const payout = await backend.runWeeklyPayout(leader);
  await renderApp({ path: `/finance/payouts/${payout.id}`, user: leader });

  await pressButton('Check bank details');

  expect(await screen.findByRole('button', { name: 'Update details' })).toBeOnTheScreen();
});

test("opens the credit note of a payout's refund", async () => {
  await renderPayoutWithRefund('succeeded');

  await pressButton(/Refund · /);

  await screen.findByTestId('pdf-viewer');
  const [refund] = await backend.listDocuments('refunds', { status: 'succeeded' });
  expect(screen).toHavePathname(`/invoice/${refund.id}`);
});

test("does not link a payout's refund that has no credit note yet", async () => {
  await renderPayoutWithRefund('pending');

  await screen.findByText(/^Refund · /);

  expect(screen.queryByRole('button', { name: /Refund · / })).toBeNull();
});

test('shows a write-off in the payout that includes it', async () => {
  const course = await backend.createPublishedCourse();
  const { leader } = course;
  await backend.createPaidOrder({ course });
  await backend.callOperation(leader, 'cancelCourse', { courseId: course.id });
  await waitUntil(async () => (await backend.listDocuments('refunds')).length === 1);
  await backend.callOperation(await backend.createAdmin(), 'settleBalance', {
    sellerId: leader.id,
    type: 'write-off',
    amountCents: 55,
    expectedDueCents: -55,
    reason: 'First cancellation.',
  });
  await createSales(leader);
  const payout = await backend.runWeeklyPayout(leader);

  await renderApp({ path: `/finance/payouts/${payout.id}`, user: leader });

  expect(await screen.findByLabelText('Repaid or written off, €0.55')).toBeOnTheScreen();
  expect(await screen.findByText('Studiolo waived a negative balance')).toBeOnTheScreen();
});

test("lists the platform's fee invoice", async () => {
  const { leader, laterOrder } = await createSales();
  const [{ month }] = await backend.listDocuments('ledgerEntries', { orderId: laterOrder.id });
  await backend.runFeeInvoices(month);
  await renderApp({ path: '/finance', user: leader });

  await userEvent.press(await screen.findByRole('tab', { name: 'Invoices' }));
  await userEvent.press(screen.getByRole('radio', { name: 'From Studiolo' }));

  expect(await screen.findByText(/^Fees for /)).toBeOnTheScreen();
});

test('shares the month as a German CSV file', async () => {
  const { leader } = await createSales();
  const app = await renderApp({ path: '/finance', user: leader });

  await pressButton('Export as CSV');
  await userEvent.press(screen.getByRole('radio', { name: 'German (1234,50)' }));
  await pressButton('Share CSV file');

  const file = await waitUntil(() => app.services.fileSharing.sharedItems[0]);
  expect(file.content).toContain('Wheel throwing for beginners;40,00;6,39;-4,00;-0,85;35,15');
});

test('closes the export sheet after sharing', async () => {
  const { leader } = await createSales();
  await renderApp({ path: '/finance', user: leader });
  await pressButton('Export as CSV');

  await pressButton('Share CSV file');

  await waitFor(() => expect(screen.queryByText('German (1234,50)')).not.toBeOnTheScreen());
});

test('keeps the export sheet open for a period without entries', async () => {
  await renderApp({ path: '/finance', user: await backend.createVerifiedLeader() });
  await pressButton('Export as CSV');

  await pressButton('Share CSV file');

  expect(
    await screen.findByText('There is nothing to export in this period. Choose another one.'),
  ).toBeOnTheScreen();
});

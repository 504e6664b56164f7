import {
  callOperation,
  createAdmin,
  createChargeback,
  createDispute,
  createPaidOrder,
  createPendingOrder,
  createPublishedCourse,
  createVerifiedLeader,
  runDueJobs,
  runWeeklyPayout,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { DAY_MS } from '../../../test/support/durations.js';
import { readLedgerBalance, readOrder, readPayment } from '../../../test/support/orderState.js';

let context;
let admin;

beforeEach(async () => {
  context = createTestContext();
  admin = await createAdmin(context);
});

function callAsAdmin(name, input) {
  return callOperation(context, admin, name, { reason: 'Checked with both sides.', ...input });
}

async function createOrder(options) {
  const course = await createPublishedCourse(context);
  return { ...(await createPaidOrder(context, { course, ...options })), course };
}

describe('decideVerification', () => {
  test('approves what the gateway left for review', async () => {
    const leader = await createVerifiedLeader(context, {
      verification: { legalName: 'Mia Review' },
    });

    await callAsAdmin('decideVerification', { userId: leader.id, status: 'verified' });

    expect((await readDocument(context, `users/${leader.id}`)).verificationStatus).toBe('verified');
  });

  test('refuses to approve what the gateway rejected', async () => {
    const leader = await createVerifiedLeader(context, {
      verification: { legalName: 'Mia Reject' },
    });

    await expect(
      callAsAdmin('decideVerification', { userId: leader.id, status: 'verified' }),
    ).rejects.toMatchObject({ code: 'approval-not-allowed' });
  });

  test('stops sales of a suspended seller and keeps sold tickets valid', async () => {
    const { course } = await createOrder();

    await callAsAdmin('decideVerification', { userId: course.leaderId, status: 'suspended' });
    await runDueJobs(context);

    await expect(createPendingOrder(context, { course })).rejects.toMatchObject({
      code: 'seller-unavailable',
    });
    expect(await listDocuments(context, 'tickets')).toMatchObject([{ status: 'valid' }]);
  });
});

describe('refundOrder', () => {
  test('refunds the selected items and logs the action', async () => {
    const order = await createOrder({ quantity: 2 });

    await callAsAdmin('refundOrder', { orderId: order.id, itemIds: [order.items[0].id] });

    expect(await readOrder(context, order)).toMatchObject({ status: 'paid', refundedCents: 2000 });
    expect(await listDocuments(context, 'auditLog')).toMatchObject([
      { adminId: admin.id, action: 'order-refunded', details: { refundCents: 2000 } },
    ]);
  });

  test('tells the seller the amount and the invoice number', async () => {
    const order = await createOrder();

    await callAsAdmin('refundOrder', { orderId: order.id, itemIds: [order.items[0].id] });
    await runDueJobs(context);

    expect(
      await listDocuments(context, 'notifications', { type: 'sale-refunded-by-support' }),
    ).toMatchObject([
      { userId: order.sellerId, params: { amountCents: 2000, invoiceNumber: '2027-0001' } },
    ]);
  });

  test('refuses a charged-back order', async () => {
    const order = await createOrder();
    await createChargeback(context, { order });

    await expect(
      callAsAdmin('refundOrder', { orderId: order.id, itemIds: [order.items[0].id] }),
    ).rejects.toMatchObject({ code: 'order-charged-back' });
  });
});

describe('resolveDispute', () => {
  test('refunds the order and notifies both parties', async () => {
    const order = await createOrder();
    const dispute = await createDispute(context, { order });

    await callAsAdmin('resolveDispute', { disputeId: dispute.id, shouldRefund: true });
    await runDueJobs(context);

    expect((await readOrder(context, order)).status).toBe('refunded');
    expect(
      await listDocuments(context, 'notifications', { type: 'dispute-refunded' }),
    ).toHaveLength(2);
  });

  test('releases the frozen earnings when the dispute is dismissed', async () => {
    const order = await createOrder();
    const dispute = await createDispute(context, { order });
    context.clock.advance(7 * DAY_MS);
    expect(await runWeeklyPayout(context, order.course.leader)).toBeNull();

    await callAsAdmin('resolveDispute', { disputeId: dispute.id, shouldRefund: false });

    expect(await runWeeklyPayout(context, order.course.leader)).toMatchObject({
      amountCents: 1745,
    });
  });

  test('debits the seller for a chargeback without paying the buyer twice', async () => {
    const order = await createOrder();
    const dispute = await createChargeback(context, { order });

    await callAsAdmin('resolveDispute', { disputeId: dispute.id, shouldRefund: true });
    await runDueJobs(context);

    expect(await readLedgerBalance(context, order.course.leader)).toBe(0);
    expect(await readPayment(context, order)).toMatchObject({
      chargedBackCents: 2000,
      refunds: [{ status: 'failed' }],
    });
    expect(await listDocuments(context, 'refunds')).toMatchObject([
      { status: 'succeeded', isChargeback: true },
    ]);
  });
});

describe('retries', () => {
  test('sends a failed refund again', async () => {
    const order = await createOrder();
    await context.paymentGateway.setOutcome('refund', 'failed');
    await callAsAdmin('refundOrder', { orderId: order.id, itemIds: [order.items[0].id] });
    await runDueJobs(context);
    await context.paymentGateway.setOutcome('refund', 'succeeded');
    const [refund] = await listDocuments(context, 'refunds');

    await callAsAdmin('retryRefund', { refundId: refund.id });
    await runDueJobs(context);

    expect(await listDocuments(context, 'refunds')).toMatchObject([{ status: 'succeeded' }]);
  });

  test('pays the amount of a failed payout again', async () => {
    const { course } = await createOrder();
    context.clock.advance(7 * DAY_MS);
    await context.paymentGateway.setOutcome('payout', 'failed');
    const payout = await runWeeklyPayout(context, course.leader);

    expect(await callAsAdmin('retryPayout', { payoutId: payout.id })).toEqual({
      amountCents: 1745,
    });
  });

  test('logs no retry when the payout of a suspended seller is refused', async () => {
    const { id: userId } = await createVerifiedLeader(context);
    await context.db.doc('payouts/failed-payout').set({ userId, status: 'failed' });
    await callAsAdmin('decideVerification', { userId, status: 'suspended' });

    await expect(callAsAdmin('retryPayout', { payoutId: 'failed-payout' })).rejects.toMatchObject({
      code: 'not-verified',
    });
    expect(await listDocuments(context, 'auditLog', { action: 'payout-retried' })).toEqual([]);
  });

  test('queues a failed job again with no attempts', async () => {
    const job = { name: 'syncLeaderListings', payload: { leaderId: admin.id }, status: 'failed' };
    await context.db.doc('jobs/failed-job').set({ ...job, attemptCount: 8 });

    await callAsAdmin('retryJob', { jobId: 'failed-job' });

    expect(await listDocuments(context, 'jobs')).toMatchObject([
      { name: 'syncLeaderListings', status: 'pending', attemptCount: 0 },
    ]);
  });
});

import { deliverWebhooks, runDueJobs } from '../../../dev/factories/index.js';
import { listDocuments, readDocument } from '../../../test/support/createTestContext.js';
import { payDueBalance } from '../payouts.js';
import { sendPayout } from '../sendPayout.js';
import {
  createSale,
  FIRST_MONDAY,
  listPayoutAmounts,
  readBalanceCents,
  runScheduleAt,
  SECOND_MONDAY,
} from './payoutFixtures.js';

describe('a gateway fault', () => {
  test('returns a failed payout to the balance, with the reason', async () => {
    const { context } = await createSale();
    await context.paymentGateway.setOutcome('payout', 'failed');
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await listDocuments(context, 'payouts')).toMatchObject([
      { status: 'failed', failureReason: 'account-closed' },
    ]);
    expect(await readBalanceCents(context)).toBe(1745);
  });

  test('includes a failed payout in the next one', async () => {
    const { context } = await createSale();
    await context.paymentGateway.setOutcome('payout', 'failed');
    await runScheduleAt(context, FIRST_MONDAY);
    await context.paymentGateway.setOutcome('payout', 'succeeded');
    await runScheduleAt(context, SECOND_MONDAY);
    expect(await listPayoutAmounts(context)).toEqual([1745, 1745]);
    expect(await readBalanceCents(context)).toBe(0);
  });

  test('credits a paid payout back when the bank returns it', async () => {
    const { context, sellerId } = await createSale();
    await runScheduleAt(context, FIRST_MONDAY);
    const paymentGateway = {
      getPayout: ({ payoutId }) => ({ id: payoutId, status: 'failed', failureReason: 'returned' }),
    };
    await sendPayout({ ...context, paymentGateway }, { payoutId: `${sellerId}_2027-03-08` });
    expect(await listDocuments(context, 'payouts')).toMatchObject([
      { status: 'failed', failureReason: 'returned' },
    ]);
    expect(await readBalanceCents(context)).toBe(1745);
  });

  test('keeps a payout pending after a timeout', async () => {
    const { context } = await createSale();
    context.paymentGateway.scheduleTimeout('createPayout', 'after');
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await listDocuments(context, 'payouts')).toMatchObject([{ status: 'pending' }]);
  });

  test.each(['before', 'after'])('pays once after a timeout %s the transfer', async (phase) => {
    const { context } = await createSale();
    context.paymentGateway.scheduleTimeout('createPayout', phase);
    await runScheduleAt(context, FIRST_MONDAY);
    await runScheduleAt(context, '2027-03-08T06:05:00Z');
    expect(await listDocuments(context, 'payouts')).toMatchObject([{ status: 'paid' }]);
    expect(await context.paymentGateway.listPayouts()).toHaveLength(1);
  });

  test('credits a failed payout once when the webhook repeats', async () => {
    const { context } = await createSale();
    await context.paymentGateway.setOutcome('payout', 'pending');
    await runScheduleAt(context, FIRST_MONDAY);
    const [{ payoutRef }] = await listDocuments(context, 'payouts');
    await context.paymentGateway.finishPayout({ payoutId: payoutRef, status: 'failed' });
    await context.paymentGateway.finishPayout({ payoutId: payoutRef, status: 'failed' });
    await deliverWebhooks(context);
    expect(await readBalanceCents(context)).toBe(1745);
    expect(await listDocuments(context, 'balances')).toMatchObject([{ dueCents: 1745 }]);
  });
});

describe('payDueBalance', () => {
  test('pays a failed payout again in the same week', async () => {
    const { context, sellerId } = await createSale();
    await context.paymentGateway.setOutcome('payout', 'failed');
    await runScheduleAt(context, FIRST_MONDAY);
    await context.paymentGateway.setOutcome('payout', 'succeeded');
    await payDueBalance(context, sellerId);
    await runDueJobs(context);
    expect(await readDocument(context, `payouts/${sellerId}_2027-03-08_1`)).toMatchObject({
      status: 'paid',
      amountCents: 1745,
    });
  });

  test('returns null when nothing is due', async () => {
    const { context, sellerId } = await createSale();
    expect(await payDueBalance(context, sellerId)).toBeNull();
  });

  test('pays a seller whose user document is deleted', async () => {
    const { context, sellerId } = await createSale();
    await context.db.doc(`users/${sellerId}`).delete();
    context.clock.setTime(FIRST_MONDAY);
    expect(await payDueBalance(context, sellerId)).toMatchObject({ amountCents: 1745 });
  });

  test('rejects a seller who is not verified', async () => {
    const { context, sellerId } = await createSale();
    await context.db.doc(`verifications/${sellerId}`).update({ status: 'suspended' });
    await expect(payDueBalance(context, sellerId)).rejects.toMatchObject({ code: 'not-verified' });
  });
});

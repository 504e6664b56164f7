import {
  callOperation,
  createPaidOrder,
  listPushMessages,
  runDueJobs,
  runSchedule,
} from '../../../dev/factories/index.js';
import { listDocuments, readDocument } from '../../../test/support/createTestContext.js';
import { refundOrderItems } from '../../orders/refundOrderItems.js';
import { createWeeklyPayouts, MAX_PAYOUT_ENTRIES, SELLER_PAGE_SIZE } from '../payouts.js';
import {
  createSale,
  FIRST_MONDAY,
  listPayoutAmounts,
  runScheduleAt,
  SECOND_MONDAY,
} from './payoutFixtures.js';

function refundOrder(context, order) {
  const itemIds = order.items.map(({ id }) => id);
  return refundOrderItems(context, { orderId: order.id, itemIds, reason: 'admin' });
}

function saveDispute(context, order, status) {
  const { id: orderId, sellerId } = order;
  return context.db.doc(`disputes/${orderId}`).set({ orderId, sellerId, status });
}

describe('the weekly run', () => {
  test('pays the due net on Monday', async () => {
    const { context, sellerId } = await createSale();
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await readDocument(context, `payouts/${sellerId}_2027-03-08`)).toMatchObject({
      userId: sellerId,
      amountCents: 1745,
      status: 'paid',
      date: '2027-03-08',
      failureReason: null,
    });
  });

  test('debits the ledger and links the entries to the payout', async () => {
    const { context, sellerId } = await createSale();
    await runScheduleAt(context, FIRST_MONDAY);
    const payoutId = `${sellerId}_2027-03-08`;
    expect(await listDocuments(context, 'ledgerEntries', { payoutId })).toMatchObject([
      { type: 'payout', netCents: -1745 },
      { type: 'sale', netCents: 1745 },
    ]);
  });

  test('notifies the seller', async () => {
    const { context, course } = await createSale();
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await listPushMessages(context, course.leader)).toContainEqual(
      expect.objectContaining({ title: '€17.45 paid out' }),
    );
  });

  test.each(['2027-03-07T12:00:00Z', '2027-03-08T05:59:00Z'])(
    'does not start at %s',
    async (instant) => {
      const { context } = await createSale();
      await runScheduleAt(context, instant);
      expect(await listPayoutAmounts(context)).toEqual([]);
    },
  );

  test('catches up after the schedule missed the whole Monday', async () => {
    const { context, sellerId } = await createSale();
    await runScheduleAt(context, '2027-03-07T12:00:00Z');
    await runScheduleAt(context, '2027-03-10T09:00:00Z');
    expect(await listDocuments(context, 'payouts')).toMatchObject([
      { id: `${sellerId}_2027-03-08`, amountCents: 1745, date: '2027-03-10' },
    ]);
  });

  test('leaves what became due after Monday out of a late run', async () => {
    const { context, course } = await createSale();
    await createPaidOrder(context, { course, sessions: [course.sessions[1]], quantity: 2 });
    await runScheduleAt(context, '2027-03-14T12:00:00Z');
    expect(await listPayoutAmounts(context)).toEqual([1745]);
  });

  test('leaves out earnings that are not yet available', async () => {
    const { context, course } = await createSale();
    await createPaidOrder(context, { course, sessions: [course.sessions[1]], quantity: 2 });
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await listPayoutAmounts(context)).toEqual([1745]);
  });

  test('pays once when the job runs twice', async () => {
    const { context } = await createSale();
    context.clock.setTime(FIRST_MONDAY);
    const payload = { period: '2027-03-08', cursor: null };
    await Promise.all([
      createWeeklyPayouts(context, payload),
      createWeeklyPayouts(context, payload),
    ]);
    await runSchedule(context);
    expect(await context.paymentGateway.listPayouts()).toMatchObject([{ amountCents: 1745 }]);
  });

  test('continues by cursor past the first page of sellers', async () => {
    const { context } = await createSale();
    const batch = context.db.batch();
    for (let index = 0; index < SELLER_PAGE_SIZE; index += 1) {
      // "-" sorts before every character of a user id.
      batch.set(context.db.doc(`verifications/-${index}`), { status: 'verified' });
    }
    await batch.commit();
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await listPayoutAmounts(context)).toEqual([1745]);
  });

  test('splits more entries than one transaction holds into two payouts', async () => {
    const { context } = await createSale();
    const [{ id, ...sale }] = await listDocuments(context, 'ledgerEntries');
    const batch = context.db.batch();
    for (let index = 0; index < MAX_PAYOUT_ENTRIES; index += 1) {
      batch.set(context.db.doc(`ledgerEntries/${id}_${index}`), sale);
    }
    await batch.commit();
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await listPayoutAmounts(context)).toEqual([1_745_000, 1745]);
  });

  test('retries a seller whose payout threw an error in a job of its own', async () => {
    const { context, sellerId } = await createSale();
    const verification = context.db.doc(`verifications/${sellerId}`);
    await verification.update({ timeZone: 'Invalid/Zone' });
    context.clock.setTime(FIRST_MONDAY);
    await createWeeklyPayouts(context, { period: '2027-03-08', cursor: null });
    await verification.update({ timeZone: 'Europe/Berlin' });
    await runDueJobs(context);
    expect(await listPayoutAmounts(context)).toEqual([1745]);
  });

  test('does not pay a suspended seller', async () => {
    const { context, sellerId } = await createSale();
    await context.db.doc(`verifications/${sellerId}`).update({ status: 'suspended' });
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await listPayoutAmounts(context)).toEqual([]);
  });

  test('pays nothing for a ticket that the buyer cancelled', async () => {
    const { context, order } = await createSale();
    await callOperation(context, order.buyer, 'cancelTicket', { ticketId: order.items[0].id });
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await listPayoutAmounts(context)).toEqual([]);
  });
});

describe('a refund after the payout', () => {
  test('leaves a negative due balance and no further payout', async () => {
    const { context, order, sellerId } = await createSale();
    await runScheduleAt(context, FIRST_MONDAY);
    await refundOrder(context, order);
    await runScheduleAt(context, SECOND_MONDAY);
    expect(await readDocument(context, `balances/${sellerId}`)).toMatchObject({ dueCents: -1745 });
    expect(await listPayoutAmounts(context)).toEqual([1745]);
  });

  test('shows as a negative due balance before the next run', async () => {
    const { context, order, sellerId } = await createSale();
    await runScheduleAt(context, FIRST_MONDAY);
    await refundOrder(context, order);
    await runDueJobs(context);
    expect(await readDocument(context, `balances/${sellerId}`)).toMatchObject({ dueCents: -1745 });
  });

  test('is offset against the next payout', async () => {
    const { context, course, order } = await createSale();
    await createPaidOrder(context, { course, sessions: [course.sessions[1]], quantity: 2 });
    await runScheduleAt(context, FIRST_MONDAY);
    await refundOrder(context, order);
    await runScheduleAt(context, SECOND_MONDAY);
    expect(await listPayoutAmounts(context)).toEqual([1745, 1770]);
  });
});

describe('a dispute', () => {
  test('freezes only its own order', async () => {
    const { context, course, order } = await createSale();
    await createPaidOrder(context, { course, quantity: 2 });
    await saveDispute(context, order, 'open');
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await listPayoutAmounts(context)).toEqual([3515]);
  });

  test('freezes nothing once it is closed', async () => {
    const { context, order } = await createSale();
    await saveDispute(context, order, 'rejected');
    await runScheduleAt(context, FIRST_MONDAY);
    expect(await listPayoutAmounts(context)).toEqual([1745]);
  });
});

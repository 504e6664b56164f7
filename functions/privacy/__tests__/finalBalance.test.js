import * as factories from '../../../dev/factories/index.js';
import { auditDatabase } from '../../../scripts/audit/auditDatabase.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { DAY_MS } from '../../../test/support/durations.js';
import {
  completeDeletion,
  findCollectionsContaining,
  PERSON,
  PERSONAL_DATA_PATTERN,
  requestDeletion,
  runDays,
  sumPayouts,
  VERIFICATION,
} from './privacyFixtures.js';

const { callOperation } = factories;
const SELLER = { ...PERSON, verification: VERIFICATION };

describe('the balance', () => {
  let context, leader;

  beforeEach(async () => {
    context = createTestContext();
    leader = await factories.createVerifiedLeader(context, SELLER);
  });

  async function createPastOrder() {
    const course = await factories.createRunningCourse(context, { leader });
    const buyer = await factories.createAttendee(context, { course });
    const [order] = await listDocuments(context, 'orders', { userId: buyer.id });
    return { ...order, buyer };
  }

  async function suspendLeader() {
    const admin = await factories.createAdmin(context);
    const decision = { userId: leader.id, status: 'suspended', reason: 'Complaints' };
    await callOperation(context, admin, 'decideVerification', decision);
  }

  test('blocks a deletion whose cancellations would make it negative', async () => {
    const course = await factories.createPublishedCourse(context, { leader });
    await factories.createPaidOrder(context, { course });

    await expect(requestDeletion(context, leader)).rejects.toMatchObject({
      code: 'balance-negative',
      details: { amountCents: 55 },
    });
  });

  test('blocks a deletion while it cannot be paid', async () => {
    await createPastOrder();
    await suspendLeader();

    await expect(requestDeletion(context, leader)).rejects.toMatchObject({
      code: 'balance-not-payable',
    });
  });

  describe('that is due at the request', () => {
    beforeEach(async () => {
      await createPastOrder();
      context.clock.advance(3 * DAY_MS);
    });

    test('keeps its ledger entries unchanged', async () => {
      const entries = await listDocuments(context, 'ledgerEntries');

      await requestDeletion(context, leader);

      expect(await listDocuments(context, 'ledgerEntries')).toEqual(entries);
    });

    test('is not paid by the weekly run before the erasure has finished', async () => {
      await requestDeletion(context, leader);
      context.clock.advance(DAY_MS);

      expect(await factories.runWeeklyPayout(context, leader)).toBeNull();
    });

    test('is paid after the erasure', async () => {
      await completeDeletion(context, leader);

      expect(await sumPayouts(context, leader)).toBe(1745);
    });

    test('is paid for a deletion that was stored without isPayoutOnHold', async () => {
      const deletion = { language: 'en', requestedAt: context.clock.now(), completedAt: null };
      await context.db.doc(`accountDeletions/${leader.id}`).set(deletion);

      expect(await factories.runWeeklyPayout(context, leader)).toMatchObject({ amountCents: 1745 });
    });
  });

  test('is not paid while an admin suspends the deleted seller', async () => {
    await createPastOrder();
    await requestDeletion(context, leader);

    await suspendLeader();
    await runDays(context, 1);

    expect(await sumPayouts(context, leader)).toBe(0);
  });

  test('keeps only the payout data while a dispute is open', async () => {
    await factories.createDispute(context, { order: await createPastOrder() });

    await completeDeletion(context, leader);

    expect(await findCollectionsContaining(context, PERSONAL_DATA_PATTERN)).toEqual([
      'invoices',
      'verifications',
    ]);
  });

  test('is paid once the dispute is dismissed', async () => {
    const dispute = await factories.createDispute(context, { order: await createPastOrder() });
    await completeDeletion(context, leader);
    const decision = { disputeId: dispute.id, shouldRefund: false, reason: 'It took place.' };

    await callOperation(context, await factories.createAdmin(context), 'resolveDispute', decision);
    await runDays(context, 2);

    expect(await sumPayouts(context, leader)).toBe(1745);
    expect(await readDocument(context, `verifications/${leader.id}`)).toBeNull();
  });

  test.each([
    ['an admin refund', factories.createDispute],
    ['a chargeback', factories.createChargeback],
  ])('is debited by %s after the deletion is complete', async (_, openDispute) => {
    const order = await createPastOrder();
    await requestDeletion(context, leader);
    await runDays(context, 2);
    expect(await readDocument(context, `verifications/${leader.id}`)).toBeNull();
    const dispute = await openDispute(context, { order });
    const decision = { disputeId: dispute.id, shouldRefund: true, reason: 'Nobody came.' };

    await callOperation(context, await factories.createAdmin(context), 'resolveDispute', decision);
    await factories.runDueJobs(context);

    expect(await listDocuments(context, 'refunds')).toMatchObject([{ status: 'succeeded' }]);
    expect(await auditDatabase(context)).toEqual([]);
  });
});

import * as factories from '../../../dev/factories/index.js';
import { auditDatabase } from '../../../scripts/audit/auditDatabase.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { DAY_MS } from '../../../test/support/durations.js';
import { listNotificationTypes, readLedgerBalance } from '../../../test/support/orderState.js';

const { callOperation } = factories;
const REASON = 'Agreed by email.';

let context, admin, seller, course, order;

beforeEach(async () => {
  context = createTestContext();
  admin = await factories.createAdmin(context);
  course = await factories.createPublishedCourse(context);
  seller = course.leader;
  order = await factories.createPaidOrder(context, { course });
});

function previewSettlement() {
  return callOperation(context, admin, 'previewBalanceSettlement', { sellerId: seller.id });
}

function settleBalance(input) {
  return callOperation(context, admin, 'settleBalance', {
    sellerId: seller.id,
    type: 'repayment',
    reason: REASON,
    ...input,
  });
}

async function sellTicket() {
  const newCourse = await factories.createPublishedCourse(context, { leader: seller });
  return factories.createPaidOrder(context, { course: newCourse });
}

function runNextPayout() {
  context.clock.advance(7 * DAY_MS);
  return factories.runWeeklyPayout(context, seller);
}

describe('after the refund of a sale that was paid out', () => {
  const FULL_DEBT = { amountCents: 1745, expectedDueCents: -1745 };

  beforeEach(async () => {
    await runNextPayout();
    const refund = { orderId: order.id, itemIds: [order.items[0].id], reason: REASON };
    await callOperation(context, admin, 'refundOrder', refund);
    await factories.runDueJobs(context);
  });

  test('previews the debt apart from earnings that are not due', async () => {
    await sellTicket();

    expect(await previewSettlement()).toEqual({ dueCents: -1745, laterCents: 1745 });
  });

  test.each(['repayment', 'write-off'])('credits a %s in the ledger', async (type) => {
    await settleBalance({ ...FULL_DEBT, type });

    expect(await listDocuments(context, 'ledgerEntries', { type })).toMatchObject([
      { sellerId: seller.id, netCents: 1745 },
    ]);
  });

  test('does not pay out the credit while the refunded order is disputed', async () => {
    await settleBalance(FULL_DEBT);
    const problem = { orderId: order.id, category: 'other', description: 'No refund yet.' };
    await callOperation(context, order.buyer, 'reportProblem', problem);

    await runNextPayout();

    expect(await listDocuments(context, 'payouts')).toHaveLength(1);
  });

  test.each(['repayment', 'write-off'])('notifies the seller of a %s', async (type) => {
    await settleBalance({ ...FULL_DEBT, type });
    await factories.runDueJobs(context);

    expect(await listNotificationTypes(context, seller)).toContain(`balance-${type}`);
  });

  test('logs the admin, the amount and the reason', async () => {
    await settleBalance(FULL_DEBT);

    expect(await listDocuments(context, 'auditLog', { action: 'balance-repayment' })).toMatchObject(
      [{ adminId: admin.id, reason: REASON, details: { amountCents: 1745 } }],
    );
  });

  test('stores the remaining debt after a partial repayment', async () => {
    await settleBalance({ ...FULL_DEBT, amountCents: 1000 });

    expect(await readDocument(context, `balances/${seller.id}`)).toMatchObject({ dueCents: -745 });
  });

  test('refuses an amount above the debt', async () => {
    await expect(settleBalance({ ...FULL_DEBT, amountCents: 1746 })).rejects.toMatchObject({
      code: 'amount-exceeds-debt',
    });
  });

  test('credits a repeated request once', async () => {
    const input = { ...FULL_DEBT, amountCents: 500 };

    await Promise.allSettled([settleBalance(input), settleBalance(input)]);

    expect(await readLedgerBalance(context, seller)).toBe(-1245);
  });

  test('pays later earnings in full', async () => {
    await settleBalance(FULL_DEBT);
    await sellTicket();

    expect(await runNextPayout()).toMatchObject({ amountCents: 1745 });
  });

  test('passes the audit once a payout includes the credit', async () => {
    await settleBalance(FULL_DEBT);
    await sellTicket();
    await runNextPayout();
    await factories.runDueJobs(context);

    expect(await auditDatabase(context)).toEqual([]);
  });
});

describe('after the seller cancels a booked session', () => {
  const PROCESSING = { type: 'write-off', amountCents: 55, expectedDueCents: -55 };

  beforeEach(async () => {
    await callOperation(context, seller, 'cancelCourse', { courseId: course.id });
    await factories.runDueJobs(context);
  });

  test('previews the processing as due before the session date', async () => {
    expect(await previewSettlement()).toEqual({ dueCents: -55, laterCents: 0 });
  });

  test('does not pay the credit out before the session date', async () => {
    await settleBalance(PROCESSING);

    expect(await factories.runWeeklyPayout(context, seller)).toBeNull();
  });

  test('unblocks the deletion of the account', async () => {
    await settleBalance(PROCESSING);

    expect(await callOperation(context, seller, 'previewAccountDeletion', {})).toMatchObject({
      blocker: null,
      finalBalanceCents: 0,
    });
  });
});

test('previews no debt for a session that the seller has not cancelled', async () => {
  expect(await previewSettlement()).toEqual({ dueCents: 0, laterCents: 1745 });
});

test('changes no ledger entry when it refuses a request', async () => {
  await callOperation(context, seller, 'cancelCourse', { courseId: course.id });
  await factories.runDueJobs(context);
  const entries = await listDocuments(context, 'ledgerEntries');

  const result = settleBalance({ amountCents: 1, expectedDueCents: -9999 });

  await expect(result).rejects.toMatchObject({ code: 'balance-changed' });
  expect(await listDocuments(context, 'ledgerEntries')).toEqual(entries);
});

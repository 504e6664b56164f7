import { getAccountDeletionPath } from '../../src/domain/accountDeletion.js';
import { toLocalDate } from '../../src/domain/dates.js';
import { sumCents } from '../../src/domain/money.js';
import { getPayoutRunStart, getPayoutWeek, selectPayoutEntries } from '../../src/domain/payouts.js';
import { assertVerified } from '../access.js';
import { readPage } from '../firestore/documents.js';
import { runSellerTransaction, runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { readDueEntries, saveDueBalance } from './balances.js';
import { recordPayout } from './payoutEntries.js';
import { startDueRun } from './startDueRun.js';

export const SELLER_PAGE_SIZE = 25;
// Firestore limits a transaction to 10 MiB, changed index entries included.
export const MAX_PAYOUT_ENTRIES = 1000;

/** The payout's amount is grossCents + returnedCents + settledCents, less the other three. */
function summarizeEntries(entries) {
  const selectType = (type) => entries.filter((entry) => entry.type === type);
  return {
    grossCents: sumCents(selectType('sale'), 'grossCents'),
    refundCents: 0 - sumCents(selectType('refund'), 'grossCents'),
    feeCents: sumCents(entries, 'feeCents'),
    processingCents: sumCents(entries, 'processingCents'),
    returnedCents: sumCents(selectType('payout-reversal'), 'netCents'),
    settledCents: sumCents([...selectType('repayment'), ...selectType('write-off')], 'netCents'),
  };
}

/** Debits the ledger and queues the gateway call. Returns null if there is nothing to pay. */
async function createPayout(context, transaction, { sellerId, payoutId, dueAt }) {
  // An account deletion's refunds must be in the ledger before its final payout.
  if ((await transaction.get(getAccountDeletionPath(sellerId)))?.isPayoutOnHold) return null;
  const verification = await transaction.get(`verifications/${sellerId}`);
  const dueEntries = await readDueEntries(context, transaction, { sellerId, dueAt });
  const dueCents = sumCents(dueEntries, 'netCents');
  const isPayable = dueCents > 0 && verification?.status === 'verified';
  await saveDueBalance(context, transaction, sellerId, isPayable ? 0 : dueCents);
  if (!isPayable) return null;

  const entries = selectPayoutEntries(dueEntries, MAX_PAYOUT_ENTRIES);
  if (entries.length < dueEntries.length) {
    enqueueJob(context, transaction, 'payRemainingEntries', { sellerId, dueAt });
  }
  const { legalName, paymentAccountId, ibanLast4, timeZone } = verification;
  const payout = {
    id: payoutId,
    userId: sellerId,
    amountCents: sumCents(entries, 'netCents'),
    status: 'pending',
    date: toLocalDate(context.clock.now(), timeZone),
    failureReason: null,
    totals: summarizeEntries(entries),
    legalName,
    paymentAccountId,
    ibanLast4,
    timeZone,
    payoutRef: null,
    createdAt: context.clock.now(),
    completedAt: null,
  };
  transaction.set(`payouts/${payoutId}`, payout);
  entries.forEach(({ id }) => transaction.update(`ledgerEntries/${id}`, { payoutId }));
  recordPayout(context, transaction, payout);
  enqueueJob(context, transaction, 'sendPayout', { payoutId });
  return payout;
}

export function createWeeklyPayout(context, sellerId, week, dueAt = context.clock.now()) {
  const payoutId = `${sellerId}_${week}`;
  return runSellerTransaction(context, sellerId, async (transaction) => {
    if (await transaction.get(`payouts/${payoutId}`)) return null;
    return createPayout(context, transaction, { sellerId, payoutId, dueAt });
  });
}

/** Creates a payout besides the weekly one, as `{sellerId}_{week}_{number}`. */
async function createExtraPayout(context, transaction, { sellerId, dueAt }) {
  const idPrefix = `${sellerId}_${getPayoutWeek(dueAt)}`;
  let payoutNumber = 1;
  while (await transaction.get(`payouts/${idPrefix}_${payoutNumber}`)) payoutNumber += 1;
  const payoutId = `${idPrefix}_${payoutNumber}`;
  return createPayout(context, transaction, { sellerId, payoutId, dueAt });
}

/**
 * Pays a verified seller's due balance outside the weekly run. Returns the pending payout, which
 * the job `sendPayout` completes, or null if the due sum is not positive. Do not call it inside a
 * seller transaction.
 */
export function payDueBalance(context, sellerId) {
  return runSellerTransaction(context, sellerId, async (transaction) => {
    // A deleted seller has no user document, and keeps the verification until all is paid.
    const verification = await transaction.get(`verifications/${sellerId}`);
    assertVerified({ id: sellerId, verificationStatus: verification?.status });
    return createExtraPayout(context, transaction, { sellerId, dueAt: context.clock.now() });
  });
}

/** Job: pays the due entries that did not fit into the previous payout. */
export async function payRemainingEntries(context, { sellerId, dueAt }) {
  await runSellerTransaction(context, sellerId, (transaction) =>
    createExtraPayout(context, transaction, { sellerId, dueAt }),
  );
}

/**
 * Pays what was due at the scheduled start, however late it runs: the amount that Finance showed.
 * Also a job, which repeats one seller's payout after an error.
 */
export async function createScheduledPayout(context, { sellerId, week }) {
  await createWeeklyPayout(context, sellerId, week, getPayoutRunStart(week));
}

/** One seller's error must not hold up the sellers on later pages. */
async function createPayoutOrQueueRetry(context, sellerId, week) {
  try {
    await createScheduledPayout(context, { sellerId, week });
  } catch (error) {
    context.logger.error(`payout of sellerId ${sellerId} for week ${week} failed`, error);
    await runTransaction(context, (transaction) =>
      enqueueJob(context, transaction, 'createScheduledPayout', { sellerId, week }),
    );
  }
}

/** Job: handles one page of sellers for the week `period`. */
export async function createWeeklyPayouts(context, { period, cursor }) {
  const { documents, nextCursor } = await readPage(context.db.collection('verifications'), {
    cursor,
    pageSize: SELLER_PAGE_SIZE,
  });
  // In sequence, because concurrent transactions contend for the locks of their queries.
  for (const { id } of documents) await createPayoutOrQueueRetry(context, id, period);
  return nextCursor && { payload: { period, cursor: nextCursor } };
}

/** Scheduled task. A week that is missed entirely needs no run, because the next one pays its sum. */
export async function startWeeklyPayouts(context) {
  const now = context.clock.now();
  const week = getPayoutWeek(now);
  if (now < getPayoutRunStart(week)) return;
  await startDueRun(context, {
    jobName: 'createWeeklyPayouts',
    duePeriod: week,
    getNextPeriod: () => week,
  });
}

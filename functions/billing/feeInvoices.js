import { toLocalMonth } from '../../src/domain/dates.js';
import { addMonthsToMonth, withDefaultAmounts } from '../../src/domain/finance.js';
import { PLATFORM_ISSUER_ID } from '../../src/domain/invoices.js';
import { sumCents } from '../../src/domain/money.js';
import { calculateVat } from '../../src/domain/pricing.js';
import { readPage } from '../firestore/documents.js';
import { runSellerTransaction, runTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { issueDocument } from './invoices.js';
import { startDueRun } from './startDueRun.js';

const PAGE_SIZE = 50;
// On the 2nd in UTC, the previous month has ended in every seller's time zone.
const ISSUE_DAY_UTC = 2;

function createFeeLines({ feeCents, processingCents }) {
  return [
    { type: 'platform-fee', totalCents: feeCents },
    { type: 'processing', totalCents: processingCents },
  ]
    .filter(({ totalCents }) => totalCents !== 0)
    .map((line) => ({ ...line, quantity: 1, unitCents: line.totalCents }));
}

/** A deleted seller's name and address remain only on the invoices that they issued. */
async function readRecipient({ db }, transaction, sellerId) {
  const [user, verification] = await transaction.getAll([
    `users/${sellerId}`,
    `verifications/${sellerId}`,
  ]);
  if (user && verification) return { ...verification, language: user.language };
  const [lastInvoice] = await transaction.query(
    db
      .collection('invoices')
      .where('issuerId', '==', sellerId)
      .orderBy('issuedAt', 'desc')
      .limit(1),
  );
  return { ...lastInvoice.issuer, language: lastInvoice.language };
}

/** The amounts that were withheld from the seller's sales include the operator's VAT. */
async function writeFeeInvoice(context, transaction, { sellerId, month }) {
  const totals = await transaction.require(`monthlyTotals/${sellerId}_${month}`);
  const { operator } = context.config;
  const id = `fee_${sellerId}_${month}`;
  const lines = createFeeLines(withDefaultAmounts(totals));
  if (lines.length === 0 || (await transaction.get(`invoices/${id}`))) return;

  const { legalName, address, language } = await readRecipient(context, transaction, sellerId);
  const totalCents = sumCents(lines, 'totalCents');
  await issueDocument(context, transaction, {
    id,
    type: 'fee-invoice',
    month,
    orderId: null,
    issuerId: PLATFORM_ISSUER_ID,
    buyerId: sellerId,
    language,
    issuer: operator,
    buyer: { name: legalName, address },
    serviceTimeZone: operator.timeZone,
    lines,
    discountCode: null,
    discountCents: 0,
    totalCents,
    vatCents: calculateVat(totalCents, operator.vatPercent),
    correctedInvoice: null,
  });
  enqueueNotification(context, transaction, {
    userId: sellerId,
    type: 'fee-invoice-issued',
    params: { month },
    path: `/invoice/${id}`,
  });
}

/** Also a job, which repeats one seller's fee invoice after an error. */
export async function issueFeeInvoice(context, sellerMonth) {
  await runSellerTransaction(context, PLATFORM_ISSUER_ID, (transaction) =>
    writeFeeInvoice(context, transaction, sellerMonth),
  );
}

/** One seller's error must not hold up the sellers after them. */
async function issueFeeInvoiceOrQueueRetry(context, { sellerId, month }) {
  try {
    await issueFeeInvoice(context, { sellerId, month });
  } catch (error) {
    context.logger.error(`fee invoice of sellerId ${sellerId} for month ${month} failed`, error);
    await runTransaction(context, (transaction) =>
      enqueueJob(context, transaction, 'issueFeeInvoice', { sellerId, month }),
    );
  }
}

/** Job: handles one page of sellers for the month `period`. */
export async function issueFeeInvoices(context, { period, cursor }) {
  const { documents, nextCursor } = await readPage(
    context.db.collection('monthlyTotals').where('month', '==', period),
    { cursor, pageSize: PAGE_SIZE },
  );
  for (const totals of documents) await issueFeeInvoiceOrQueueRetry(context, totals);
  return nextCursor && { payload: { period, cursor: nextCursor } };
}

/** Scheduled task. After an outage, each call starts the oldest month that has had no run. */
export async function startFeeInvoices(context) {
  const now = context.clock.now();
  const monthOffset = now.getUTCDate() >= ISSUE_DAY_UTC ? -1 : -2;
  await startDueRun(context, {
    jobName: 'issueFeeInvoices',
    duePeriod: addMonthsToMonth(toLocalMonth(now, 'UTC'), monthOffset),
    getNextPeriod: (lastMonth) => addMonthsToMonth(lastMonth, 1),
  });
}

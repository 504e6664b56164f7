import { toLocalMonth } from '../../src/domain/dates.js';
import { addMonthsToMonth, withDefaultAmounts } from '../../src/domain/finance.js';
import { PLATFORM_ISSUER_ID } from '../../src/domain/invoices.js';
import { sumCents } from '../../src/domain/money.js';
import { calculateVat } from '../../src/domain/pricing.js';
import { readPage } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { issueDocument } from './invoices.js';
import { startRunOnce } from './startRunOnce.js';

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
async function issueFeeInvoice(context, transaction, totals) {
  const { sellerId, month } = totals;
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

/** Job: handles one page of sellers for the month `period`. */
export async function issueFeeInvoices(context, { period, cursor }) {
  const { documents, nextCursor } = await readPage(
    context.db.collection('monthlyTotals').where('month', '==', period),
    { cursor, pageSize: PAGE_SIZE },
  );
  for (const totals of documents) {
    await runSellerTransaction(context, PLATFORM_ISSUER_ID, (transaction) =>
      issueFeeInvoice(context, transaction, totals),
    );
  }
  return nextCursor && { payload: { period, cursor: nextCursor } };
}

/** Scheduled task. It reads nothing except on one day a month. */
export async function startFeeInvoices(context) {
  const now = context.clock.now();
  if (now.getUTCDate() !== ISSUE_DAY_UTC) return;
  await startRunOnce(context, 'issueFeeInvoices', addMonthsToMonth(toLocalMonth(now, 'UTC'), -1));
}

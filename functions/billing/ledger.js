import { toLocalMonth } from '../../src/domain/dates.js';
import { getEarningsAvailableAt, getPassReturnDeadline } from '../../src/domain/deadlines.js';
import { sumCents } from '../../src/domain/money.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { addToMonthlyTotals } from './monthlyTotals.js';

// In a sale and a refund, netCents = grossCents - feeCents - processingCents. A refund has negative
// grossCents, feeCents and (unless the seller bears it) processingCents.

function getSaleEntryPath(itemId) {
  return `ledgerEntries/sale_${itemId}`;
}

function getSubject(order) {
  return order.type === 'room'
    ? { type: 'room', id: order.roomId, title: order.title }
    : { type: 'course', id: order.courseId, title: order.title };
}

/** A deleted seller has no verification; the order's invoice holds the same time zone. */
async function readSellerTimeZone(transaction, order) {
  const verification = await transaction.get(`verifications/${order.sellerId}`);
  if (verification) return verification.timeZone;
  return (await transaction.require(`invoices/${order.id}`)).issuer.timeZone;
}

async function createEntryFields({ clock }, transaction, order) {
  const timeZone = await readSellerTimeZone(transaction, order);
  return {
    sellerId: order.sellerId,
    orderId: order.id,
    orderType: order.type,
    subjectId: getSubject(order).id,
    title: order.title,
    month: toLocalMonth(clock.now(), timeZone),
    payoutId: null,
    createdAt: clock.now(),
  };
}

function withNetCents(entry) {
  return { ...entry, netCents: entry.grossCents - entry.feeCents - entry.processingCents };
}

function addEntriesToTotals(transaction, order, entries) {
  const [{ month, type }] = entries;
  const grossCents = sumCents(entries, 'grossCents');
  const isSale = type === 'sale';
  addToMonthlyTotals(transaction, {
    sellerId: order.sellerId,
    month,
    subject: getSubject(order),
    amounts: {
      ...(isSale ? { grossCents } : { refundCents: 0 - grossCents }),
      feeCents: sumCents(entries, 'feeCents'),
      processingCents: sumCents(entries, 'processingCents'),
      netCents: sumCents(entries, 'netCents'),
    },
  });
  if (order.type === 'room') {
    addToMonthlyTotals(transaction, {
      sellerId: order.userId,
      month,
      subject: { type: 'course', id: order.courseId, title: order.courseTitle },
      amounts: { rentCents: grossCents },
    });
  }
}

/** Credits the seller with one entry for each item of a paid order. */
export async function recordSale(context, transaction, order) {
  const fields = await createEntryFields(context, transaction, order);
  const entries = order.items.map((item) =>
    withNetCents({
      ...fields,
      type: 'sale',
      itemId: item.id,
      grossCents: item.paidCents,
      feeCents: item.feeCents,
      processingCents: item.processingCents,
      serviceStart: item.start ?? null,
      availableAt: item.end
        ? getEarningsAvailableAt(item.end)
        : getPassReturnDeadline(order.paidAt),
    }),
  );
  entries.forEach((entry) => transaction.set(getSaleEntryPath(entry.itemId), entry));
  addEntriesToTotals(transaction, order, entries);
}

/**
 * Debits the seller for `lines`, each `{ itemId, amountCents, feeCents, processingCents }`. A debit
 * becomes due with its sale, so that the two offset each other in the same payout, or the next.
 */
export async function recordRefund(context, transaction, { order, refundId, lines }) {
  const fields = await createEntryFields(context, transaction, order);
  const sales = await transaction.requireAll(lines.map(({ itemId }) => getSaleEntryPath(itemId)));
  const entries = lines.map((line, index) =>
    withNetCents({
      ...fields,
      type: 'refund',
      itemId: line.itemId,
      refundId,
      // "0 - x" avoids -0, which Firestore stores as a double.
      grossCents: 0 - line.amountCents,
      feeCents: 0 - line.feeCents,
      processingCents: 0 - line.processingCents,
      serviceStart: sales[index].serviceStart ?? null,
      availableAt: sales[index].availableAt,
    }),
  );
  entries.forEach((entry) => transaction.set(`ledgerEntries/${refundId}_${entry.itemId}`, entry));
  addEntriesToTotals(transaction, order, entries);
  if (sales.some(({ payoutId }) => payoutId !== null)) {
    enqueueJob(context, transaction, 'refreshDueBalance', { sellerId: order.sellerId });
  }
}

/** Makes the earnings of `ticketIds` follow the end of `session`. A free ticket has no entry. */
export async function moveEarnings(transaction, ticketIds, session) {
  const sales = await transaction.getAll(ticketIds.map(getSaleEntryPath));
  for (const sale of sales.filter(Boolean)) {
    transaction.update(`ledgerEntries/${sale.id}`, {
      serviceStart: session.start,
      availableAt: getEarningsAvailableAt(session.end),
    });
  }
}
